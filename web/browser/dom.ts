export const getElement = <Type extends Element = HTMLElement>(
  selector: string,
  root: ParentNode = document,
) => {
  const element = root.querySelector<Type>(selector);
  if (!element) throw new Error(`No element matches ${selector}`);
  return element;
};

/** Finds the descendant whose `data-part` attribute is `name`. */
export const getPart = <Type extends Element = HTMLElement>(
  root: ParentNode,
  name: string,
) => getElement<Type>(`[data-part="${name}"]`, root);

/** Copies the root element of a <template> in index.html. */
export const cloneTemplate = (templateId: string) => {
  const { content } = getElement<HTMLTemplateElement>(`template#${templateId}`);
  return document.importNode(getElement('*', content), true);
};

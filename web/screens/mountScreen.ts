import { cloneTemplate, getElement, getPart } from '../browser/dom';
import { createScope } from '../browser/scope';

let screenScope = createScope();

/** Replaces the current screen. The returned scope ends at the next call. */
export const mountScreen = (root: HTMLElement) => {
  screenScope.dispose();
  screenScope = createScope();
  const container = getElement('#screen');
  container.textContent = '';
  container.append(root);
  return screenScope;
};

/** Mounts `card` under the Wingcue header. */
export const mountPage = (card: HTMLElement, { hasHero = true } = {}) => {
  const page = cloneTemplate('page');
  const columns = getPart(page, 'columns');
  page.classList.toggle('has-hero', hasHero);
  if (hasHero) columns.append(cloneTemplate('hero'));
  columns.append(card);
  return mountScreen(page);
};

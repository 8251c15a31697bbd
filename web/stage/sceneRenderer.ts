import { getLogoUrl } from '../../src/api/logoUrl';
import { isDeepEqual } from '../../src/domain/json';
import type {
  DigitRun,
  StageElement,
  StageScene,
} from '../../src/domain/stage/scene';

const FONT_WEIGHTS = { regular: '500', bold: '700' };

/** Numbers are pixels. The Content-Security-Policy allows styles set this way. */
const applyStyle = (
  node: HTMLElement,
  style: Record<string, string | number>,
) => {
  for (const [name, value] of Object.entries(style)) {
    const text = typeof value === 'number' ? `${value}px` : value;
    Object.assign(node.style, { [name]: text });
  }
};

const createRunNode = ({ text, color, fontSize, lineBox }: DigitRun) => {
  const node = document.createElement('span');
  node.className = 'numerals';
  node.textContent = text;
  applyStyle(node, { ...lineBox, lineHeight: lineBox.height, color, fontSize });
  return node;
};

const createNode = ({ id, kind }: StageElement) => {
  const node = document.createElement(kind === 'logo' ? 'img' : 'div');
  node.className = `stage-${kind}`;
  node.dataset.testid = id;
  return node;
};

const updateNode = (
  node: HTMLElement,
  element: StageElement,
  onLogoError: (logoId: string) => void,
) => {
  applyStyle(node, element.rect);
  switch (element.kind) {
    case 'box': {
      const { fill, borderColor, borderWidth, borderRadius } = element;
      applyStyle(node, {
        backgroundColor: fill,
        borderColor,
        borderWidth,
        borderRadius,
      });
      break;
    }
    case 'digits':
      node.style.color = element.runs[0]?.color ?? '';
      node.textContent = '';
      node.append(...element.runs.map(createRunNode));
      break;
    case 'text': {
      const { color, fontSize, lineHeight, direction } = element;
      const { textAlign, justifyContent } = element;
      applyStyle(node, { color, fontSize, lineHeight, direction });
      applyStyle(node, { textAlign, justifyContent });
      node.textContent = element.text;
      break;
    }
    case 'logo': {
      const url = getLogoUrl(location.origin, element.logoId);
      node.onerror = () => onLogoError(element.logoId);
      node.setAttribute('alt', 'Event logo');
      if (node.getAttribute('src') !== url) node.setAttribute('src', url);
    }
  }
};

/** Returns a function that draws a scene in `root`, changing only what differs. */
export const createSceneRenderer = (
  root: HTMLElement,
  onLogoError: (logoId: string) => void,
) => {
  const drawn = new Map<string, { node: HTMLElement; element: StageElement }>();

  return ({ background, weight, isMirrored, elements }: StageScene) => {
    applyStyle(root, {
      backgroundColor: background,
      fontWeight: FONT_WEIGHTS[weight],
      transform: isMirrored ? 'scaleX(-1)' : 'none',
    });
    drawn.forEach(({ node }, id) => {
      if (elements.some(element => element.id === id)) return;
      node.remove();
      drawn.delete(id);
    });
    elements.forEach((element, index) => {
      const previous = drawn.get(element.id);
      const node = previous?.node ?? createNode(element);
      if (!isDeepEqual(previous?.element, element)) {
        updateNode(node, element, onLogoError);
      }
      const nodeAtIndex = root.children.item(index);
      if (nodeAtIndex !== node) root.insertBefore(node, nodeAtIndex);
      drawn.set(element.id, { node, element });
    });
  };
};

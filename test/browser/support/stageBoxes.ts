import type { Page } from '@playwright/test';

export type TextBox = {
  id: string;
  left: number;
  top: number;
  right: number;
  bottom: number;
};

/** The boxes that the browser gave each text on the stage, after the next frame. */
export const measureTextBoxes = (page: Page): Promise<TextBox[]> =>
  page.getByTestId('stage').evaluate(async stage => {
    await new Promise(requestAnimationFrame);
    await document.fonts.ready;
    const context = document.createElement('canvas').getContext('2d')!;

    return [...stage.querySelectorAll('.stage-text, .stage-digits span')].map(
      node => {
        const range = document.createRange();
        range.selectNodeContents(node);
        const { left, top, right, bottom } = range.getBoundingClientRect();
        const id = node.closest('[data-testid]')!.getAttribute('data-testid')!;
        const { fontWeight, fontSize, fontFamily, lineHeight } =
          getComputedStyle(node);
        if (node.matches('.stage-text')) {
          // A range spans the font's ascent and descent, not the line's height.
          const excess =
            (range.getClientRects()[0].height - parseFloat(lineHeight)) / 2;
          return {
            id,
            left,
            right,
            top: top + excess,
            bottom: bottom - excess,
          };
        }

        // The digits' line box is much taller than their glyphs.
        context.font = `${fontWeight} ${fontSize} ${fontFamily}`;
        const metrics = context.measureText(node.textContent!);
        const baseline = top + metrics.fontBoundingBoxAscent;
        return {
          id,
          left,
          right,
          top: baseline - metrics.actualBoundingBoxAscent,
          bottom: baseline + metrics.actualBoundingBoxDescent,
        };
      },
    );
  });

/** Allows for rounding to whole pixels. */
const TOLERANCE_PX = 1;

const doBoxesOverlap = (first: TextBox, second: TextBox) =>
  Math.min(first.right, second.right) - Math.max(first.left, second.left) >
    TOLERANCE_PX &&
  Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) >
    TOLERANCE_PX;

/** Describes each text that is off the screen, or that overlaps another. */
export const findLayoutFaults = async (page: Page) => {
  const { width, height } = page.viewportSize()!;
  const boxes = await measureTextBoxes(page);
  return boxes.flatMap((box, index) => {
    const isClipped =
      box.left < 0 || box.top < 0 || box.right > width || box.bottom > height;
    const overlaps = boxes
      .slice(index + 1)
      .filter(other => doBoxesOverlap(box, other))
      .map(other => `${box.id} overlaps ${other.id}`);
    return isClipped ? [`${box.id} is clipped`, ...overlaps] : overlaps;
  });
};

import type { Page } from '@playwright/test';
import { pressButton } from './flows';

/** From the Controller of a session with no rundown to the filled list. */
export const pasteRundown = async (page: Page, text: string) => {
  await pressButton(page, 'Rundown');
  await pressButton(page, 'Paste a rundown');
  await page.getByLabel('Rundown text').fill(text);
  await pressButton(page, /^Use \d+ segments?$/);
  await page.getByTestId('segment-list').waitFor();
};

/** Presses the drag handle of the row at `index`, and returns its position. */
export const grabRow = async (page: Page, index: number) => {
  const handle = page.getByTestId(`drag-handle-${index}`);
  // Unlike a finger, a mouse would select the text that it passes.
  await page.addStyleTag({ content: '* { user-select: none }' });
  await handle.hover();
  const { x, y, width, height } = (await handle.boundingBox())!;
  await page.mouse.down();
  return { x: x + width / 2, y: y + height / 2, height };
};

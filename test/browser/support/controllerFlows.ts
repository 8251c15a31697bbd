import type { Page } from '@playwright/test';
import { pressButton } from './flows';
import { pasteRundown } from './rundownFlows';

export const pressInOrder = async (page: Page, ...names: string[]) => {
  for (const name of names) await pressButton(page, name);
};

export const setPages = async (page: Page, current: string, total: string) => {
  await pressButton(page, 'Go to page');
  await page.getByRole('textbox', { name: 'Page', exact: true }).fill(current);
  await page.getByLabel('Total pages (optional)').fill(total);
  await pressButton(page, 'Set page');
};

export const typeNote = (page: Page, text: string) =>
  page.getByRole('textbox', { name: 'Note', exact: true }).fill(text);

/** From the Controller: pastes three segments and starts the second. */
export const startRundown = async (page: Page) => {
  await pasteRundown(page, 'Welcome,5\nTalk,20\nClosing song,4');
  await pressButton(page, 'Back');
  await pressInOrder(page, 'Next segment', 'Load and start');
  await pressInOrder(page, 'Next segment', 'Load and start');
};

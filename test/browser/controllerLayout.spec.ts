import type { Page } from '@playwright/test';
import {
  pressInOrder,
  startRundown,
  typeNote,
} from './support/controllerFlows';
import { expect, test } from './support/fixtures';
import { createSession, pressButton } from './support/flows';

const MAIN_CONTROLS = [
  /^(Start|Pause)$/,
  /^Reset$/,
  /^Next$/,
  /^Show$/,
  /^Hide/,
  /^Flash$/,
  /^Style$/,
  /^(Blank|Stage is blank)$/,
];

const getBox = async (page: Page, name: RegExp) =>
  (await page.getByRole('button', { name }).boundingBox())!;

const getControlBoxes = (page: Page) =>
  Promise.all(MAIN_CONTROLS.map(name => getBox(page, name)));

test('with a rundown, timer, page and notes end above the action bar at 390×844', async ({
  openDevice,
}) => {
  const page = await openDevice();
  await createSession(page);
  await startRundown(page);
  await expect(page.getByRole('button', { name: 'Edit' })).toBeInViewport({
    ratio: 1,
  });
  const showButton = await getBox(page, /^Show$/);
  const actionBar = (await page.getByRole('toolbar').boundingBox())!;
  expect(showButton.y + showButton.height).toBeLessThan(actionBar.y);
});

test('no label or banner moves a control', async ({ openDevice, server }) => {
  const page = await openDevice();
  await createSession(page);
  await pressButton(page, 'Auto-hide: Off');
  await page.getByLabel('Hide after').selectOption('60');
  await pressButton(page, 'Done');
  const initialBoxes = await getControlBoxes(page);

  await pressInOrder(page, 'Edit', '1:00:00', 'Set and start', 'Next', 'Blank');
  await typeNote(page, 'Louder');
  await pressButton(page, 'Show');
  await server.kill();
  await expect(page.getByText('Offline. Reconnecting…')).toBeVisible();
  expect(await getControlBoxes(page)).toEqual(initialBoxes);
});

test('Show takes the focus from the note', async ({ openDevice }) => {
  const page = await openDevice();
  await createSession(page);
  await typeNote(page, 'Louder');
  // A dispatched click moves no focus by itself, like a tap on a phone.
  await page
    .getByRole('button', { name: 'Show', exact: true })
    .dispatchEvent('click');
  await expect(page.getByRole('textbox', { name: 'Note' })).not.toBeFocused();
});

test('Leave scrolls clear of the offline banner', async ({
  openDevice,
  server,
}) => {
  const page = await openDevice();
  await createSession(page);
  await server.kill();
  await expect(page.getByText('Offline. Reconnecting…')).toBeVisible();
  await pressButton(page, 'Leave session');
  await expect(page.getByText('Leave Sunday service?')).toBeVisible();
});

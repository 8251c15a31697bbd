import type { Page } from '@playwright/test';
import {
  pressInOrder,
  setPages,
  startRundown,
  typeNote,
} from '../browser/support/controllerFlows';
import { test } from '../browser/support/fixtures';
import {
  createSession,
  joinSession,
  pressButton,
} from '../browser/support/flows';
import { captureScreen } from './support/captureScreen';

const scrollToTop = (page: Page) =>
  page
    .getByRole('button', { name: /^(Edit|Go to page)$/ })
    .first()
    .evaluate(element => element.scrollIntoView({ block: 'end' }));

const captureFromTop = (page: Page, name: string) =>
  captureScreen(page, name, { prepare: () => scrollToTop(page) });

test('a show', async ({ openDevice }) => {
  const page = await openDevice();
  const credentials = await createSession(page);
  await captureScreen(page, 'controller-new', {
    sizes: ['small', 'phone', 'tablet', 'tall', 'tabletLandscape'],
  });

  await joinSession(await openDevice(), credentials, 'Display', 'Lectern');
  await pressInOrder(page, 'Edit', '20:00', 'Set and start');
  await pressInOrder(
    page,
    '−1 min',
    ...Array(7).fill('Decrease minutes'),
    'Remove',
  );
  await setPages(page, '12', '40');
  await pressButton(page, 'Auto-hide: Off');
  await page.getByLabel('Hide after').selectOption('60');
  await pressButton(page, 'Done');
  await typeNote(page, 'Two more questions');
  await pressButton(page, 'Show');
  await captureFromTop(page, 'controller-running');

  await startRundown(page);
  await pressInOrder(page, 'Show “Wrap up”', 'Blank');
  await captureFromTop(page, 'controller-rundown-blank');
});

test('timer states', async ({ openDevice }) => {
  const page = await openDevice();
  await createSession(page);
  await pressInOrder(page, 'Edit', '1:00', 'Set and start');
  await captureScreen(page, 'controller-warning');
  await pressInOrder(page, '−1 min', 'Remove');
  await captureScreen(page, 'controller-overtime');
  await pressInOrder(page, 'Edit', '12:00', 'Set', 'Pause');
  await captureScreen(page, 'controller-paused');
  await pressButton(page, 'Edit');
  await page.getByRole('tab', { name: 'Clock' }).click();
  await pressInOrder(page, 'Set timer', 'Show clock');
  await captureScreen(page, 'controller-clock');
});

test('the longest values', async ({ openDevice }) => {
  const page = await openDevice();
  await createSession(page, 'The Annual General Meeting of Everything');
  await pressButton(page, 'Edit');
  await page.getByLabel('Hours').selectOption('9');
  await page.getByLabel('Minutes').selectOption('59');
  await pressInOrder(page, 'Set timer', 'Set and start');
  await setPages(page, '9998', '9999');
  await typeNote(page, 'Please wrap up. '.repeat(18).trim());
  await captureFromTop(page, 'controller-longest');
});

test('one card', async ({ openDevice }) => {
  const page = await openDevice();
  await createSession(page);
  await setPages(page, '12', '40');
  await page.getByRole('switch', { name: 'Show page' }).click();
  await captureFromTop(page, 'controller-timer-only');
  await page.getByRole('switch', { name: 'Show page' }).click();
  await page.getByRole('switch', { name: 'Show timer' }).click();
  await captureFromTop(page, 'controller-page-only');
});

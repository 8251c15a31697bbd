import { pressInOrder, setPages } from '../browser/support/controllerFlows';
import { test } from '../browser/support/fixtures';
import { createSession, pressButton } from '../browser/support/flows';
import { captureScreen } from './support/captureScreen';

test('timer sheets', async ({ openDevice }) => {
  const page = await openDevice();
  await createSession(page);
  await pressButton(page, 'Edit');
  await page.getByLabel('Minutes').selectOption('18');
  await pressInOrder(page, 'Set timer', 'Set', 'Edit');
  await captureScreen(page, 'controller-sheet-duration');
  await pressButton(page, '12:00');
  await captureScreen(page, 'controller-confirm-duration');
  await pressButton(page, 'Cancel');
  await page.getByRole('tab', { name: 'Until' }).click();
  await captureScreen(page, 'controller-sheet-until');
  await page.getByRole('tab', { name: 'Count up' }).click();
  await captureScreen(page, 'controller-sheet-count-up');
  await pressInOrder(page, 'Close', 'Start', '+1 min', 'Increase minutes');
  await captureScreen(page, 'controller-confirm-adjust');
  await pressInOrder(page, 'Cancel', 'Reset');
  await captureScreen(page, 'controller-confirm-reset');
});

test('page and note sheets', async ({ openDevice }) => {
  const page = await openDevice();
  await createSession(page);
  await setPages(page, '41', '40');
  await captureScreen(page, 'controller-sheet-page-error');
  await pressInOrder(page, 'Close', 'Auto-hide: Off');
  await captureScreen(page, 'controller-sheet-auto-hide');
  await pressInOrder(page, 'Close', 'Saved notes');
  await page
    .getByLabel('New saved note')
    .fill('Step closer to the microphone, please');
  await pressButton(page, 'Save note');
  await captureScreen(page, 'controller-sheet-saved-notes');
  await pressInOrder(page, 'Close', 'Leave session');
  await captureScreen(page, 'controller-confirm-leave');
});

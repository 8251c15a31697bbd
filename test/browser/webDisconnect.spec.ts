import type { Page } from '@playwright/test';
import { pressButton } from './support/flows';
import {
  expect,
  test,
  waitForLiveStage,
  type HeadlessHost,
} from './support/webFixtures';

const disconnectDisplay = async (host: HeadlessHost, page: Page) => {
  host.device.controller.disconnectDevice(await host.waitForDisplayId());
  await expect(page.getByTestId('join-error')).toContainText(
    'Disconnected by the host',
  );
};

test('a reload does not undo a disconnection', async ({
  host,
  openDisplay,
}) => {
  const page = await openDisplay();
  await disconnectDisplay(host, page);
  await page.reload();
  await expect(page.getByLabel('Code')).toBeFocused();
});

test('Try again rejoins without asking for the PIN', async ({
  host,
  openDisplay,
}) => {
  const page = await openDisplay();
  await disconnectDisplay(host, page);
  await pressButton(page, 'Try again');
  await waitForLiveStage(page);
});

test('Try again does not draw the timer of an abandoned session', async ({
  host,
  openDisplay,
}) => {
  const page = await openDisplay();
  await disconnectDisplay(host, page);
  host.device.stop();
  await pressButton(page, 'Try again');
  await expect(page.getByTestId('join-error')).toContainText(
    'Waiting for the host',
  );
});

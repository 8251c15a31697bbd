import type { Page } from '@playwright/test';
import { pressButton } from './support/flows';
import {
  expect,
  setTabHidden,
  test,
  waitForLiveStage,
} from './support/webFixtures';

const expectControlsOpacity = (page: Page, opacity: '0' | '1') =>
  expect(page.getByTestId('stage-controls')).toHaveCSS('opacity', opacity);

test('the cursor and toolbar hide when idle, and return on a move', async ({
  openDisplay,
}) => {
  const page = await openDisplay();
  await expectControlsOpacity(page, '0');
  await expect(page.getByTestId('stage')).toHaveCSS('cursor', 'none');
  await page.mouse.move(100, 100);
  await expect(page.getByTestId('stage')).toHaveCSS('cursor', 'auto');
  await expectControlsOpacity(page, '1');
});

test('a TV remote can enter and exit full screen', async ({ openDisplay }) => {
  const page = await openDisplay();
  await page.keyboard.press('ArrowRight');
  await page.keyboard.press('Enter');
  await expect(page.locator(':fullscreen')).toHaveCount(1);
  await pressButton(page, 'Exit full screen');
  await expect(page.locator(':fullscreen')).toHaveCount(0);
});

test('a confirmed Leave frees the slot and forgets the session', async ({
  host,
  openDisplay,
}) => {
  const page = await openDisplay();
  await host.waitForDisplayId();
  await pressButton(page, 'Leave');
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Leave' })
    .click();
  await expect.poll(() => host.device.peers).toEqual([]);
  await page.reload();
  await expect(page.getByLabel('Code')).toBeFocused();
});

test('Back shows the toolbar and does not leave', async ({ openDisplay }) => {
  const page = await openDisplay();
  await expectControlsOpacity(page, '0');
  await page.goBack();
  await expectControlsOpacity(page, '1');
  await page.goBack();
  await waitForLiveStage(page);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('a stray tap on the hidden Leave button only shows the toolbar', async ({
    openDisplay,
  }) => {
    const page = await openDisplay();
    await expectControlsOpacity(page, '0');
    await page.getByRole('button', { name: 'Leave' }).tap();
    await expectControlsOpacity(page, '1');
    await expect(page.getByRole('alertdialog')).toBeHidden();
  });
});

test('the wake lock is requested again when the tab returns', async ({
  openDisplay,
}) => {
  const page = await openDisplay({
    initScript: () => {
      window.wakeLockRequests = [];
      navigator.wakeLock.request = async type => {
        window.wakeLockRequests.push(type);
        return { release: async () => {} };
      };
    },
  });
  await setTabHidden(page, true);
  await setTabHidden(page, false);
  expect(await page.evaluate(() => window.wakeLockRequests)).toEqual([
    'screen',
    'screen',
  ]);
  await expect(page.getByText('can’t keep the screen awake')).toBeHidden();
});

test('a browser with no wake lock shows one hint', async ({ openDisplay }) => {
  const page = await openDisplay({
    initScript: () => void delete Navigator.prototype.wakeLock,
  });
  const hint = page.getByText('can’t keep the screen awake');
  await expect(hint).toBeVisible();
  await page.reload();
  await waitForLiveStage(page);
  expect(await hint.count()).toBe(0);
});

test('a refused wake lock is requested again at the next gesture', async ({
  openDisplay,
}) => {
  const page = await openDisplay({
    initScript: () => {
      navigator.wakeLock.request = async () => {
        if (window.event?.type !== 'click') {
          throw new DOMException('No user gesture', 'NotAllowedError');
        }
        window.holdsWakeLock = true;
        return { release: async () => {} };
      };
    },
  });
  await page.getByTestId('stage').click();
  expect(await page.evaluate(() => window.holdsWakeLock)).toBe(true);
});

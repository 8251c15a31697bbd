import { expect, test } from '../browser/support/fixtures';
import {
  createSession,
  joinSession,
  pressButton,
} from '../browser/support/flows';
import { captureScreen } from './support/captureScreen';

test('Home and Create session', async ({ openDevice, server }) => {
  const page = await openDevice();
  await captureScreen(page, 'home-empty');

  await createSession(page, 'Spring concert');
  await page.reload();
  await createSession(page);
  await pressButton(page, 'Back');
  await captureScreen(page, 'home-live');

  await pressButton(page, 'Join session');
  await captureScreen(page, 'home-leave-dialog');

  await page.reload();
  await expect(page.getByText('Spring concert')).toBeVisible();
  await captureScreen(page, 'home-recent');

  await pressButton(page, 'Edit');
  await pressButton(page, 'Remove Spring concert');
  await captureScreen(page, 'home-remove-dialog');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Create session');
  await captureScreen(page, 'create');

  await server.kill();
  await pressButton(page, 'Create');
  await expect(page.getByText('Couldn’t create the session')).toBeVisible();
  await captureScreen(page, 'create-offline');
});

test('Share session', async ({ openDevice, server }) => {
  const page = await openDevice();
  await createSession(page);
  await pressButton(page, 'Share');
  await captureScreen(page, 'share', {
    sizes: ['small', 'phone', 'tablet', 'tall'],
  });

  await pressButton(page, 'Display-only link');
  await captureScreen(page, 'share-display-only');

  await server.kill();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await captureScreen(page, 'share-offline');
});

test('Join by QR code', async ({ openDevice }) => {
  const page = await openDevice();
  await pressButton(page, 'Join session');
  await captureScreen(page, 'join-qr');

  await page.evaluate(() => window.wingcueFakes.camera.scan('menu'));
  await captureScreen(page, 'join-qr-other-code');

  await pressButton(page, 'Back');
  await page.evaluate(() => window.wingcueFakes.camera.setPermission('denied'));
  await pressButton(page, 'Join session');
  await captureScreen(page, 'join-camera-denied');

  await pressButton(page, 'Enter code manually');
  await pressButton(page, 'Join');
  await captureScreen(page, 'join-manual-errors');
});

test('Join refused', async ({ openDevice }) => {
  const { code, pin } = await createSession(await openDevice());
  await joinSession(await openDevice(), { code, pin }, 'Display');

  const page = await openDevice();
  await joinSession(page, { code, pin }, 'Display');
  await expect(page.getByText('Session full')).toBeVisible();
  await captureScreen(page, 'join-session-full');

  await page
    .getByRole('textbox', { name: 'PIN' })
    .fill(pin === '0000' ? '0001' : '0000');
  await pressButton(page, 'Join');
  await expect(page.getByText('Wrong PIN')).toBeVisible();
  await captureScreen(page, 'join-wrong-pin');

  for (let attempt = 2; attempt <= 5; attempt++)
    await pressButton(page, 'Join');
  await expect(page.getByText(/Try again in/)).toBeVisible();
  await captureScreen(page, 'join-pin-wait');
});

test('Join while joining is locked', async ({ openDevice }) => {
  const host = await openDevice();
  const credentials = await createSession(host);
  await pressButton(host, 'Manage devices');
  await host.getByRole('switch', { name: 'Lock joining' }).click();

  const page = await openDevice();
  await joinSession(page, credentials, 'Display');
  await expect(page.getByText('Joining is locked')).toBeVisible();
  await captureScreen(page, 'join-locked');

  await pressButton(host, 'Back');
  await pressButton(host, 'Share');
  await expect(host.getByText('Joining is locked')).toBeVisible();
  await captureScreen(host, 'share-locked');
});

test('Join while the server has not answered', async ({ openDevice }) => {
  const page = await openDevice();
  await page.route('**/v1/tokens', () => {});
  await joinSession(page, { code: 'K7M4QX', pin: '4821' }, 'Display');
  await expect(page.getByRole('button', { name: 'Joining' })).toBeVisible();
  await captureScreen(page, 'join-joining');
});

test('Rejoin while the server has not answered', async ({ openDevice }) => {
  const page = await openDevice();
  await createSession(page);
  await page.routeWebSocket('**/v1/socket', () => {});
  await page.reload();
  await pressButton(page, 'Sunday service');
  await expect(page.getByText('Connecting…')).toBeVisible();
  await captureScreen(page, 'controller-connecting');
});

test('Join with the server unreachable', async ({ openDevice, server }) => {
  const page = await openDevice();
  await server.kill();
  await joinSession(page, { code: 'K7M4QX', pin: '4821' }, 'Display');
  await expect(page.getByText('Can’t reach Wingcue')).toBeVisible();
  await captureScreen(page, 'join-offline');
});

test('A screen that fails to render', async ({ openDevice }) => {
  const page = await openDevice();
  await createSession(page);
  // Share's QR code encodes its link while it renders.
  await page.evaluate(() => {
    TextEncoder.prototype.encode = () => {
      throw new Error('Injected render error.');
    };
  });
  // The app recovers from the first error by itself.
  await pressButton(page, 'Share');
  await pressButton(page, 'Share');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'render-error');
});

test('Join from a display-only link, with no host', async ({ openDevice }) => {
  const page = await openDevice({
    link: `wingcue://join?c=K7M4QX&k=${'0'.repeat(32)}`,
  });
  await pressButton(page, 'Join');
  await expect(page.getByText('Waiting for the host')).toBeVisible({
    timeout: 15_000,
  });
  await captureScreen(page, 'join-waiting');
});

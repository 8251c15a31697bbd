import type { WebSocketRoute } from '@playwright/test';
import { pressInOrder, setPages } from '../browser/support/controllerFlows';
import { expect, test } from '../browser/support/fixtures';
import {
  createSession,
  joinSession,
  pressButton,
} from '../browser/support/flows';
import { captureScreen } from './support/captureScreen';

test('offline', async ({ openDevice, server }) => {
  const page = await openDevice();
  await createSession(page);
  await pressButton(page, 'Start');
  await server.kill();
  await expect(page.getByText('Offline. Reconnecting…')).toBeVisible();
  await captureScreen(page, 'controller-offline');
});

test('a change that the relay has not acknowledged', async ({ openDevice }) => {
  const page = await openDevice();
  await page.routeWebSocket(/.*/, socket => {
    const relaySocket = socket.connectToServer();
    socket.onMessage(frame => {
      const setsBlank = String(frame).includes('"blank\\":true');
      if (!setsBlank) relaySocket.send(frame);
    });
  });
  await page.reload();
  await createSession(page);
  await pressButton(page, 'Blank');
  await captureScreen(page, 'controller-not-delivered', {
    prepare: () => page.getByText('Not delivered yet').waitFor(),
  });
});

const REFUSALS = [
  {
    name: 'waiting',
    title: 'Waiting for a controller',
    refuse: (socket: WebSocketRoute) => socket.close({ code: 4408 }),
  },
  {
    name: 'replaced',
    title: 'Opened somewhere else',
    refuse: (socket: WebSocketRoute) => socket.close({ code: 4409 }),
  },
  {
    name: 'denied',
    title: 'Session full — host needs Pro',
    refuse: (socket: WebSocketRoute) =>
      socket.send(JSON.stringify({ type: 'join_denied', reason: 'limit' })),
  },
];

for (const { name, title, refuse } of REFUSALS) {
  test(`a rejoin that ends as ${name}`, async ({ openDevice }) => {
    const page = await openDevice();
    await createSession(page);
    await pressButton(page, 'Next');
    await page.routeWebSocket(/.*/, socket =>
      socket.onMessage(() => refuse(socket)),
    );
    await page.reload();
    await pressButton(page, 'Sunday service');
    await expect(page.getByText(title)).toBeVisible();
    await captureScreen(page, `controller-${name}`);
  });
}

test('a controller that the host disconnects', async ({ openDevice }) => {
  const host = await openDevice();
  const page = await openDevice();
  await joinSession(page, await createSession(host), 'Controller', 'Wings');
  await pressButton(host, 'Manage devices');
  await pressButton(host, /^Wings,/);
  await pressInOrder(host, 'Disconnect', 'Disconnect');
  await expect(page.getByText('You were disconnected')).toBeVisible();
  await captureScreen(page, 'controller-removed');
});

test('last week’s session', async ({ openDevice }) => {
  const page = await openDevice();
  await createSession(page);
  await setPages(page, '40', '40');
  await page.reload();
  await page.evaluate(() => {
    for (const [key, text] of Object.entries(sessionStorage)) {
      sessionStorage.setItem(
        key,
        text.replace(/"changedAt":\d+/g, '"changedAt":0'),
      );
    }
  });
  await pressButton(page, 'Sunday service');
  await expect(page.getByText('Start fresh')).toBeVisible();
  await captureScreen(page, 'controller-fresh-start');
  await pressButton(page, 'Start fresh');
  await captureScreen(page, 'controller-confirm-fresh-start');
});

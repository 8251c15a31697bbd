import type { Page } from '@playwright/test';
import { showNote } from '../../src/domain/changes/noteChanges';
import { setPage } from '../../src/domain/changes/pageChanges';
import { extendPro } from '../../src/domain/changes/sessionChanges';
import { setBlank } from '../../src/domain/changes/stageChanges';
import { startTimer } from '../../src/domain/changes/timerChanges';
import { HOUR_MS } from '../../src/domain/time';
import { createSession, pressButton } from '../browser/support/flows';
import { test } from '../browser/support/peerFixture';
import { captureScreen } from './support/captureScreen';

const OFFLINE_TIMEOUT_MS = 60_000;
const WRONG_PIN_LIMIT = 20;

const waitForText = (page: Page, text: string, timeout?: number) =>
  page.getByText(text).filter({ visible: true }).first().waitFor({ timeout });

test('the Controller with one display', async ({ openDevice, addPeer }) => {
  const page = await openDevice();
  const credentials = await createSession(page);
  await captureScreen(page, 'devices-controller-no-display');
  await pressButton(page, 'Manage devices');
  await captureScreen(page, 'devices-empty');
  await pressButton(page, 'Back');

  const lectern = await addPeer('Lectern', credentials);
  lectern.client.setBattery({ percent: 82, charging: false });
  await page.getByLabel('Note', { exact: true }).fill('Two more questions');
  await pressButton(page, 'Show');
  await waitForText(page, 'On Lectern');
  await captureScreen(page, 'devices-controller-receipt', {
    sizes: ['small', 'phone', 'tall', 'tablet', 'tabletLandscape'],
    prepare: () =>
      page
        .getByText('Timer', { exact: true })
        .evaluate(element => element.scrollIntoView({ block: 'end' })),
  });

  await pressButton(page, 'Lectern online');
  await captureScreen(page, 'devices-preview');
  await pressButton(page, 'Close');

  lectern.client.setBattery({ percent: 12, charging: false });
  await waitForText(page, 'low battery');
  await pressButton(page, 'Blank');
  await captureScreen(page, 'devices-controller-low-battery-blank');
  await pressButton(page, 'Stage is blank');

  lectern.stop();
  await pressButton(page, 'Next');
  await waitForText(page, 'Not responding', OFFLINE_TIMEOUT_MS);
  await captureScreen(page, 'devices-controller-behind');
});

test('operator alerts', async ({ openDevice, addPeer }) => {
  const page = await openDevice();
  const credentials = await createSession(page);
  await addPeer('Teleprompter, stage left', credentials);

  await addPeer('Sound desk', { ...credentials, role: 'controller' });
  await captureScreen(page, 'devices-alert-controller-joined');
  await pressButton(page, 'Dismiss');

  await addPeer('Band', credentials);
  await captureScreen(page, 'devices-alert-refused');
  await pressButton(page, 'Dismiss');

  const pin = credentials.pin === '0000' ? '1111' : '0000';
  for (let count = 0; count < WRONG_PIN_LIMIT; count += 1) {
    await addPeer('Guest', { ...credentials, pin });
  }
  await captureScreen(page, 'devices-alert-pin-lockout');
  await pressButton(page, 'Lift');

  await pressButton(page, 'Manage devices');
  await pressButton(page, /^Sound desk,/);
  await captureScreen(page, 'devices-controller-sheet');
});

test('the Devices screen', async ({ host, addPeer, server }) => {
  host.applyChanges(
    extendPro(Date.now() + HOUR_MS),
    setPage({ current: 12, total: 40 }),
  );
  const { code } = host.device.state!.session;
  const page = await host.addDevice('Controller', 'Stage manager');
  await pressButton(page, 'Manage devices');

  const lectern = await addPeer('Lectern', { code });
  const foyer = await addPeer('Foyer', { code });
  const band = await addPeer('Band', { code });
  await addPeer('Teleprompter, stage left', { code, receiveDelayMs: 550 });
  lectern.client.setBattery({ percent: 82, charging: true });
  band.client.setBattery({ percent: 12, charging: false });
  band.client.setForeground(false);
  foyer.stop();
  await waitForText(page, 'Offline', OFFLINE_TIMEOUT_MS);
  await captureScreen(page, 'devices-list', {
    sizes: ['small', 'phone', 'tall', 'tablet'],
  });

  await pressButton(page, /^Lectern,/);
  await page.getByRole('radio', { name: 'Split' }).click();
  await captureScreen(page, 'devices-setup');
  await pressButton(page, 'Rename');
  await captureScreen(page, 'devices-rename');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Disconnect');
  await captureScreen(page, 'devices-disconnect');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Close');

  await pressButton(page, /^Foyer,/);
  await captureScreen(page, 'devices-setup-offline-display');
  await pressButton(page, 'Close');

  await pressButton(page, 'New code');
  await captureScreen(page, 'devices-new-code');
  await pressButton(page, 'Cancel');

  await server.kill();
  await waitForText(page, 'Unknown');
  await captureScreen(page, 'devices-offline', {
    prepare: () => page.getByRole('alert').scrollIntoViewIfNeeded(),
  });
});

test('the full-screen stage of a controller', async ({ host, server }) => {
  host.applyChanges(
    setPage({ current: 12, total: 40 }),
    startTimer(),
    showNote('Repeat the chorus'),
  );
  const page = await host.addDevice('Controller');
  await pressButton(page, 'Live preview');
  await pressButton(page, 'Full screen');
  const captureStage = (name: string) =>
    captureScreen(page, name, {
      sizes: ['small', 'phone', 'smallLandscape', 'phoneLandscape', 'tablet'],
      schemes: ['dark'],
    });
  await captureStage('controller-stage');

  host.applyChanges(setBlank(true));
  await captureStage('controller-stage-blank');
  host.applyChanges(setBlank(false));
  await page.getByTestId('stage-notes').waitFor();

  await server.kill();
  await page.getByTestId('connection-tag').waitFor();
  await captureStage('controller-stage-offline');
});

test('the cue switches on a display', async ({ host }) => {
  const page = await host.addDevice('Display');
  const showPanel = () =>
    page.getByTestId('stage-surface').click({ delay: 700 });
  await showPanel();
  await page.getByRole('switch', { name: 'Vibrate on cues' }).click();
  await captureScreen(page, 'stage-cue-switches', {
    sizes: ['small', 'phone', 'phoneLandscape'],
    schemes: ['dark'],
    prepare: showPanel,
  });
});

import { showNote } from '../../src/domain/changes/noteChanges';
import { setPage } from '../../src/domain/changes/pageChanges';
import { setJoinLocked } from '../../src/domain/changes/sessionChanges';
import {
  identifyDisplay,
  setBlank,
  setDisplaySetup,
} from '../../src/domain/changes/stageChanges';
import {
  adjustTimer,
  pauseTimer,
  setDuration,
  startTimer,
} from '../../src/domain/changes/timerChanges';
import { pressButton } from '../browser/support/flows';
import type { ScreenSize } from '../browser/support/screenSizes';
import { expect, test } from '../browser/support/webFixtures';
import { editStyle, setTitles } from '../support/stageScene';
import { captureScreen } from './support/captureScreen';

const PAGE_OPTIONS = { sizes: ['small', 'phone', 'tv'] as ScreenSize[] };
const STAGE_OPTIONS = {
  sizes: ['small', 'phoneLandscape', 'tv'] as ScreenSize[],
  schemes: ['dark' as const],
};

test.use({
  serverEnvironment: {
    APP_STORE_URL: 'https://store.example/ios',
    PLAY_STORE_URL: 'https://store.example/android',
  },
});

test('browser landing page and join form', async ({
  host,
  openBrowser,
  server,
}) => {
  const page = await openBrowser(host.pinLink);
  await captureScreen(page, 'web-landing', {
    sizes: ['small', 'phone', 'phoneLandscape', 'tablet', 'tv'],
  });

  await page.goto(`${server.url}/`);
  await captureScreen(page, 'web-form', PAGE_OPTIONS);

  await page.getByLabel('Code').fill('K7M4Q0');
  await pressButton(page, 'Join');
  await captureScreen(page, 'web-form-invalid', PAGE_OPTIONS);

  await page.getByLabel('Code').fill(host.code);
  for (let attemptCount = 1; attemptCount <= 5; attemptCount += 1) {
    await page.getByLabel('PIN').fill('9999');
    await pressButton(page, 'Join');
    await expect(page.getByTestId('join-error')).toContainText('Wrong PIN');
    if (attemptCount === 1)
      await captureScreen(page, 'web-wrong-pin', PAGE_OPTIONS);
  }
  await captureScreen(page, 'web-pin-wait', PAGE_OPTIONS);
});

test('browser join statuses', async ({ host, openBrowser, server }) => {
  host.applyChanges(setJoinLocked(true));
  const page = await openBrowser(host.displayLink);
  const notice = page.getByTestId('join-error');
  await expect(notice).toContainText('Joining is locked');
  await captureScreen(page, 'web-locked', PAGE_OPTIONS);

  host.device.stop();
  await pressButton(page, 'Try again');
  await captureScreen(page, 'web-joining', { sizes: ['phone'] });
  await expect(notice).toContainText('Waiting for the host');
  await captureScreen(page, 'web-waiting', PAGE_OPTIONS);

  await server.kill();
  await expect(notice).toContainText('Can’t reach Wingcue');
  await captureScreen(page, 'web-unreachable', PAGE_OPTIONS);
});

test('browser stage', async ({ host, openDisplay, server }) => {
  const page = await openDisplay({
    initScript: () => void delete Navigator.prototype.wakeLock,
  });
  const captureStage = async (name: string, prepare?: () => Promise<unknown>) =>
    captureScreen(page, `web-stage-${name}`, { ...STAGE_OPTIONS, prepare });
  host.applyChanges(
    setDuration(720_000),
    startTimer(),
    setPage({ current: 12, total: 40 }),
    setTitles('Opening talk'),
  );
  await captureStage('sleep-hint');
  await expect(page.getByRole('status')).toBeHidden();
  await captureStage('controls', () => page.mouse.click(20, 100));
  await captureStage('leave', async () => {
    await page.keyboard.press('Shift');
    if (await page.getByRole('alertdialog').isHidden())
      await pressButton(page, 'Leave');
  });
  await pressButton(page, 'Stay');
  await expect(page.getByTestId('stage-controls')).toHaveCSS('opacity', '0');
  await captureStage('running');

  const deviceId = await host.waitForDisplayId();
  await captureStage('identify', async () =>
    host.applyChanges(identifyDisplay(deviceId)),
  );
  await expect(page.getByTestId('stage-identify')).toBeHidden();
  host.applyChanges(setDisplaySetup(deviceId, { mirrored: true }));
  await captureStage('mirrored');

  host.applyChanges(
    setDisplaySetup(deviceId, { mirrored: false }),
    editStyle({ layout: 'page', weight: 'regular' }),
    pauseTimer(),
  );
  await captureStage('paused');

  host.applyChanges(setBlank(true));
  await captureStage('blank');

  host.applyChanges(
    setBlank(false),
    editStyle({ layout: 'split', weight: 'bold' }),
    setDuration(48_000),
    startTimer(),
    showNote('Two more questions'),
  );
  await captureStage('note');

  host.applyChanges(adjustTimer(-60_000), editStyle({ layout: 'timer' }));
  await expect(page.getByTestId('stage-timer')).toContainText('+');
  await server.kill();
  await captureStage('reconnecting');
});

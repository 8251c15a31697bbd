import type { Page } from '@playwright/test';
import { showNote } from '../../src/domain/changes/noteChanges';
import {
  setDuration,
  setTimerOptions,
  startTimer,
} from '../../src/domain/changes/timerChanges';
import {
  expect,
  setTabHidden,
  test,
  waitForLiveStage,
} from './support/webFixtures';

test('the receipt for a note is sent after a frame with that note', async ({
  host,
  openDisplay,
}) => {
  const page = await openDisplay({
    initScript: () => {
      let paintedNote = null;
      const recordFrame = () => {
        paintedNote = document.querySelector(
          '[data-testid="stage-notes"]',
        )?.textContent;
        requestAnimationFrame(recordFrame);
      };
      recordFrame();
      const { send } = WebSocket.prototype;
      WebSocket.prototype.send = function (frame) {
        const { type, revision } = JSON.parse(frame);
        if (type === 'presence' && revision !== window.receipt?.revision) {
          window.receipt = { revision, paintedNote };
        }
        send.call(this, frame);
      };
    },
  });
  host.applyChanges(showNote('Wrap up'));
  const { revision } = host.device.state!;
  await expect
    .poll(() => host.onlinePeers)
    .toMatchObject([{ version: { revision } }]);
  expect(await page.evaluate(() => window.receipt)).toEqual({
    revision,
    paintedNote: 'Wrap up',
  });
});

test('a hidden tab reports that it is in the background', async ({
  host,
  openDisplay,
}) => {
  const page = await openDisplay();
  await setTabHidden(page, true);
  await expect
    .poll(() => host.onlinePeers)
    .toMatchObject([{ background: true }]);
  await setTabHidden(page, false);
  await expect
    .poll(() => host.onlinePeers)
    .toMatchObject([{ background: false }]);
});

test('the battery level and its changes are reported', async ({
  host,
  openDisplay,
}) => {
  const page = await openDisplay({
    initScript: () => {
      window.battery = Object.assign(new EventTarget(), {
        level: 0.14,
        charging: false,
      });
      navigator.getBattery = async () => window.battery;
    },
  });
  await expect
    .poll(() => host.onlinePeers)
    .toMatchObject([{ batteryPercent: 14, charging: false }]);
  await page.evaluate(() => {
    window.battery.charging = true;
    window.battery.dispatchEvent(new Event('chargingchange'));
  });
  await expect
    .poll(() => host.onlinePeers)
    .toMatchObject([{ batteryPercent: 14, charging: true }]);
});

test.describe('cues', () => {
  test.use({ hasTouch: true });

  const recordCues = () => {
    window.cues = [];
    navigator.vibrate = pattern =>
      window.cues.push(`${pattern.length / 2} pulses`) > 0;
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      return play.call(this).then(() => void window.cues.push('chime'));
    };
  };
  const readCues = (page: Page) => page.evaluate(() => window.cues);

  test('a stage is silent by default', async ({ host, openDisplay }) => {
    const page = await openDisplay({ initScript: recordCues });
    host.applyChanges(showNote('Wrap up'));
    await expect(page.getByTestId('stage-notes')).toBeVisible();
    expect(await readCues(page)).toEqual([]);
  });

  test('the chime plays as a sample, then on a new note', async ({
    host,
    openDisplay,
  }) => {
    const page = await openDisplay({ initScript: recordCues });
    await page.getByRole('switch', { name: 'Chime' }).click();
    await expect.poll(() => readCues(page)).toEqual(['chime']);
    host.applyChanges(showNote('Wrap up'));
    await expect.poll(() => readCues(page)).toEqual(['chime', 'chime']);
  });

  test('the warning and zero each vibrate once, after a one-pulse sample', async ({
    host,
    openDisplay,
  }) => {
    const page = await openDisplay({ initScript: recordCues });
    await page.getByRole('switch', { name: 'Vibrate' }).click();
    host.applyChanges(
      setDuration(6000),
      setTimerOptions({ warnAtMs: 3000 }),
      startTimer(),
    );
    await expect(page.getByTestId('stage-timer')).toContainText('+');
    expect(await readCues(page)).toEqual(['1 pulses', '2 pulses', '3 pulses']);
  });

  test('a reload keeps the switch and repeats no cue', async ({
    host,
    openDisplay,
  }) => {
    const page = await openDisplay({ initScript: recordCues });
    await page.getByRole('switch', { name: 'Vibrate' }).click();
    host.applyChanges(showNote('Wrap up'));
    await page.reload();
    await waitForLiveStage(page);
    await expect(page.getByRole('switch', { name: 'Vibrate' })).toBeChecked();
    expect(await readCues(page)).toEqual([]);
  });
});

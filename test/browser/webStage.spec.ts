import type { Page } from '@playwright/test';
import {
  flashStage,
  setAutoHide,
  showNote,
} from '../../src/domain/changes/noteChanges';
import { setPage } from '../../src/domain/changes/pageChanges';
import { extendPro } from '../../src/domain/changes/sessionChanges';
import {
  identifyDisplay,
  setBlank,
  setDisplaySetup,
  setLogo,
  setStageOptions,
} from '../../src/domain/changes/stageChanges';
import {
  adjustTimer,
  pauseTimer,
  setDuration,
  setTimerMode,
  startTimer,
} from '../../src/domain/changes/timerChanges';
import { HOUR_MS } from '../../src/domain/time';
import { TEST_PIN } from '../support/clientDevice';
import { UTC_CLOCK_FORMAT } from '../support/sessionState';
import { editStyle, setTitles } from '../support/stageScene';
import { joinSession } from './support/flows';
import { expect, test, waitForLiveStage } from './support/webFixtures';

const BLACK = 'rgb(0, 0, 0)';
const MISSING_LOGO = { id: 'a'.repeat(32), visible: true };

/** The stage's background, and each text on it with its color. */
const readStageTexts = (page: Page) =>
  page
    .getByTestId('stage')
    .evaluate(stage => [
      getComputedStyle(stage).backgroundColor,
      ...[...stage.querySelectorAll('*')]
        .filter(node => node.childElementCount === 0 && node.textContent)
        .map(node => `${node.textContent} ${getComputedStyle(node).color}`),
    ]);

test('the app and the browser show the same text and colors', async ({
  host,
  openDevice,
  openDisplay,
}) => {
  host.applyChanges(extendPro(Date.now() + HOUR_MS));
  const browserPage = await openDisplay();
  const appPage = await openDevice({ size: 'phoneLandscape' });
  await joinSession(appPage, { code: host.code, pin: TEST_PIN }, 'Display');
  await waitForLiveStage(appPage);

  const steps = [
    {
      changes: [setTitles('Opening talk'), setPage({ current: 12, total: 40 })],
      text: '12 / 40',
    },
    {
      changes: [setDuration(50_000), startTimer(), pauseTimer()],
      text: /Paused/i,
    },
    {
      changes: [startTimer(), adjustTimer(-60_000), pauseTimer()],
      text: '+0:',
    },
    {
      changes: [
        editStyle({ fg: '#102030', bg: '#FFEEDD', layout: 'split' }),
        showNote('Åse 終 🎤'),
      ],
      text: 'Åse 終 🎤',
    },
  ];
  for (const { changes, text } of steps) {
    host.applyChanges(...changes);
    await expect(browserPage.getByTestId('stage')).toContainText(text);
    await expect(async () =>
      expect(await readStageTexts(browserPage)).toEqual(
        await readStageTexts(appPage),
      ),
    ).toPass({ timeout: 15_000 });
  }
});

test('a running timer draws every second once, in order', async ({
  host,
  openDisplay,
}) => {
  const page = await openDisplay();
  await page.getByTestId('stage-timer').evaluate(timer => {
    window.drawnTexts = [];
    new MutationObserver(() =>
      window.drawnTexts.push(timer.textContent),
    ).observe(timer, { childList: true });
  });
  host.applyChanges(startTimer());
  await expect
    .poll(() => page.evaluate(() => window.drawnTexts.join(' ')))
    .toMatch(/4:59 4:58 4:57/);
});

test('Paused is a large word beside dimmer digits', async ({
  host,
  openDisplay,
}) => {
  const page = await openDisplay();
  host.applyChanges(startTimer(), pauseTimer());
  const label = page.getByTestId('stage-paused');
  await expect(label).toHaveText(/Paused/i);
  expect(
    await label.evaluate(node => parseFloat(getComputedStyle(node).fontSize)),
  ).toBeGreaterThan(24);
  await expect(page.getByTestId('stage-timer')).toHaveCSS(
    'color',
    /^rgba\(255, 255, 255, 0\.\d+\)$/,
  );
});

test('Blank leaves only the status dot, which shows the connection', async ({
  host,
  openDisplay,
  server,
}) => {
  const page = await openDisplay();
  host.applyChanges(
    editStyle({ bg: '#FFEEDD' }),
    setLogo(MISSING_LOGO),
    flashStage(),
    setBlank(true),
  );
  const dot = page.getByTestId('stage-blank-dot');
  await expect(dot).toHaveCSS('background-color', 'rgb(4, 120, 87)');
  await server.kill();
  await expect(dot).toHaveCSS('background-color', 'rgb(180, 83, 9)');
  await expect(page.getByTestId('stage').locator('*')).toHaveCount(1);
  await expect(page.getByTestId('stage')).toHaveCSS('background-color', BLACK);
});

test('markup in a note, title or name stays text', async ({
  host,
  openDisplay,
}) => {
  const markup = '<img src=x><b>A</b>';
  const page = await openDisplay();
  const deviceId = await host.waitForDisplayId();
  host.applyChanges(showNote(markup), setTitles(markup));
  await expect(page.getByTestId('stage-notes')).toHaveText(markup);
  await expect(page.getByTestId('stage-title')).toHaveText(markup);
  host.applyChanges(
    setDisplaySetup(deviceId, { name: markup }),
    identifyDisplay(deviceId),
  );
  await expect(page.getByTestId('stage-identify')).toHaveText(markup);
  await expect(page.getByTestId('stage').locator('img, b')).toHaveCount(0);
});

test('a note hides itself with no controller present', async ({
  host,
  openDisplay,
}) => {
  const page = await openDisplay();
  host.applyChanges(setAutoHide(5), showNote('Louder'));
  await expect(page.getByTestId('stage-notes')).toBeVisible();
  host.device.stop();
  await expect(page.getByTestId('stage-notes')).toBeHidden();
});

test('the next title and the wall clock are shown on request', async ({
  host,
  openDisplay,
}) => {
  const page = await openDisplay();
  host.applyChanges(
    setTitles('Welcome', 'Keynote'),
    setStageOptions({ showNextTitle: true, showWallClock: true }),
  );
  await expect(page.getByTestId('stage-detail')).toHaveText('Next: Keynote');
  await expect(page.getByTestId('stage-wall-clock')).toHaveText(/^\d\d?:\d\d$/);
});

test('the timer counts up, or shows the time of day', async ({
  host,
  openDisplay,
}) => {
  const timer = (await openDisplay()).getByTestId('stage-timer');
  host.applyChanges(setTimerMode('countUp', UTC_CLOCK_FORMAT), startTimer());
  await expect(timer).toHaveText(/^0:[01][1-9]$/);
  host.applyChanges(setTimerMode('clock', UTC_CLOCK_FORMAT));
  await expect(async () =>
    expect(await timer.innerText()).toContain(
      new Date().toISOString().slice(11, 16).replace(/^0/, ''),
    ),
  ).toPass({ timeout: 15_000 });
});

import { NOW } from '../../../test/support/sessionState';
import { buildContent, setTitles } from '../../../test/support/stageScene';
import { setAutoHide, showNote } from '../changes/noteChanges';
import {
  setBlank,
  setDisplaySetup,
  setLogo,
  setStageOptions,
} from '../changes/stageChanges';
import { pauseTimer, startTimer } from '../changes/timerChanges';

const LOGO_ID = 'a'.repeat(32);

test.each([
  [239_999, '1:01', '#FFFFFF'],
  [240_000, '1:00', '#FBBF24'],
  [305_000, '+0:05', '#F87171'],
])('%i ms into 5:00 reads %s in %s', (elapsedMs, text, color) => {
  const content = buildContent([startTimer()], { now: NOW + elapsedMs });
  expect([content.timer.text, content.palette.timer]).toEqual([text, color]);
});

test('a paused timer has dimmer digits', () => {
  expect(buildContent([startTimer(), pauseTimer()]).palette.timer).toBe(
    '#FFFFFFA6',
  );
});

test('the Show timer and Show page switches remove their readings', () => {
  const content = buildContent([
    setStageOptions({ showTimer: false, showPage: false }),
  ]);
  expect(content).toMatchObject({ timer: null, page: null });
});

test('the next title shows only when its option is on', () => {
  const titles = setTitles('Welcome', 'Keynote');
  expect(buildContent([titles])).toMatchObject({
    title: 'Welcome',
    nextTitle: null,
  });
  expect(
    buildContent([titles, setStageOptions({ showNextTitle: true })]).nextTitle,
  ).toBe('Next: Keynote');
});

test("the wall clock uses the controller's UTC offset", () => {
  const options = { showWallClock: true, utcOffsetMinutes: 330, hour12: true };
  expect(buildContent([setStageOptions(options)]).wallClock).toBe('3:30 pm');
});

test('a set-up applies to its own display only', () => {
  const setup = setDisplaySetup('lectern', { layout: 'page', mirrored: true });
  expect(buildContent([setup])).toMatchObject({
    layout: 'page',
    isMirrored: true,
  });
  expect(buildContent([setup], { deviceId: 'band' })).toMatchObject({
    layout: 'timer',
    isMirrored: false,
  });
});

test('a logo that failed to load is left out', () => {
  const logo = setLogo({ id: LOGO_ID, visible: true });
  expect(buildContent([logo]).logoId).toBe(LOGO_ID);
  expect(buildContent([logo], { missingLogoId: LOGO_ID }).logoId).toBeNull();
});

describe('before the clock offset is known', () => {
  test('an idle timer shows its duration', () => {
    expect(buildContent([], { now: null }).timer.text).toBe('5:00');
  });

  test('a running timer shows no digits', () => {
    expect(buildContent([startTimer()], { now: null }).timer.text).toBe('-:--');
  });

  test('only a note that never hides itself is shown', () => {
    const note = showNote('Louder');
    expect(buildContent([note], { now: null }).message.text).toBe('Louder');
    expect(
      buildContent([setAutoHide(10), note], { now: null }).message,
    ).toBeNull();
  });
});

describe('nextChangeAt', () => {
  test.each([
    ['an idle stage', [], null],
    ['a running timer', [startTimer()], NOW + 5000],
    ['a 10 s note', [setAutoHide(10), showNote('Louder')], NOW + 10_000],
    [
      'the wall clock',
      [setStageOptions({ showWallClock: true })],
      NOW + 60_000,
    ],
    [
      'a hidden timer',
      [startTimer(), setStageOptions({ showTimer: false })],
      null,
    ],
    ['a blank stage', [startTimer(), setBlank(true)], null],
  ])('for %s', (_name, changes, expected) => {
    expect(buildContent(changes, { now: NOW + 4200 }).nextChangeAt).toBe(
      expected,
    );
  });
});

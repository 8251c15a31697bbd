import {
  applySections,
  buildState,
  NOW,
} from '../../../test/support/sessionState';
import { showNote } from '../changes/noteChanges';
import { setBlank } from '../changes/stageChanges';
import {
  adjustTimer,
  pauseTimer,
  setDuration,
  setTimerMode,
  startTimer,
} from '../changes/timerChanges';
import { stampChange } from '../session/merge';
import { createCueWatcher } from './cueWatcher';

const startWatcher = (durationMs = 70_000) => {
  jest.useFakeTimers({ now: NOW });
  const device = {
    state: applySections(buildState(), setDuration(durationMs)),
    isOnline: true,
    clockOffsetMs: 0,
  };
  const cues = [];
  const watcher = createCueWatcher({
    observe: () => ({ ...device, now: Date.now() + device.clockOffsetMs }),
    onCue: cue => cues.push(cue),
  });
  const update = fields => {
    Object.assign(device, fields);
    watcher.check();
  };
  const applyChange = (change, ageMs = 0) => {
    const now = Date.now() - ageMs;
    const author = { deviceId: 'owner', now };
    update({
      state: stampChange(device.state, change(device.state, now), author),
    });
  };
  watcher.check();
  return { cues, update, applyChange, stop: watcher.stop };
};

const startCountdown = (durationMs?) => {
  const watcher = startWatcher(durationMs);
  watcher.applyChange(startTimer());
  return watcher;
};

afterEach(() => jest.useRealTimers());

test.each([
  [9_999, []],
  [10_000, ['warning']],
  [69_999, ['warning']],
  [70_000, ['warning', 'zero']],
  [600_000, ['warning', 'zero']],
])('%i ms into a 1:10 countdown the cues are %j', (elapsedMs, expected) => {
  const { cues } = startCountdown();
  jest.advanceTimersByTime(elapsedMs);
  expect(cues).toEqual(expected);
});

test('a countdown that starts inside the threshold has no warning', () => {
  const { cues } = startCountdown(30_000);
  jest.advanceTimersByTime(30_000);
  expect(cues).toEqual(['zero']);
});

test('resuming inside the threshold does not repeat the warning', () => {
  const { cues, applyChange } = startCountdown();
  jest.advanceTimersByTime(11_000);
  applyChange(pauseTimer());
  applyChange(startTimer());
  expect(cues).toEqual(['warning']);
});

test('an adjustment that skips both thresholds fires only zero', () => {
  const { cues, applyChange } = startCountdown();
  applyChange(adjustTimer(-120_000));
  expect(cues).toEqual(['zero']);
});

test('added time arms the warning again', () => {
  const { cues, applyChange } = startCountdown();
  jest.advanceTimersByTime(11_000);
  applyChange(adjustTimer(60_000));
  jest.advanceTimersByTime(60_000);
  expect(cues).toEqual(['warning', 'warning']);
});

test('a clock correction back over the threshold does not repeat it', () => {
  const { cues, update } = startCountdown();
  jest.advanceTimersByTime(10_500);
  update({ clockOffsetMs: -2000 });
  jest.advanceTimersByTime(5000);
  expect(cues).toEqual(['warning']);
});

test('a timer that counts up has no cue', () => {
  const { cues, applyChange } = startWatcher();
  applyChange(setTimerMode('countUp'));
  applyChange(startTimer());
  jest.advanceTimersByTime(80_000);
  expect(cues).toEqual([]);
});

test.each([
  ['note', showNote('Wrap up')],
  ['adjustment', adjustTimer(-120_000)],
])('a late snapshot does not fire its %s', (_name, change) => {
  const { cues, applyChange } = startCountdown();
  jest.advanceTimersByTime(8000);
  applyChange(change, 4000);
  expect(cues).toEqual([]);
});

test.each([
  ['note', showNote('Wrap up')],
  ['adjustment', adjustTimer(-120_000)],
])('a rejoin does not fire even a recent %s', (_name, change) => {
  const { cues, update, applyChange } = startCountdown();
  update({ isOnline: false });
  applyChange(change);
  update({ isOnline: true });
  expect(cues).toEqual([]);
});

test('a note under Blank has no cue', () => {
  const { cues, applyChange } = startWatcher();
  applyChange(setBlank(true));
  applyChange(showNote('Wrap up'));
  expect(cues).toEqual([]);
});

test('a stopped watcher fires nothing', () => {
  const { cues, stop } = startCountdown();
  stop();
  jest.advanceTimersByTime(80_000);
  expect(cues).toEqual([]);
});

import {
  atMinute,
  buildRundownState,
  getSegmentId,
  loadByTitle,
  playChanges,
} from '../../../test/support/rundownState';
import { endShow } from '../changes/progressChanges';
import {
  adjustTimer,
  pauseTimer,
  resetTimer,
  setDuration,
} from '../changes/timerChanges';
import { formatDelay } from './labels';
import { getSchedule, readSchedule } from './schedule';

const idle = buildRundownState();
const started = playChanges(idle, [0, loadByTitle('Welcome')]);

test('before the first Start, the end is the planned length from now', () => {
  expect(getSchedule(idle, atMinute(3))).toMatchObject({
    delayMs: null,
    endAt: atMinute(33),
  });
});

test.each([
  ['a segment within its time', [], 4, 0],
  ['overtime', [], 7, 2],
  ['an early Next', [[3, loadByTitle('Talk')]], 10, -2],
  ['a gap after Load', [[5, loadByTitle('Talk', false)]], 8, 3],
  ['a pause', [[1, pauseTimer()]], 4, 3],
  ['a Reset', [[2, resetTimer()]], 3, 3],
  [
    'a repeated segment',
    [
      [5, loadByTitle('Talk')],
      [25, loadByTitle('Close')],
      [26, loadByTitle('Talk')],
    ],
    27,
    21,
  ],
  ['an added minute', [[1, adjustTimer(60_000)]], 2, 1],
  ['a skipped segment', [[5, loadByTitle('Close')]], 6, -20],
])('measures the delay of %s', (_, steps, minute, delayMinutes) => {
  expect(
    getSchedule(playChanges(started, ...steps), atMinute(minute)),
  ).toMatchObject({
    delayMs: delayMinutes * 60_000,
    endAt: atMinute(30 + delayMinutes),
  });
});

test('a show that begins at its second segment is on time', () => {
  const state = playChanges(idle, [0, loadByTitle('Talk')]);
  expect(getSchedule(state, atMinute(1)).delayMs).toBe(0);
});

test('starting again from the top ignores the rehearsal', () => {
  const state = playChanges(
    started,
    [1, loadByTitle('Talk')],
    [90, loadByTitle('Welcome')],
  );
  expect(getSchedule(state, atMinute(91)).delayMs).toBe(0);
});

test('a walk-on after a rehearsal ignores the segment’s earlier run', () => {
  const state = playChanges(
    started,
    [1, loadByTitle('Talk')],
    [90, loadByTitle('Welcome')],
    [95, loadByTitle('Talk', false)],
  );
  expect(getSchedule(state, atMinute(96)).delayMs).toBe(60_000);
});

test('a countdown on a segment with no duration is no delay', () => {
  const state = playChanges(
    buildRundownState('Song,\nClose,5'),
    [0, loadByTitle('Song')],
    [1, setDuration(240_000)],
  );
  expect(getSchedule(state, atMinute(2))).toMatchObject({
    delayMs: 0,
    endAt: atMinute(10),
  });
});

test('a show ends although its last segment was never started', () => {
  const state = playChanges(
    started,
    [25, loadByTitle('Close', false)],
    [26, endShow(getSegmentId(idle, 'Close'))],
  );
  expect(getSchedule(state, atMinute(99))).toMatchObject({
    hasEnded: true,
    endAt: atMinute(26),
  });
});

test('the delay stops changing when the show ends', () => {
  const state = playChanges(
    started,
    [5, loadByTitle('Talk')],
    [27, loadByTitle('Close')],
    [32, endShow(getSegmentId(idle, 'Close'))],
  );
  expect(getSchedule(state, atMinute(99))).toMatchObject({
    delayMs: 120_000,
    endAt: atMinute(32),
    hasEnded: true,
  });
});

test('a segment with no duration moves the end but is no delay', () => {
  const state = playChanges(
    buildRundownState('Welcome,5\nSong,\nClose,5'),
    [0, loadByTitle('Welcome')],
    [5, loadByTitle('Song')],
  );
  expect(getSchedule(state, atMinute(9))).toMatchObject({
    delayMs: 0,
    endAt: atMinute(14),
    isEndOpen: true,
  });
});

test('a set list has no schedule', () => {
  const state = playChanges(buildRundownState('Opener\nEncore'), [
    0,
    loadByTitle('Opener'),
  ]);
  expect(getSchedule(state, atMinute(9))).toMatchObject({
    delayMs: null,
    endAt: null,
  });
});

test.each([
  [59_000, 'on time'],
  [-59_000, 'on time'],
  [100_000, '2 min behind'],
  [-3_900_000, '1 h 5 min ahead'],
])('formats a delay of %i ms as %j', (delayMs, text) => {
  expect(formatDelay(delayMs)).toBe(text);
});

test.each([
  ['at zero while the countdown runs', started, 1, atMinute(5)],
  ['at the next half minute of overtime', started, 5.25, atMinute(5.5) + 1],
  ['at the next minute before the show', idle, 0.25, atMinute(1) + 1],
])('the shown schedule changes %s', (_, state, minute, nextChangeAt) => {
  expect(readSchedule(state, atMinute(minute)).nextChangeAt).toBe(nextChangeAt);
});

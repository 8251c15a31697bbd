import {
  buildState,
  NOW,
  UTC_CLOCK_FORMAT,
} from '../../../test/support/sessionState';
import { MAX_DURATION_MS } from '../limits';
import { HOUR_MS, MINUTE_MS } from '../time';
import { readTimer } from './readTimer';
import {
  pauseTimer,
  setTimerDuration,
  setTimerMode,
  setTimerTarget,
  startTimer,
} from './timer';

const idle = buildState().timer;
const running = startTimer(idle, NOW);
const END_AT = NOW + 5 * MINUTE_MS;

const readAt = (timer, now) => readTimer(timer, now, UTC_CLOCK_FORMAT);

test.each([
  [1, '5:00'],
  [999, '5:00'],
  [1000, '4:59'],
])('a 5:00 countdown reads after %i ms as %s', (elapsedMs, expected) => {
  expect(readAt(running, NOW + elapsedMs).text).toBe(expected);
});

test.each([
  [1, '0:01'],
  [0, '0:00'],
  [-999, '0:00'],
  [-1000, '+0:01'],
  [-42_000, '+0:42'],
  [HOUR_MS, '1:00:00'],
  [HOUR_MS - 1000, '59:59'],
  [-MAX_DURATION_MS, '+9:59:59'],
])('%i ms remaining reads as %s', (remainingMs, expected) => {
  expect(readAt(running, END_AT - remainingMs).text).toBe(expected);
});

test.each([
  [60_001, 'normal'],
  [60_000, 'warning'],
  [0, 'overrun'],
])('%i ms remaining has the %s tone', (remainingMs, expected) => {
  expect(readAt(running, END_AT - remainingMs).tone).toBe(expected);
});

test('an idle timer below the threshold has the normal tone', () => {
  expect(readAt(setTimerDuration(idle, 10_000, NOW), NOW).tone).toBe('normal');
});

test('a running timer is finished from zero', () => {
  expect([END_AT - 1, END_AT].map(now => readAt(running, now).status)).toEqual([
    'running',
    'finished',
  ]);
});

test('ticks that arrive up to 80 ms late draw every second once, in order', () => {
  const timer = startTimer(setTimerDuration(idle, 10 * MINUTE_MS, NOW), NOW);
  const drawnSeconds = [];
  for (let now = NOW, tick = 0; tick <= 600; tick++) {
    const { text, nextChangeAt } = readAt(timer, now);
    const [minutes, seconds] = text.split(':').map(Number);
    drawnSeconds.push(minutes * 60 + seconds);
    now = nextChangeAt + ((tick * 37) % 81);
  }
  expect(drawnSeconds).toEqual(
    Array.from({ length: 601 }, (_, index) => 600 - index),
  );
});

test('the first reading after a 10-minute suspension of 15:00 is 5:00', () => {
  const timer = startTimer(setTimerDuration(idle, 15 * MINUTE_MS, NOW), NOW);
  expect(readAt(timer, NOW + 10 * MINUTE_MS).text).toBe('5:00');
});

test.each([
  ['midnight', Date.UTC(2027, 0, 10, 23, 59), 0],
  ['a daylight-saving change', Date.UTC(2027, 2, 28, 0, 59), 60],
  ['a time-zone change', NOW, -480],
])('%s during a run has no effect', (_event, startAt, utcOffsetMinutes) => {
  const reading = readTimer(
    startTimer(idle, startAt),
    startAt + 2 * MINUTE_MS,
    { utcOffsetMinutes, hour12: false },
  );
  expect(reading.text).toBe('3:00');
});

test('a timer left running past +9:59:59 reads as idle', () => {
  expect(readAt(running, END_AT + 10 * HOUR_MS)).toMatchObject({
    status: 'idle',
    text: '5:00',
    nextChangeAt: null,
  });
});

test('a paused timer schedules no change', () => {
  expect(readAt(pauseTimer(running, NOW + 1000), NOW + 9000)).toMatchObject({
    text: '4:59',
    nextChangeAt: null,
  });
});

test('stop at zero holds 0:00', () => {
  expect(
    readAt({ ...running, stopAtZero: true }, END_AT + 42_000),
  ).toMatchObject({ text: '0:00', tone: 'overrun' });
});

test('count up passes the duration in the normal tone, even with stop at zero', () => {
  const timer = startTimer(
    setTimerMode({ ...idle, stopAtZero: true }, 'countUp'),
    NOW,
  );
  expect(readAt(timer, NOW + 6 * MINUTE_MS + 999)).toMatchObject({
    text: '6:00',
    tone: 'normal',
    status: 'running',
  });
});

test('count up reads as idle past 9:59:59', () => {
  const timer = startTimer(setTimerMode(idle, 'countUp'), NOW);
  expect(readAt(timer, NOW + 10 * HOUR_MS)).toMatchObject({
    text: '0:00',
    status: 'idle',
  });
});

test('a target counts down to its instant', () => {
  expect(readAt(setTimerTarget(idle, NOW + 90 * MINUTE_MS), NOW).text).toBe(
    '1:30:00',
  );
});

test.each([
  [false, '15:30:07'],
  [true, '3:30:07'],
])('the clock with hour12 %s uses the given offset', (hour12, expected) => {
  const reading = readTimer(setTimerMode(idle, 'clock'), NOW + 7000, {
    utcOffsetMinutes: 330,
    hour12,
  });
  expect(reading.text).toBe(expected);
});

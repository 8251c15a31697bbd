import { buildState, NOW } from '../../../test/support/sessionState';
import { MAX_DURATION_MS, MIN_DURATION_MS } from '../limits';
import { MINUTE_MS } from '../time';
import {
  adjustTimer,
  getElapsedMs,
  getRemainingMs,
  pauseTimer,
  resetTimer,
  setTimerDuration,
  setTimerMode,
  setTimerTarget,
  startTimer,
} from './timer';

const idle = buildState().timer;
const running = startTimer(idle, NOW);
const OVERTIME_30_S = NOW + 5 * MINUTE_MS + 30_000;

test('20 runs of 1 s from 5:00, with pauses between, leave 4:40', () => {
  let timer = idle;
  for (let run = 0; run < 20; run++) {
    const startAt = NOW + run * 7321;
    timer = pauseTimer(startTimer(timer, startAt), startAt + 1000);
  }
  expect(timer.remainingAtPauseMs).toBe(280_000);
});

test('Start when running changes nothing', () => {
  expect(startTimer(running, NOW + 5000)).toBe(running);
});

test('Pause when paused changes nothing', () => {
  const paused = pauseTimer(running, NOW + 1000);
  expect(pauseTimer(paused, NOW + 5000)).toBe(paused);
});

test('Pause in overtime stores a negative remainder', () => {
  expect(pauseTimer(running, OVERTIME_30_S).remainingAtPauseMs).toBe(-30_000);
});

test('Reset returns to idle at the duration', () => {
  expect(resetTimer(pauseTimer(running, NOW + 9000))).toEqual(idle);
});

test.each([
  [-MINUTE_MS, -90_000],
  [MINUTE_MS, 30_000],
])(
  'at +0:30, adjusting by %i ms leaves %i ms and keeps running',
  (deltaMs, expectedMs) => {
    const timer = adjustTimer(running, deltaMs, OVERTIME_30_S);
    expect([timer.status, getRemainingMs(timer, OVERTIME_30_S)]).toEqual([
      'running',
      expectedMs,
    ]);
  },
);

test('a minute added to a timer stopped at zero leaves a whole minute', () => {
  const timer = adjustTimer(
    { ...running, stopAtZero: true },
    MINUTE_MS,
    OVERTIME_30_S,
  );
  expect(getRemainingMs(timer, OVERTIME_30_S)).toBe(MINUTE_MS);
});

test.each([
  [5 * MINUTE_MS, MINUTE_MS, 6 * MINUTE_MS],
  [30_000, -MINUTE_MS, MIN_DURATION_MS],
  [MAX_DURATION_MS - 1000, MINUTE_MS, MAX_DURATION_MS],
])(
  'an idle %i ms adjusted by %i ms has a duration of %i ms',
  (durationMs, deltaMs, expectedMs) => {
    const timer = adjustTimer(
      setTimerDuration(idle, durationMs, NOW),
      deltaMs,
      NOW,
    );
    expect(timer).toMatchObject({
      status: 'idle',
      durationMs: expectedMs,
      remainingAtPauseMs: expectedMs,
    });
  },
);

test('a new duration keeps a running timer running from it', () => {
  expect(setTimerDuration(running, 12 * MINUTE_MS, NOW + 4000)).toMatchObject({
    status: 'running',
    endAt: NOW + 4000 + 12 * MINUTE_MS,
  });
});

test('a new duration makes a paused timer idle at it', () => {
  expect(
    setTimerDuration(pauseTimer(running, NOW + 1), 12 * MINUTE_MS, NOW + 2),
  ).toMatchObject({ status: 'idle', remainingAtPauseMs: 12 * MINUTE_MS });
});

test('a paused count up keeps its elapsed time', () => {
  const timer = startTimer(
    setTimerMode({ ...idle, stopAtZero: true }, 'countUp'),
    NOW,
  );
  expect(getElapsedMs(pauseTimer(timer, OVERTIME_30_S), Infinity)).toBe(
    330_000,
  );
});

test('Reset of a target returns to the countdown', () => {
  expect(resetTimer(setTimerTarget(idle, NOW + 1234))).toEqual(idle);
});

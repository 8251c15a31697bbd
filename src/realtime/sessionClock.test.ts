import { createSessionClock } from './sessionClock';
import { createTimerGroup } from './timers';

const START_TIME = 1_000_000;

const buildClock = (storedOffsetMs = null, canSleepInForeground = false) => {
  jest.useFakeTimers();
  const time = { wall: START_TIME, monotonic: 0 };
  const onOffsetChange = jest.fn();
  const clock = createSessionClock({
    runtime: {
      getWallTime: () => time.wall,
      getMonotonicTime: () => time.monotonic,
      canSleepInForeground,
    },
    timer: createTimerGroup().createTimer(),
    storedOffsetMs,
    onOffsetChange,
  });
  const advanceTime = durationMs => {
    time.wall += durationMs;
    time.monotonic += durationMs;
  };
  return { clock, time, advanceTime, onOffsetChange };
};

test('a stored offset gives a time, but not a measured one', () => {
  const { clock } = buildClock(500);

  expect(clock.getTime()).toBe(START_TIME + 500);
  expect(clock.getMeasuredTime()).toBeNull();
});

test('the offset is the median of the last 5 samples', () => {
  const { clock } = buildClock();
  [-900, -900, 10, 5000, 30, -40, 20].forEach(clock.addSample);

  expect(clock.getTime()).toBe(START_TIME + 20);
});

test('an estimate does not replace a sample', () => {
  const { clock } = buildClock();
  clock.addSample(10);
  clock.addEstimate(900);

  expect(clock.getTime()).toBe(START_TIME + 10);
});

test('a correction under 1 s holds the time until it catches up', () => {
  const { clock, advanceTime } = buildClock(0);
  clock.getTime();
  clock.addSample(-999);
  expect(clock.getTime()).toBe(START_TIME);

  advanceTime(1000);
  expect(clock.getTime()).toBe(START_TIME + 1);
});

test('a correction of 1 s applies at once', () => {
  const { clock } = buildClock(0);
  clock.getTime();
  clock.addSample(-1000);

  expect(clock.getTime()).toBe(START_TIME - 1000);
});

test.each([
  ['backward in the foreground', -60_000, true, 0],
  ['backward in the background', -60_000, false, 0],
  ['forward in the foreground', 60_000, true, 0],
  ['forward in the background, as in sleep', 60_000, false, 60_000],
])('a wall clock step %s', (_, stepMs, isForeground, expectedChangeMs) => {
  const { clock, time } = buildClock(0);
  clock.setForeground(isForeground);
  time.wall += stepMs;
  clock.setForeground(true);

  expect(clock.getTime()).toBe(START_TIME + expectedChangeMs);
});

test('a forward step in the foreground is sleep where that is possible', () => {
  const { clock, time } = buildClock(0, true);
  time.wall += 60_000;

  expect(clock.getTime()).toBe(START_TIME + 60_000);
});

test('a step discards the samples', () => {
  const { clock, time } = buildClock();
  [0, 0, 0, 0, 0].forEach(clock.addSample);
  time.wall += 60_000;
  clock.addSample(-59_900);

  expect(clock.getTime()).toBe(START_TIME + 100);
});

test('a step is reported after the read that finds it', () => {
  const { clock, time, onOffsetChange } = buildClock(0);
  time.wall -= 60_000;
  clock.getTime();
  expect(onOffsetChange).not.toHaveBeenCalled();

  jest.runAllTimers();
  expect(onOffsetChange).toHaveBeenCalledWith(60_000);
});

import { createBackoff } from './backoff';

const buildBackoff = randomByte => {
  const clock = { now: 0 };
  const backoff = createBackoff({
    getMonotonicTime: () => clock.now,
    getRandomBytes: () => Uint8Array.of(randomByte),
  });
  const getDelays = length => Array.from({ length }, backoff.getNextDelay);
  return { clock, backoff, getDelays };
};

test('the ceiling doubles from 250 ms to 1 s in the first minute', () => {
  expect(buildBackoff(0xff).getDelays(4)).toEqual([250, 500, 1000, 1000]);
});

test('the ceiling rises to 5 s after a minute', () => {
  const { clock, getDelays } = buildBackoff(0xff);
  getDelays(4);
  clock.now = 60_000;

  expect(getDelays(4)).toEqual([2000, 4000, 5000, 5000]);
});

test('the jitter reaches down to no delay', () => {
  expect(buildBackoff(0).getDelays(3)).toEqual([0, 0, 0]);
});

test('a reset starts a new first minute', () => {
  const { clock, backoff, getDelays } = buildBackoff(0xff);
  getDelays(4);
  clock.now = 60_000;
  backoff.reset();

  expect(getDelays(4)).toEqual([250, 500, 1000, 1000]);
});

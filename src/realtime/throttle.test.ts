import { createThrottle, FRAME_RATES } from './throttle';
import { createTimerGroup } from './timers';

test('calls beyond the burst become one delayed call', () => {
  jest.useFakeTimers({ now: 0 });
  const callTimes = [];
  const requestAction = createThrottle(
    { getMonotonicTime: () => Date.now() },
    createTimerGroup().createTimer(),
    { intervalMs: 100, burstCount: 3 },
    () => callTimes.push(Date.now()),
  );
  for (let index = 0; index < 10; index++) requestAction();
  jest.runAllTimers();

  expect(callTimes).toEqual([0, 0, 0, 100]);
});

test("the frame rates add up to less than the relay's limit", () => {
  const sumRates = getValue =>
    Object.values(FRAME_RATES).reduce((sum, rate) => sum + getValue(rate), 0);

  expect(sumRates(rate => 1000 / rate.intervalMs)).toBeLessThan(50);
  expect(sumRates(rate => rate.burstCount)).toBeLessThan(400);
});

import { act } from '@testing-library/react-native';

/** Long enough for a few round trips through the in-memory relay. */
const FLUSH_DURATION_MS = 100;
/** React renders only when an `act` ends, so each step is one. */
const STEP_MS = 250;

export const START_TIME = new Date(2027, 0, 10, 10, 0).getTime();

export const installFakeTime = () =>
  jest.useFakeTimers({
    now: START_TIME,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });

/** Pass a larger `stepMs` to cross minutes or hours quickly. */
export const advanceTime = async (durationMs: number, stepMs = STEP_MS) => {
  for (let leftMs = durationMs; leftMs > 0; leftMs -= stepMs) {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(leftMs, stepMs)));
  }
};

export const flushPendingWork = () =>
  advanceTime(FLUSH_DURATION_MS, FLUSH_DURATION_MS / 2);

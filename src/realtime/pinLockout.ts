import { MINUTE_MS } from '../domain/time';
import type { SessionContext } from './context';

const MAX_WRONG_PIN_COUNT = 20;
const COUNTING_WINDOW_MS = 10 * MINUTE_MS;
const LOCKOUT_MS = 10 * MINUTE_MS;

export type PinLockout = ReturnType<typeof createPinLockout>;

/** Bounds the guesses of a client that skips the wait between wrong PINs. */
export const createPinLockout = ({
  runtime,
  store,
  createTimer,
}: SessionContext) => {
  const timer = createTimer();
  let wrongPinTimes: number[] = [];
  let isLockedOut = false;

  const setLockedOut = (shouldLockOut: boolean) => {
    if (shouldLockOut === isLockedOut) return;
    isLockedOut = shouldLockOut;
    wrongPinTimes = [];
    if (isLockedOut) timer.start(() => setLockedOut(false), LOCKOUT_MS);
    else timer.cancel();
    store.handleEvent({ type: 'pinLockoutChanged', isLockedOut });
  };

  return {
    isLockedOut: () => isLockedOut,
    recordWrongPin: () => {
      const now = runtime.getMonotonicTime();
      wrongPinTimes = [...wrongPinTimes, now].filter(
        time => now - time < COUNTING_WINDOW_MS,
      );
      if (wrongPinTimes.length >= MAX_WRONG_PIN_COUNT) setLockedOut(true);
    },
    lift: () => setLockedOut(false),
  };
};

import { MINUTE_MS, SECOND_MS } from '../time';

const MAX_FAILURE_COUNT = 5;
const WAIT_MS = MINUTE_MS;

type PinAttempts = { failureCount: number; blockedUntil: number };

export const NO_PIN_ATTEMPTS: PinAttempts = {
  failureCount: 0,
  blockedUntil: 0,
};

export const addPinFailure = (
  attempts: PinAttempts,
  now: number,
): PinAttempts =>
  attempts.failureCount + 1 < MAX_FAILURE_COUNT
    ? { ...attempts, failureCount: attempts.failureCount + 1 }
    : { failureCount: 0, blockedUntil: now + WAIT_MS };

/** The seconds until the next attempt is allowed, or 0. */
export const getPinWaitSeconds = (attempts: PinAttempts, now: number) => {
  const waitMs = attempts.blockedUntil - now;
  // A longer wait means that the device's clock was set back.
  return waitMs > 0 && waitMs <= WAIT_MS ? Math.ceil(waitMs / SECOND_MS) : 0;
};

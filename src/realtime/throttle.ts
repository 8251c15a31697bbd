import type { Runtime } from './runtime';
import type { Timer } from './timers';

export type Rate = { intervalMs: number; burstCount: number };

/**
 * Each kind of frame that a client sends unasked. Together they stay under the
 * relay's limit of 50 frames a second, in bursts of 400.
 */
export const FRAME_RATES = {
  state: { intervalMs: 40, burstCount: 200 },
  presence: { intervalMs: 100, burstCount: 80 },
  ping: { intervalMs: 200, burstCount: 60 },
  repair: { intervalMs: 1000, burstCount: 1 },
};

/** For each requester, so that one peer cannot fill this device's uplink. */
export const SNAPSHOT_REPLY_RATE = { intervalMs: 1000, burstCount: 5 };

/** Calls over `rate` are coalesced into one delayed call of `action`. */
export const createThrottle = (
  runtime: Pick<Runtime, 'getMonotonicTime'>,
  timer: Timer,
  { intervalMs, burstCount }: Rate,
  action: () => void,
) => {
  let refilledAt = -Infinity;

  const requestAction = () => {
    const now = runtime.getMonotonicTime();
    const delayMs = refilledAt - (burstCount - 1) * intervalMs - now;
    if (delayMs > 0) return timer.start(requestAction, Math.ceil(delayMs));
    timer.cancel();
    refilledAt = Math.max(refilledAt, now) + intervalMs;
    action();
  };
  return requestAction;
};

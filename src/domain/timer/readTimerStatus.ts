import type { Timer } from '../session/types';
import type { TimerReading } from './readTimer';
import {
  getMsUntilExpiry,
  getRemainingMs,
  isCountingDown,
  resolveTimer,
} from './timer';

export type TimerStatusReading = Pick<
  TimerReading,
  'status' | 'nextChangeAt'
> & { timer: Timer };

/** Unlike `readTimer`, it changes only at zero and on expiry. */
export const readTimerStatus = (
  storedTimer: Timer,
  now: number | null,
): TimerStatusReading => {
  const timer = now === null ? storedTimer : resolveTimer(storedTimer, now);
  if (now === null || timer.status !== 'running') {
    return { timer, status: timer.status, nextChangeAt: null };
  }
  const expiresAt = now + getMsUntilExpiry(timer, now);
  if (!isCountingDown(timer)) {
    return { timer, status: 'running', nextChangeAt: expiresAt };
  }
  return getRemainingMs(timer, now) > 0
    ? { timer, status: 'running', nextChangeAt: timer.endAt }
    : { timer, status: 'finished', nextChangeAt: expiresAt };
};

import { clamp, modulo } from '../math';
import type { ClockFormat, Timer } from '../session/types';
import { SECOND_MS } from '../time';
import { formatClock, formatDuration, formatRemaining } from './format';
import { getElapsedMs, getRemainingMs, resolveTimer } from './timer';

export type TimerTone = 'normal' | 'warning' | 'overrun';

export type TimerReading = {
  status: Timer['status'] | 'finished';
  text: string;
  tone: TimerTone;
  /** The share of the duration that remains. Null unless it is a countdown. */
  remainingFraction: number | null;
  /** When to read again. Null if the reading cannot change by itself. */
  nextChangeAt: number | null;
};

/** The first instant after `now` that is whole seconds away from `origin`. */
export const getNextSecondBoundary = (now: number, origin: number) =>
  now + SECOND_MS - modulo(now - origin, SECOND_MS);

const getTone = (timer: Timer, remainingMs: number): TimerTone => {
  if (timer.status === 'idle') return 'normal';
  if (remainingMs <= 0) return 'overrun';
  return remainingMs <= timer.warnAtMs ? 'warning' : 'normal';
};

export const readTimer = (
  storedTimer: Timer,
  now: number,
  clockFormat: ClockFormat,
): TimerReading => {
  const timer = resolveTimer(storedTimer, now);
  const reading = {
    status: timer.status,
    tone: 'normal',
    remainingFraction: null,
    nextChangeAt:
      timer.endAt === null ? null : getNextSecondBoundary(now, timer.endAt),
  } as const;

  if (timer.mode === 'clock') {
    const nextChangeAt = getNextSecondBoundary(now, 0);
    return { ...reading, text: formatClock(now, clockFormat), nextChangeAt };
  }
  if (timer.mode === 'countUp') {
    const elapsedMs = Math.max(getElapsedMs(timer, now), 0);
    return { ...reading, text: formatDuration(elapsedMs) };
  }

  const remainingMs = getRemainingMs(timer, now);
  return {
    ...reading,
    status:
      timer.status === 'running' && remainingMs <= 0
        ? 'finished'
        : timer.status,
    text: formatRemaining(remainingMs),
    tone: getTone(timer, remainingMs),
    remainingFraction:
      timer.mode === 'countdown'
        ? clamp(remainingMs / timer.durationMs, 0, 1)
        : null,
  };
};

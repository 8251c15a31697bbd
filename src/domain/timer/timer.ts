import { MAX_DURATION_MS, MIN_DURATION_MS } from '../limits';
import { clamp } from '../math';
import type { Timer, TimerMode } from '../session/types';
import { SECOND_MS } from '../time';

const getUnclampedRemainingMs = (timer: Timer, now: number) =>
  timer.status === 'running' && timer.endAt !== null
    ? timer.endAt - now
    : timer.remainingAtPauseMs;

/** Negative in overtime, unless the timer stops at zero. */
export const getRemainingMs = (timer: Timer, now: number) => {
  const remainingMs = getUnclampedRemainingMs(timer, now);
  const stopsAtZero = timer.stopAtZero && timer.mode !== 'countUp';
  return stopsAtZero ? Math.max(remainingMs, 0) : remainingMs;
};

export const getElapsedMs = (timer: Timer, now: number) =>
  timer.durationMs - getUnclampedRemainingMs(timer, now);

/** A target has no idle state, so it becomes a plain countdown. */
export const resetTimer = (timer: Timer): Timer => ({
  ...timer,
  mode: timer.mode === 'target' ? 'countdown' : timer.mode,
  status: 'idle',
  endAt: null,
  remainingAtPauseMs: timer.durationMs,
});

/** The time until a running timer has counted up past 9:59:59. */
export const getMsUntilExpiry = (timer: Timer, now: number) => {
  const countedUpMs =
    timer.mode === 'countUp'
      ? getElapsedMs(timer, now)
      : -getUnclampedRemainingMs(timer, now);
  return MAX_DURATION_MS + SECOND_MS - countedUpMs;
};

/** A timer that was left running until it expired reads as idle. */
export const resolveTimer = (timer: Timer, now: number): Timer =>
  getMsUntilExpiry(timer, now) <= 0 ? resetTimer(timer) : timer;

export const startTimer = (timer: Timer, now: number): Timer =>
  timer.status === 'running' || timer.mode === 'clock'
    ? timer
    : { ...timer, status: 'running', endAt: now + timer.remainingAtPauseMs };

/** A paused target no longer ends at its time of day: it is a countdown. */
export const pauseTimer = (timer: Timer, now: number): Timer =>
  timer.status === 'running'
    ? {
        ...timer,
        mode: timer.mode === 'target' ? 'countdown' : timer.mode,
        status: 'paused',
        endAt: null,
        remainingAtPauseMs: getRemainingMs(timer, now),
      }
    : timer;

/** A running timer keeps running from the new duration; any other is idle. */
export const setTimerDuration = (
  timer: Timer,
  durationMs: number,
  now: number,
): Timer => {
  const idleTimer = resetTimer({
    ...timer,
    mode: 'countdown',
    durationMs: clamp(durationMs, MIN_DURATION_MS, MAX_DURATION_MS),
  });
  return timer.status === 'running' ? startTimer(idleTimer, now) : idleTimer;
};

export const isCountingDown = (timer: Timer) =>
  timer.mode === 'countdown' || timer.mode === 'target';

/** Changes the duration when idle, and the remaining time otherwise. */
export const adjustTimer = (
  timer: Timer,
  deltaMs: number,
  now: number,
): Timer => {
  if (!isCountingDown(timer)) return timer;
  if (timer.status === 'idle') {
    return setTimerDuration(timer, timer.durationMs + deltaMs, now);
  }
  const remainingMs = clamp(
    getRemainingMs(timer, now) + deltaMs,
    -MAX_DURATION_MS,
    MAX_DURATION_MS,
  );
  return timer.status === 'running'
    ? { ...timer, endAt: now + remainingMs }
    : { ...timer, remainingAtPauseMs: remainingMs };
};

export const setTimerMode = (
  timer: Timer,
  mode: Exclude<TimerMode, 'target'>,
): Timer => resetTimer({ ...timer, mode });

export const setTimerTarget = (timer: Timer, endAt: number): Timer => ({
  ...timer,
  mode: 'target',
  status: 'running',
  endAt,
});

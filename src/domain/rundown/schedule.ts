import { modulo } from '../math';
import type { Sections, Segment, SegmentRun, Timer } from '../session/types';
import { MINUTE_MS } from '../time';
import { getRemainingMs, isCountingDown, resolveTimer } from '../timer/timer';
import { getPosition, sumDurations } from './segments';

export type Schedule = {
  /** Positive when behind. Null before the first Start, or with no plan. */
  delayMs: number | null;
  /** Null if no segment has a duration. The actual end, once it has ended. */
  endAt: number | null;
  /** A segment with no duration is still to finish, so `endAt` is a minimum. */
  isEndOpen: boolean;
  hasEnded: boolean;
};

type ScheduleSections = Pick<Sections, 'rundown' | 'progress' | 'timer'>;

export const getActualMs = (run: SegmentRun, now: number) =>
  Math.max((run.endedAt ?? now) - run.startedAt, 0);

/** Follows the countdown, so that a pause or an added minute moves the end. */
const getSegmentRemainingMs = (
  { durationMs }: Segment,
  run: SegmentRun | undefined,
  timer: Timer,
  now: number,
) => {
  const elapsedMs = run?.endedAt === null ? getActualMs(run, now) : 0;
  const remainingMs = isCountingDown(timer)
    ? getRemainingMs(timer, now)
    : (durationMs ?? 0) - elapsedMs;
  return Math.max(remainingMs, 0);
};

/**
 * Compares the expected end with the planned end, which is the first Start
 * plus the planned durations. A gap therefore puts the show behind, a skipped
 * segment puts it ahead, and a segment with no duration does neither.
 */
export const getSchedule = (state: ScheduleSections, now: number): Schedule => {
  const { segments } = state.rundown;
  const { runs } = state.progress;
  const { current, next, nextIndex } = getPosition(segments, state.progress);
  const reachedSegments = segments.slice(0, nextIndex);
  const upcomingSegments = segments.slice(nextIndex);
  // Until it starts again, a reloaded segment has the run of an earlier pass.
  const getRun = (id: string) =>
    id === current?.id && runs[id]?.endedAt !== null ? undefined : runs[id];
  const reachedRuns = reachedSegments.flatMap(({ id }) => getRun(id) ?? []);

  const hasEnded = !current && !next && reachedRuns.length > 0;
  const isEndOpen =
    current?.durationMs === null ||
    upcomingSegments.some(({ durationMs }) => durationMs === null);
  if (sumDurations(segments) === 0) {
    return { delayMs: null, endAt: null, isEndOpen, hasEnded };
  }

  const timer = resolveTimer(state.timer, now);
  const currentRemainingMs = current
    ? getSegmentRemainingMs(current, runs[current.id], timer, now)
    : 0;
  const endAt = hasEnded
    ? Math.max(...reachedRuns.map(run => run.endedAt ?? run.startedAt))
    : now + currentRemainingMs + sumDurations(upcomingSegments);
  if (reachedRuns.length === 0) {
    return { delayMs: null, endAt, isEndOpen, hasEnded };
  }

  const plannedSegments = segments.slice(
    reachedSegments.findIndex(({ id }) => getRun(id)),
  );
  // A countdown on a segment with no duration is unplanned too.
  const unplannedMs = reachedSegments
    .flatMap(({ id, durationMs }) => (durationMs ? [] : (getRun(id) ?? [])))
    .reduce(
      (sum, run) => sum + getActualMs(run, now),
      current?.durationMs === null ? currentRemainingMs : 0,
    );
  const plannedEndAt =
    Math.min(...reachedRuns.map(run => run.startedAt)) +
    sumDurations(plannedSegments) +
    unplannedMs;
  return { delayMs: endAt - plannedEndAt, endAt, isEndOpen, hasEnded };
};

/** The time until `value`, which advances with the clock, passes a step. */
const getMsUntilNextStep = (value: number, stepMs: number) =>
  modulo(-value, stepMs) + 1;

/** Adds when the schedule, shown to the minute, can next change by itself. */
export const readSchedule = (state: ScheduleSections, now: number) => {
  const schedule = getSchedule(state, now);
  const { endAt, delayMs, hasEnded } = schedule;
  if (endAt === null || hasEnded) return { ...schedule, nextChangeAt: null };

  const laterSchedule = getSchedule(state, now + 1);
  if (laterSchedule.endAt === endAt) {
    // A running countdown holds the end still until it reaches zero.
    const { segments } = state.rundown;
    const { nextIndex } = getPosition(segments, state.progress);
    const nextChangeAt = endAt - sumDurations(segments.slice(nextIndex));
    return { ...schedule, nextChangeAt };
  }
  const waitMs = Math.min(
    getMsUntilNextStep(endAt, MINUTE_MS),
    // A delay is rounded to the nearest minute.
    delayMs === null || laterSchedule.delayMs === delayMs
      ? Infinity
      : getMsUntilNextStep(delayMs, MINUTE_MS / 2),
  );
  return { ...schedule, nextChangeAt: now + waitMs };
};

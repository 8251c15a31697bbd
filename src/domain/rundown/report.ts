import type { Sections, SegmentRun } from '../session/types';
import { SECOND_MS } from '../time';
import { getActualMs } from './schedule';
import { sumDurations } from './segments';

export type ReportRow = {
  id: string;
  title: string;
  plannedMs: number | null;
  /** Null if the segment was never started. */
  run: SegmentRun | null;
  actualMs: number | null;
  /** Positive for an overrun. Null until a planned segment has ended. */
  differenceMs: number | null;
};

export type Report = {
  rows: ReportRow[];
  plannedMs: number;
  actualMs: number;
  differenceMs: number;
  /** The time between the first Start and the end with no segment running. */
  gapMs: number;
};

const roundToSecond = (durationMs: number) =>
  Math.round(durationMs / SECOND_MS) * SECOND_MS;

const sumValues = (values: (number | null)[]) =>
  values.reduce<number>((sum, value) => sum + (value ?? 0), 0);

const measureGaps = (runs: SegmentRun[], now: number) => {
  if (runs.length === 0) return 0;
  const spanMs =
    Math.max(...runs.map(run => run.endedAt ?? now)) -
    Math.min(...runs.map(run => run.startedAt));
  const runningMs = sumValues(runs.map(run => getActualMs(run, now)));
  return roundToSecond(Math.max(spanMs - runningMs, 0));
};

/** Times are whole seconds, so that the rows add up to the totals. */
export const createReport = (
  { rundown, progress }: Pick<Sections, 'rundown' | 'progress'>,
  now: number,
): Report => {
  const rows = rundown.segments.map(({ id, title, durationMs }) => {
    const run = progress.runs[id] ?? null;
    const actualMs = run && roundToSecond(getActualMs(run, now));
    const isComparable =
      actualMs !== null && durationMs !== null && run?.endedAt !== null;
    const differenceMs = isComparable ? actualMs - durationMs : null;
    return { id, title, plannedMs: durationMs, run, actualMs, differenceMs };
  });
  return {
    rows,
    plannedMs: sumDurations(rundown.segments),
    actualMs: sumValues(rows.map(row => row.actualMs)),
    differenceMs: sumValues(rows.map(row => row.differenceMs)),
    gapMs: measureGaps(
      rows.flatMap(row => row.run ?? []),
      now,
    ),
  };
};

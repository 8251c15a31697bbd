import type { Progress } from '../session/types';

export const isCurrentStarted = ({ currentSegmentId, runs }: Progress) =>
  currentSegmentId !== null && runs[currentSegmentId]?.endedAt === null;

/** A segment's actual time runs from its first Start. */
export const recordSegmentStart = (
  progress: Progress,
  now: number,
): Progress => {
  const segmentId = progress.currentSegmentId;
  if (segmentId === null || isCurrentStarted(progress)) return progress;
  const run = { startedAt: now, endedAt: null };
  return { ...progress, runs: { ...progress.runs, [segmentId]: run } };
};

/** Ends the current segment's run, and makes `currentSegmentId` current. */
export const advanceProgress = (
  progress: Progress,
  currentSegmentId: string | null,
  now: number,
): Progress => {
  const runs = { ...progress.runs };
  for (const [id, run] of Object.entries(runs)) {
    if (run.endedAt === null) runs[id] = { ...run, endedAt: now };
  }
  return { ...progress, currentSegmentId, runs };
};

export const clearProgress = (progress: Progress): Progress => ({
  ...progress,
  currentSegmentId: null,
  runs: {},
});

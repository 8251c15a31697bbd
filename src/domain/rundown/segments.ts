import type { Progress, Segment } from '../session/types';
import type { SegmentDraft } from './types';

/** A segment with no duration adds nothing. */
export const sumDurations = (segments: SegmentDraft[]) =>
  segments.reduce((sum, { durationMs }) => sum + (durationMs ?? 0), 0);

export const findSegmentIndex = (segments: Segment[], id: string | null) =>
  segments.findIndex(segment => segment.id === id);

export const toDraft = ({
  title,
  durationMs,
  firstPage,
  pageTotal,
}: SegmentDraft): SegmentDraft => ({ title, durationMs, firstPage, pageTotal });

const findLastStartedIndex = (segments: Segment[], { runs }: Progress) => {
  const startTimes = segments.map(({ id }) => runs[id]?.startedAt ?? -Infinity);
  const latestStart = Math.max(...startTimes);
  return latestStart === -Infinity ? -1 : startTimes.lastIndexOf(latestStart);
};

/**
 * With no current segment (the show has ended, or that segment was deleted),
 * the next one follows the segment that was started last.
 */
export const getPosition = (segments: Segment[], progress: Progress) => {
  const currentIndex = findSegmentIndex(segments, progress.currentSegmentId);
  const nextIndex =
    (currentIndex >= 0
      ? currentIndex
      : findLastStartedIndex(segments, progress)) + 1;
  return {
    currentIndex,
    nextIndex,
    current: segments[currentIndex] ?? null,
    next: segments[nextIndex] ?? null,
  };
};

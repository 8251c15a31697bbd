import {
  advanceProgress,
  clearProgress,
  isCurrentStarted,
  recordSegmentStart,
} from '../rundown/progress';
import { clearNote } from '../session/notes';
import type { Page, Segment, SessionChange, Timer } from '../session/types';
import { resetTimer } from '../timer/timer';
import { appendStart, startTimer } from './timerChanges';

type SegmentLoad = {
  segmentId: string;
  /** The current segment when the operator opened the confirmation. */
  fromSegmentId: string | null;
  shouldStart: boolean;
};

const getSegmentTimer = (timer: Timer, { durationMs }: Segment) =>
  resetTimer(
    durationMs === null
      ? { ...timer, mode: 'countUp' }
      : { ...timer, mode: 'countdown', durationMs },
  );

/** A segment with no pages keeps the page, for a deck that several share. */
const getSegmentPage = (page: Page, { firstPage, pageTotal }: Segment) =>
  firstPage === null && pageTotal === null
    ? page
    : { ...page, current: firstPage ?? 1, total: pageTotal };

/**
 * If another operator has moved on since `fromSegmentId`, the show is not moved
 * again: at most, the segment that they loaded is started.
 */
export const loadSegment =
  ({ segmentId, fromSegmentId, shouldStart }: SegmentLoad): SessionChange =>
  (state, now) => {
    const segment = state.rundown.segments.find(({ id }) => id === segmentId);
    if (!segment) return {};

    const { currentSegmentId } = state.progress;
    if (currentSegmentId !== fromSegmentId) {
      const isWaiting =
        currentSegmentId === segmentId && !isCurrentStarted(state.progress);
      return shouldStart && isWaiting ? startTimer()(state, now) : {};
    }

    const loaded = {
      timer: getSegmentTimer(state.timer, segment),
      page: getSegmentPage(state.page, segment),
      notes: clearNote(state.notes),
      progress: advanceProgress(state.progress, segmentId, now),
    };
    return shouldStart ? appendStart(() => loaded)(state, now) : loaded;
  };

/**
 * Does nothing unless `fromSegmentId` is still the current segment. If it was
 * never started, it gets an empty run, or else it would be the next one again.
 */
export const endShow =
  (fromSegmentId: string): SessionChange =>
  ({ timer, notes, progress }, now) =>
    progress.currentSegmentId === fromSegmentId
      ? {
          timer: resetTimer(timer),
          notes: clearNote(notes),
          progress: advanceProgress(
            recordSegmentStart(progress, now),
            null,
            now,
          ),
        }
      : {};

/** For the show after a rehearsal: clears the actual times. */
export const restartShow = (): SessionChange => state => ({
  timer: resetTimer(state.timer),
  progress: clearProgress(state.progress),
});

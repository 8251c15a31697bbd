import { clearNote } from '../session/notes';
import type {
  Page,
  Progress,
  Segment,
  SessionChange,
  SessionState,
  Timer,
} from '../session/types';
import { resetTimer } from '../timer/timer';
import { startTimer } from './timerChanges';

type SegmentLoad = {
  segmentId: string;
  /** The current segment when the operator opened the confirmation. */
  fromSegmentId: string | null;
  shouldStart: boolean;
};

/** Ends the current segment's run, and makes `currentSegmentId` current. */
const advanceProgress = (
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

const isCurrentStarted = ({ progress }: SessionState) =>
  progress.runs[progress.currentSegmentId ?? '']?.endedAt === null;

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
        currentSegmentId === segmentId && !isCurrentStarted(state);
      return shouldStart && isWaiting ? startTimer()(state, now) : {};
    }

    const loaded = {
      timer: getSegmentTimer(state.timer, segment),
      page: getSegmentPage(state.page, segment),
      notes: clearNote(state.notes),
      progress: advanceProgress(state.progress, segmentId, now),
    };
    return shouldStart
      ? { ...loaded, ...startTimer()({ ...state, ...loaded }, now) }
      : loaded;
  };

/** Does nothing unless `fromSegmentId` is still the current segment. */
export const endShow =
  (fromSegmentId: string): SessionChange =>
  ({ timer, notes, progress }, now) =>
    progress.currentSegmentId === fromSegmentId
      ? {
          timer: resetTimer(timer),
          notes: clearNote(notes),
          progress: advanceProgress(progress, null, now),
        }
      : {};

/** For the show after a rehearsal: clears the actual times. */
export const restartShow = (): SessionChange => state => ({
  timer: resetTimer(state.timer),
  progress: { ...state.progress, currentSegmentId: null, runs: {} },
});

import { MAX_SEGMENT_COUNT } from '../limits';
import { clamp } from '../math';
import { findSegmentIndex, toDraft } from '../rundown/segments';
import type { SegmentDraft } from '../rundown/types';
import type {
  Segment,
  SegmentRun,
  SessionChange,
  SessionState,
} from '../session/types';

/** What `restoreSegment` needs to undo a deletion. */
type DeletedSegment = {
  segment: Segment;
  index: number;
  run: SegmentRun | undefined;
  wasCurrent: boolean;
};

/**
 * An id is the session time in base 36. At 8 characters, a full rundown fits
 * one payload, and a new segment never takes a deleted segment's id.
 */
const assignIds = (
  drafts: SegmentDraft[],
  { rundown }: SessionState,
  now: number,
): Segment[] => {
  const usedIds = new Set(rundown.segments.map(({ id }) => id));
  let counter = now;
  return drafts.map(draft => {
    while (usedIds.has(counter.toString(36))) counter += 1;
    const id = counter.toString(36);
    usedIds.add(id);
    return { id, ...toDraft(draft) };
  });
};

const insertAt = (segments: Segment[], index: number, added: Segment[]) => [
  ...segments.slice(0, index),
  ...added,
  ...segments.slice(index),
];

/** Drops the progress of segments that are gone. Past the limit, does nothing. */
const setSegments = (
  { rundown, progress }: SessionState,
  segments: Segment[],
): ReturnType<SessionChange> => {
  if (segments.length > MAX_SEGMENT_COUNT) return {};
  const runs: Record<string, SegmentRun> = {};
  for (const { id } of segments) {
    const run = progress.runs[id];
    if (run) runs[id] = run;
  }
  const hasCurrent = findSegmentIndex(segments, progress.currentSegmentId) >= 0;
  const isProgressIntact =
    Object.keys(runs).length === Object.keys(progress.runs).length &&
    (hasCurrent || progress.currentSegmentId === null);
  // An edit leaves `progress` out, so that it merges with a concurrent Next.
  if (isProgressIntact) return { rundown: { ...rundown, segments } };
  const currentSegmentId = hasCurrent ? progress.currentSegmentId : null;
  return {
    rundown: { ...rundown, segments },
    progress: { ...progress, currentSegmentId, runs },
  };
};

export const appendSegments =
  (drafts: SegmentDraft[]): SessionChange =>
  (state, now) =>
    setSegments(state, [
      ...state.rundown.segments,
      ...assignIds(drafts, state, now),
    ]);

/** Also clears the actual times. The timer is left as it is. */
export const replaceSegments =
  (drafts: SegmentDraft[]): SessionChange =>
  (state, now) =>
    setSegments(state, assignIds(drafts, state, now));

/** The timer takes a new duration only when the segment is loaded. */
export const editSegment =
  (id: string, draft: SegmentDraft): SessionChange =>
  state =>
    setSegments(
      state,
      state.rundown.segments.map(segment =>
        segment.id === id ? { ...segment, ...toDraft(draft) } : segment,
      ),
    );

export const duplicateSegment =
  (id: string): SessionChange =>
  (state, now) => {
    const { segments } = state.rundown;
    const index = findSegmentIndex(segments, id);
    const segment = segments[index];
    if (!segment) return {};
    const copies = assignIds([segment], state, now);
    return setSegments(state, insertAt(segments, index + 1, copies));
  };

export const moveSegment =
  (id: string, toIndex: number): SessionChange =>
  state => {
    const { segments } = state.rundown;
    const moved = segments.filter(segment => segment.id === id);
    const others = segments.filter(segment => segment.id !== id);
    const index = clamp(toIndex, 0, others.length);
    return setSegments(state, insertAt(others, index, moved));
  };

export const deleteSegment =
  (id: string): SessionChange =>
  state =>
    setSegments(
      state,
      state.rundown.segments.filter(segment => segment.id !== id),
    );

/** Call it before `deleteSegment`. Null if the segment is already gone. */
export const captureSegment = (
  { rundown, progress }: Pick<SessionState, 'rundown' | 'progress'>,
  id: string,
): DeletedSegment | null => {
  const index = findSegmentIndex(rundown.segments, id);
  const segment = rundown.segments[index];
  if (!segment) return null;
  const wasCurrent = progress.currentSegmentId === id;
  return { segment, index, run: progress.runs[id], wasCurrent };
};

/** The segment is current again only if no other has been loaded since. */
export const restoreSegment =
  ({ segment, index, run, wasCurrent }: DeletedSegment): SessionChange =>
  ({ rundown, progress }, now) => {
    const { segments } = rundown;
    const isPresent = findSegmentIndex(segments, segment.id) >= 0;
    if (isPresent || segments.length >= MAX_SEGMENT_COUNT) return {};

    const isCurrent = wasCurrent && progress.currentSegmentId === null;
    const runs = { ...progress.runs };
    if (run) {
      runs[segment.id] = isCurrent
        ? run
        : { ...run, endedAt: run.endedAt ?? now };
    }
    return {
      rundown: { ...rundown, segments: insertAt(segments, index, [segment]) },
      progress: {
        ...progress,
        currentSegmentId: isCurrent ? segment.id : progress.currentSegmentId,
        runs,
      },
    };
  };

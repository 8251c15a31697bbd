import { loadSegment } from '../../src/domain/changes/progressChanges';
import { appendSegments } from '../../src/domain/changes/rundownChanges';
import { parseRundown } from '../../src/domain/rundown/parseRundown';
import type {
  SessionChange,
  SessionState,
} from '../../src/domain/session/types';
import { applySections, buildState, NOW } from './sessionState';

export const THREE_SEGMENTS = 'Welcome - 5 min\nTalk - 20 min\nClose - 5 min';

export const atMinute = (minute: number) => NOW + minute * 60_000;

export const appendText = (text: string) =>
  appendSegments(parseRundown(text).segments);

export const buildRundownState = (text = THREE_SEGMENTS) =>
  applySections(buildState(), appendText(text));

export const listTitles = (state: SessionState) =>
  state.rundown.segments.map(({ title }) => title);

export const getSegmentId = (state: SessionState, title: string) =>
  state.rundown.segments.find(segment => segment.title === title)!.id;

export const loadByTitle =
  (title: string, shouldStart = true): SessionChange =>
  (state, now) =>
    loadSegment({
      segmentId: getSegmentId(state, title),
      fromSegmentId: state.progress.currentSegmentId,
      shouldStart,
    })(state, now);

/** Applies each change at its minute after `NOW`. */
export const playChanges = (
  state: SessionState,
  ...steps: [minute: number, change: SessionChange][]
) =>
  steps.reduce(
    (previous, [minute, change]) =>
      applySections(previous, change, atMinute(minute)),
    state,
  );

import type { Segment } from '../session/types';

/** A segment that is not in a session yet, so it has no id. */
export type SegmentDraft = Omit<Segment, 'id'>;

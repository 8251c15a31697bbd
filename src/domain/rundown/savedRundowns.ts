import { parseLabel } from '../input/text';
import { MAX_SESSION_NAME_LENGTH } from '../limits';
import type { SegmentDraft } from './types';

export type SavedRundown = {
  id: string;
  name: string;
  segments: SegmentDraft[];
};

/** 25 of the largest rundowns fit one 2 MB stored document. */
export const MAX_SAVED_RUNDOWN_COUNT = 25;

/** The session's name is the default name, so it must fit. */
export const MAX_RUNDOWN_NAME_LENGTH = MAX_SESSION_NAME_LENGTH;

export const parseRundownName = (text: string) =>
  parseLabel(text, MAX_RUNDOWN_NAME_LENGTH, 'Give the rundown a name.');

export const findRundownByName = (rundowns: SavedRundown[], name: string) =>
  rundowns.find(rundown => rundown.name.toLowerCase() === name.toLowerCase());

import { SECOND_MS } from '../time';
import type { Notes } from './types';

export const isNoteVisible = (notes: Notes, now: number) =>
  notes.visible && (notes.hideAt === null || now < notes.hideAt);

/** The seconds until the note hides itself, or null if it will not. */
export const getAutoHideCountdown = (notes: Notes, now: number) =>
  notes.hideAt !== null && isNoteVisible(notes, now)
    ? Math.ceil((notes.hideAt - now) / SECOND_MS)
    : null;

export const clearNote = (notes: Notes): Notes => ({
  ...notes,
  visible: false,
  hideAt: null,
  flashAt: null,
});

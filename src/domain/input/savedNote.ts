import { fail, type Result } from '../result';
import { parseNote } from './text';

const MAX_SAVED_NOTE_COUNT = 12;

export const parseNewSavedNote = (
  text: string,
  savedNotes: string[],
): Result<string> => {
  const note = parseNote(text);
  if (!note.ok) return note;
  if (savedNotes.includes(note.value)) {
    return fail('That note is already saved.');
  }
  return savedNotes.length >= MAX_SAVED_NOTE_COUNT
    ? fail(`You can save ${MAX_SAVED_NOTE_COUNT} notes. Delete one first.`)
    : note;
};

import { isNoteVisible } from '../domain/session/notes';
import { useSessionState } from './useSessionState';
import { useTimedReading } from './useTimedReading';

/** The text of the note that is shown, if any. Follows auto-hide. */
export const useShownNote = () => {
  const notes = useSessionState(state => state.notes);
  return useTimedReading(now =>
    now !== null && isNoteVisible(notes, now)
      ? { text: notes.text, nextChangeAt: notes.hideAt }
      : null,
  )?.text;
};

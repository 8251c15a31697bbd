import { clearNote, isNoteVisible } from '../session/notes';
import type { AutoHideSeconds, SessionChange } from '../session/types';
import { SECOND_MS } from '../time';

const getHideAt = (autoHideSec: AutoHideSeconds, now: number) =>
  autoHideSec === 0 ? null : now + autoHideSec * SECOND_MS;

/** Showing a note takes the logo down. */
export const showNote =
  (text: string): SessionChange =>
  ({ notes, logo }, now) => ({
    notes: {
      ...notes,
      text,
      visible: true,
      hideAt: getHideAt(notes.autoHideSec, now),
      shownAt: now,
      flashAt: null,
    },
    logo: { ...logo, visible: false },
  });

export const hideNote = (): SessionChange => state => ({
  notes: clearNote(state.notes),
});

/** Flashes the visible note, or the whole stage if there is none. */
export const flashStage = (): SessionChange => (state, now) => ({
  notes: { ...state.notes, flashAt: now },
});

/** A visible note restarts its countdown with the new time. */
export const setAutoHide =
  (autoHideSec: AutoHideSeconds): SessionChange =>
  ({ notes }, now) => ({
    notes: isNoteVisible(notes, now)
      ? { ...notes, autoHideSec, hideAt: getHideAt(autoHideSec, now) }
      : { ...notes, autoHideSec },
  });

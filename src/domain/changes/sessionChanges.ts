import { clearProgress } from '../rundown/progress';
import { clearNote } from '../session/notes';
import type { SessionChange, SessionState } from '../session/types';
import { HOUR_MS } from '../time';
import { resetTimer } from '../timer/timer';

const STALE_SESSION_MS = 12 * HOUR_MS;

export const setJoinLocked =
  (joinLocked: boolean): SessionChange =>
  state => ({ session: { ...state.session, joinLocked } });

/** Never shortens the time that another controller has granted. */
export const extendPro =
  (proExpiresAt: number): SessionChange =>
  ({ session }) =>
    proExpiresAt > (session.proExpiresAt ?? 0)
      ? { session: { ...session, proExpiresAt } }
      : {};

/** Clears the last show, and keeps the style, the rundown and the set-up. */
export const startFresh = (): SessionChange => state => ({
  timer: resetTimer(state.timer),
  page: { ...state.page, current: 1 },
  notes: { ...clearNote(state.notes), text: '' },
  display: { ...state.display, blank: false },
  progress: clearProgress(state.progress),
});

/** Whether the last show's state has been unchanged for 12 hours. */
export const shouldOfferFreshStart = (state: SessionState, now: number) => {
  const { timer, page, notes, display, progress, sectionVersions } = state;
  const hasShowState =
    timer.status !== 'idle' ||
    page.current !== 1 ||
    notes.text !== '' ||
    display.blank ||
    progress.currentSegmentId !== null ||
    Object.keys(progress.runs).length > 0;
  // A Pro controller renews the `session` section on each rejoin.
  const isStale = Object.entries(sectionVersions).every(
    ([name, { changedAt }]) =>
      name === 'session' || now - changedAt >= STALE_SESSION_MS,
  );
  return hasShowState && isStale;
};

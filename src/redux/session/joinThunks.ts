import { readStoredSession } from '../persistence/storedSessions';
import type { RecentSession } from '../slices/recentSessionsSlice';
import { EMPTY_RESUME_DATA, type Membership } from '../slices/sessionSlice';
import type { AppThunk } from '../thunk';
import { leaveSession, openSession } from './connection';
import { selectJoinStatus } from './selectors';

const hasSameCredentials = (
  recent: RecentSession,
  { code, pin, displayKey }: Membership,
) =>
  recent.code === code &&
  (pin === null ? recent.displayKey === displayKey : recent.pin === pin);

/**
 * Starts connecting; `session.status` tells the outcome. Resolves to true if the
 * device was in the session with the same secret, and resumed what it stored.
 */
export const joinSession =
  (membership: Membership): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { services }) => {
    const isRecent = getState().recentSessions.some(recent =>
      hasSameCredentials(recent, membership),
    );
    const stored = isRecent
      ? await readStoredSession(services.storage, membership)
      : undefined;
    dispatch(
      openSession({
        membership,
        state: stored?.state ?? null,
        resumeData: stored?.resumeData ?? EMPTY_RESUME_DATA,
      }),
    );
    return stored !== undefined;
  };

/** Replaces a stopped client, from the state in memory: storage can be behind. */
export const reopenSession = (): AppThunk => (dispatch, getState) => {
  const { membership, state, resumeData } = getState().session;
  if (membership) dispatch(openSession({ membership, state, resumeData }));
};

/** Abandons a join that has not succeeded. A live session is left alone. */
export const cancelJoin = (): AppThunk => (dispatch, getState) => {
  if (selectJoinStatus(getState()) !== null) dispatch(leaveSession());
};

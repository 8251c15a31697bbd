import {
  createSessionState,
  rekeySessionState,
} from '../../domain/session/createState';
import { generateDisplayKey, generatePin } from '../../domain/session/identity';
import type { SessionState } from '../../domain/session/types';
import { getDeviceClockFormat } from '../../domain/timer/deviceClockFormat';
import { readStoredSession } from '../persistence/storedSessions';
import { removeRecentSession } from '../slices/recentSessionsSlice';
import { EMPTY_RESUME_DATA, type Membership } from '../slices/sessionSlice';
import type { AppThunk } from '../thunk';
import { leaveSession, openSession } from './connection';
import { selectJoinStatus } from './selectors';

type SessionIdentity = Parameters<typeof rekeySessionState>[1];

/** Rejects with an ApiError, and leaves the live session as it is. */
const hostSession =
  (
    deviceName: string,
    buildState: (identity: SessionIdentity) => SessionState,
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState, { api, services }) => {
    const { getRandomBytes } = services.runtime;
    const { code, sessionToken } = await api.createSession();
    const displayKey = generateDisplayKey(getRandomBytes);
    const pin = generatePin(getRandomBytes);
    const { clockOffsetMs } = getState().session.resumeData;
    const session = {
      membership: {
        code,
        pin,
        displayKey: null,
        role: 'controller',
        deviceName,
      },
      state: buildState({ code, displayKey, ownerId: api.deviceId }),
      resumeData: { ...EMPTY_RESUME_DATA, sessionToken, clockOffsetMs },
    } as const;
    dispatch(openSession(session, true));
  };

export const createSession =
  (name: string, deviceName: string): AppThunk<Promise<void>> =>
  (dispatch, _getState, { services }) => {
    const now = services.runtime.getWallTime();
    const clockFormat = getDeviceClockFormat(now);
    return dispatch(
      hostSession(deviceName, identity =>
        createSessionState({ ...identity, name, clockFormat, now }),
      ),
    );
  };

/** Moves the live session to a new code and PIN, with this device as owner. */
export const replaceSessionCode =
  (): AppThunk<Promise<void>> => async (dispatch, getState) => {
    const { membership, state } = getState().session;
    if (membership === null || state === null) return;
    await dispatch(
      hostSession(membership.deviceName, identity =>
        // The state can change while the server chooses the code.
        rekeySessionState(getState().session.state ?? state, identity),
      ),
    );
    dispatch(removeRecentSession(membership.code));
  };

/**
 * Starts connecting; `session.status` tells the outcome. Resolves to true if the
 * device was in the session with the same secret, and resumed what it stored.
 */
export const joinSession =
  (membership: Membership): AppThunk<Promise<boolean>> =>
  async (dispatch, getState, { services }) => {
    const { code, pin, displayKey } = membership;
    const isKnown = getState().recentSessions.some(
      recent =>
        recent.code === code &&
        recent.pin === pin &&
        recent.displayKey === displayKey,
    );
    const stored = isKnown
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

/** Abandons a join that has not succeeded. A live session is left alone. */
export const cancelJoin = (): AppThunk => (dispatch, getState) => {
  if (selectJoinStatus(getState()) !== null) dispatch(leaveSession());
};

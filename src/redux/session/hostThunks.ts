import type { CreatedSession } from '../../api/client';
import { setJoinLocked } from '../../domain/changes/sessionChanges';
import {
  createSessionState,
  rekeySessionState,
  type SessionIdentity,
} from '../../domain/session/createState';
import { generateDisplayKey, generatePin } from '../../domain/session/identity';
import type { SessionState } from '../../domain/session/types';
import { getDeviceClockFormat } from '../../domain/timer/deviceClockFormat';
import { removeRecentSession } from '../slices/recentSessionsSlice';
import { EMPTY_RESUME_DATA } from '../slices/sessionSlice';
import type { AppThunk } from '../thunk';
import { changeSession, disconnectDevice } from './clientThunks';
import { openSession } from './connection';

const openSessionAsOwner =
  (
    { code, sessionToken }: CreatedSession,
    deviceName: string,
    buildState: (identity: SessionIdentity) => SessionState,
  ): AppThunk =>
  (dispatch, getState, { api, services }) => {
    const { getRandomBytes } = services.runtime;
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
    dispatch(openSession(session, { isNewSession: true }));
  };

/** Rejects with an ApiError, also when `signal` aborts the request. */
export const createSession =
  (
    name: string,
    deviceName: string,
    signal: AbortSignal,
  ): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { api, services }) => {
    const createdSession = await api.createSession(signal);
    const now = services.runtime.getWallTime();
    const clockFormat = getDeviceClockFormat(now);
    dispatch(
      openSessionAsOwner(createdSession, deviceName, identity =>
        createSessionState({ ...identity, name, clockFormat, now }),
      ),
    );
  };

/**
 * A display that stayed connected would show stale content with no warning.
 * The owner cannot be disconnected, so the lock stops it from admitting devices.
 */
const revokeSessionAccess = (): AppThunk => (dispatch, getState) => {
  const { state, peers } = getState().session;
  dispatch(changeSession(setJoinLocked(true)));
  for (const { deviceId } of peers) {
    if (deviceId !== state?.session.ownerId) {
      dispatch(disconnectDevice(deviceId));
    }
  }
};

/**
 * Moves the live session to a new code and PIN, with this device as owner.
 * If it rejects, as `createSession` does, the live session is unchanged.
 */
export const replaceSessionCode =
  (signal: AbortSignal): AppThunk<Promise<void>> =>
  async (dispatch, getState, { api }) => {
    const createdSession = await api.createSession(signal);
    const { membership, state } = getState().session;
    if (membership === null || state === null) return;
    dispatch(revokeSessionAccess());
    dispatch(
      openSessionAsOwner(createdSession, membership.deviceName, identity =>
        rekeySessionState(state, identity),
      ),
    );
    dispatch(removeRecentSession(membership.code));
  };

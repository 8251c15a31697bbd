import type { ConnectionStatus, SessionStore } from '../../realtime/types';
import { logDiagnostic } from '../slices/diagnosticsSlice';
import { clearPinFailures, recordPinFailure } from '../slices/pinAttemptsSlice';
import { addRecentSession } from '../slices/recentSessionsSlice';
import { sessionSlice } from '../slices/sessionSlice';
import type { AppThunk } from '../thunk';

const { actions } = sessionSlice;

/** Lists the live session under Recent, once it has a state to reopen. */
export const recordSessionUse =
  (): AppThunk =>
  (dispatch, getState, { services }) => {
    const { membership, state } = getState().session;
    if (membership === null || state === null) return;
    const lastUsed = services.runtime.getWallTime();
    dispatch(
      addRecentSession({ ...membership, name: state.session.name, lastUsed }),
    );
  };

const describeStatus = (status: ConnectionStatus) =>
  status.phase === 'denied' ? `denied: ${status.reason}` : status.phase;

/** Lets a session client keep its state in Redux. */
export const createStoreAdapter =
  (): AppThunk<SessionStore> =>
  (dispatch, getState, { services }) => {
    const logEvent = (text: string) =>
      dispatch(
        logDiagnostic({ loggedAt: services.runtime.getWallTime(), text }),
      );
    return {
      getState: () => getState().session.state,
      setState: state => {
        const isFirstState = getState().session.state === null;
        dispatch(actions.stateChanged(state));
        if (isFirstState) {
          dispatch(recordSessionUse());
          dispatch(clearPinFailures());
        }
      },
      setStatus: status => {
        dispatch(actions.statusChanged(status));
        logEvent(`status ${describeStatus(status)}`);
        if (status.phase === 'denied' && status.reason === 'pin') {
          dispatch(recordPinFailure({ now: services.runtime.getWallTime() }));
        }
      },
      setPeers: peers => dispatch(actions.peersChanged(peers)),
      setResumeData: data => dispatch(actions.resumeDataChanged(data)),
      handleEvent: event =>
        event.type === 'socketClosed'
          ? logEvent(`socket closed: ${event.code ?? 'no response'}`)
          : dispatch(actions.eventReceived(event)),
    };
  };

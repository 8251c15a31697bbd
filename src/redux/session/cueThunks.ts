import type { Cue, CueObservation } from '../../domain/cues/cues';
import { isMergedState } from '../../domain/session/merge';
import type { AppThunk } from '../thunk';
import { getSessionTime } from './clientThunks';
import { selectIsOnline } from './selectors';

/** Null unless a session is live and its clock offset is known. */
export const observeSession =
  (): AppThunk<CueObservation | null> => (dispatch, getState) => {
    const { state } = getState().session;
    const now = dispatch(getSessionTime());
    return state === null || now === null
      ? null
      : { state, now, isOnline: selectIsOnline(getState()) };
  };

/** Plays what Settings allow. An operator gets no cue for their own note. */
export const playCue =
  (cue: Cue): AppThunk =>
  (_dispatch, getState, { api, services: { feedback } }) => {
    const { settings, session } = getState();
    const { state } = session;
    const isOwnChange =
      state?.updatedBy === api.deviceId && !isMergedState(state);
    if (cue === 'note' && isOwnChange) return;
    if (settings.vibrationCues) feedback.vibrateCue(cue);
    if (settings.chimeCues) feedback.playChime();
  };

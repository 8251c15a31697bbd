import { useCallback } from 'react';
import { showToast } from '../components/Common';
import type { SessionChange } from '../domain/session/types';
import { changeSession } from '../redux/session/clientThunks';
import { useHaptics } from './useHaptics';
import { useAppDispatch } from './useRedux';

const REFUSAL_MESSAGES = {
  offline: 'Not sent: this device is offline.',
  tooLarge: 'Not sent: the session is too large. Shorten the rundown first.',
};

/**
 * Returns a function that applies a change and tells whether it was accepted.
 * A refused change is reported to the operator and never replayed.
 */
export const useChangeSession = () => {
  const dispatch = useAppDispatch();
  const playHaptic = useHaptics();
  return useCallback(
    (change: SessionChange) => {
      const outcome = dispatch(changeSession(change));
      if (outcome === 'applied' || outcome === 'unchanged') return true;
      playHaptic('error');
      showToast({ tone: 'error', message: REFUSAL_MESSAGES[outcome] });
      return false;
    },
    [dispatch, playHaptic],
  );
};

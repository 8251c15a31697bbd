import { useCallback } from 'react';
import { getSessionTime } from '../redux/session/clientThunks';
import { useAppDispatch } from './useRedux';

/** Returns a function that reads the session time: null until it is known. */
export const useSessionClock = () => {
  const dispatch = useAppDispatch();
  return useCallback(() => dispatch(getSessionTime()), [dispatch]);
};

import { hasPro } from '../domain/session/admission';
import { useSessionClock } from './useSessionClock';
import { useSessionState } from './useSessionState';
import { useWallTime } from './useWallTime';

/** Whether the live session has Pro, from any of its controllers. */
export const useSessionHasPro = () => {
  const session = useSessionState(state => state.session);
  const getSessionTime = useSessionClock();
  const wallTime = useWallTime(null);
  return hasPro(session, getSessionTime() ?? wallTime);
};

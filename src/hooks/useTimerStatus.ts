import { readTimerStatus } from '../domain/timer/readTimerStatus';
import { useSessionState } from './useSessionState';
import { useTimedReading } from './useTimedReading';

/** Renders its caller when the timer or its status changes, not each second. */
export const useTimerStatus = () => {
  const timer = useSessionState(state => state.timer);
  return useTimedReading(now => readTimerStatus(timer, now));
};

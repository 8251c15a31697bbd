import { readTimer } from '../domain/timer/readTimer';
import { useSessionState } from './useSessionState';
import { useTimedReading } from './useTimedReading';

/** Renders its caller each second. Null until the clock offset is known. */
export const useTimerReading = () => {
  const timer = useSessionState(state => state.timer);
  const clockFormat = useSessionState(state => state.stageOptions);
  return useTimedReading(now =>
    now === null ? null : readTimer(timer, now, clockFormat),
  );
};

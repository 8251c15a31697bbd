import { getPosition } from '../../domain/rundown/segments';
import { getNextSecondBoundary } from '../../domain/timer/readTimer';
import { useSessionState } from '../../hooks/useSessionState';
import { useTimedReading } from '../../hooks/useTimedReading';

/** Renders its caller only when the rundown or the progress changes. */
export const useRundown = () => {
  const rundown = useSessionState(state => state.rundown);
  const progress = useSessionState(state => state.progress);
  const { segments } = rundown;
  return { rundown, progress, segments, ...getPosition(segments, progress) };
};

/** Renders its caller each second. Null until the clock offset is known. */
export const useSessionSecond = () =>
  useTimedReading(now =>
    now === null ? null : { now, nextChangeAt: getNextSecondBoundary(now, 0) },
  )?.now ?? null;

import { useEffect, useReducer } from 'react';
import { useAppSelector } from './useRedux';
import { useServices } from './useServices';
import { useSessionClock } from './useSessionClock';

type TimedReading = { nextChangeAt: number | null };

/**
 * Calls `read` with the session time on each render, and renders again at the
 * reading's `nextChangeAt`. `now` is null until the clock offset is known.
 */
export const useTimedReading = <Reading extends TimedReading | null>(
  read: (now: number | null) => Reading,
): Reading => {
  const getSessionTime = useSessionClock();
  const { lifecycle } = useServices();
  const [, rerender] = useReducer((count: number) => count + 1, 0);
  // Subscribes to clock corrections, which move every boundary.
  useAppSelector(root => root.session.resumeData.clockOffsetMs);

  const reading = read(getSessionTime());

  // No dependency list: a timeout that fires early must be scheduled again.
  useEffect(() => {
    const now = getSessionTime();
    if (reading?.nextChangeAt == null || now === null) return;
    const timeout = setTimeout(rerender, reading.nextChangeAt - now);
    return () => clearTimeout(timeout);
  });

  // Timeouts do not run while the app is suspended.
  useEffect(() => lifecycle.subscribeToForeground(rerender), [lifecycle]);

  return reading;
};

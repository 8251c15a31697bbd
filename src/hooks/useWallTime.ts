import { useEffect, useReducer } from 'react';
import { useServices } from './useServices';

/** Reads the device's clock, and renders again each `intervalMs` unless null. */
export const useWallTime = (intervalMs: number | null) => {
  const { runtime } = useServices();
  const [, rerender] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (intervalMs === null) return;
    const interval = setInterval(rerender, intervalMs);
    return () => clearInterval(interval);
  }, [intervalMs]);

  return runtime.getWallTime();
};

import { getDeviceClockFormat } from '../domain/timer/deviceClockFormat';
import { useServices } from './useServices';

/** Read on each render, so it follows a change of time zone. */
export const useDeviceClockFormat = () =>
  getDeviceClockFormat(useServices().runtime.getWallTime());

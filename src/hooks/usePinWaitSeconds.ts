import { getPinWaitSeconds } from '../domain/session/pinAttempts';
import { SECOND_MS } from '../domain/time';
import { useAppSelector } from './useRedux';
import { useServices } from './useServices';
import { useWallTime } from './useWallTime';

/** Counts down the wait after too many wrong PINs. It is 0 with no wait. */
export const usePinWaitSeconds = () => {
  const { runtime } = useServices();
  const attempts = useAppSelector(root => root.pinAttempts);
  const isWaiting = getPinWaitSeconds(attempts, runtime.getWallTime()) > 0;
  return getPinWaitSeconds(attempts, useWallTime(isWaiting ? SECOND_MS : null));
};

import { getProExpiry } from '../domain/entitlement';
import { useAppSelector } from './useRedux';
import { useWallTime } from './useWallTime';

/** Whether this device's buyer has Pro. A session can have it from another. */
export const useOwnsPro = () =>
  useWallTime(null) < useAppSelector(root => getProExpiry(root.entitlement));

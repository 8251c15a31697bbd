import type { SessionState } from '../domain/session/types';
import { useAppSelector } from './useRedux';

/** For screens behind `SessionGate`, which guarantees that there is a state. */
export const useSessionState = <Value>(
  select: (state: SessionState) => Value,
) =>
  useAppSelector(({ session: { state } }) => {
    if (state === null) {
      throw new Error('useSessionState was called with no session state.');
    }
    return select(state);
  });

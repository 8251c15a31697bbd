import { useEffect, useState } from 'react';
import { isDisplay } from '../domain/devices/device';
import { getReceipt } from '../domain/devices/receipt';
import { isMergedState, isNewerVersion } from '../domain/session/merge';
import type { SessionState, StateVersion } from '../domain/session/types';
import { SECOND_MS } from '../domain/time';
import { selectIsOnline } from '../redux/session/selectors';
import { useDevices } from './useDevices';
import { useAppSelector } from './useRedux';
import { useSessionState } from './useSessionState';
import { useShownNote } from './useShownNote';

/** Every change leaves each display behind for one round trip. */
const RECEIPT_TIMEOUT_MS = 2 * SECOND_MS;

const useOverdueVersion = ({ revision, updatedBy }: StateVersion) => {
  const [overdueVersion, setOverdueVersion] = useState<StateVersion | null>(
    null,
  );
  useEffect(() => {
    const timeout = setTimeout(
      () => setOverdueVersion({ revision, updatedBy }),
      RECEIPT_TIMEOUT_MS,
    );
    return () => clearTimeout(timeout);
  }, [revision, updatedBy]);
  return overdueVersion;
};

/**
 * Every version from this state up to the current one holds the note. A merge
 * moves it forward, since the other branch's versions can lack the note.
 */
const useFirstStateWithNote = (state: SessionState) => {
  const [firstState, setFirstState] = useState(state);
  const isNewNote = firstState.notes.shownAt !== state.notes.shownAt;
  const isNewMerge = isMergedState(state) && isNewerVersion(state, firstState);
  if (isNewNote || isNewMerge) setFirstState(state);
  return firstState;
};

/** Null when there is nothing to report, and while this device is offline. */
export const useReceipt = () => {
  const state = useSessionState(sessionState => sessionState);
  const isOnline = useAppSelector(selectIsOnline);
  const displays = useDevices().filter(isDisplay);
  const overdueVersion = useOverdueVersion(state);
  const firstStateWithNote = useFirstStateWithNote(state);
  const isNoteShown = useShownNote() !== undefined;

  if (!isOnline) return null;
  return getReceipt({
    state,
    displays,
    noteVersion: isNoteShown ? firstStateWithNote : null,
    overdueVersion,
  });
};

import { isNewerVersion } from '../session/merge';
import type { SessionState, StateVersion } from '../session/types';
import { formatDisplays, type Device } from './device';

type Receipt = {
  kind: 'delivered' | 'pending' | 'hidden' | 'missing';
  text: string;
};

type ReceiptInput = {
  state: SessionState;
  displays: Device[];
  /** The first state with the visible note, or null if no note is visible. */
  noteVersion: StateVersion | null;
  /** A state old enough that every working display has reported it. */
  overdueVersion: StateVersion | null;
};

const MAX_LISTED_NAME_COUNT = 2;

/** False for a display that has not reported a version yet. */
const isBehind = ({ version }: Device, expectedVersion: StateVersion) =>
  version !== null && isNewerVersion(expectedVersion, version);

const formatNames = (displays: Device[]) =>
  displays.length <= MAX_LISTED_NAME_COUNT
    ? displays.map(({ name }) => name).join(' and ')
    : formatDisplays(displays);

const createWarning = (displays: Device[], condition: string): Receipt => {
  const verb = displays.length === 1 ? 'is' : 'are';
  const text = `${formatDisplays(displays)} ${verb} ${condition}`;
  return { kind: 'missing', text };
};

/** What the Notes card says about the displays, or null if nothing. */
export const getReceipt = (input: ReceiptInput): Receipt | null => {
  const { state, noteVersion, overdueVersion } = input;
  if (noteVersion && state.display.blank) {
    return { kind: 'hidden', text: 'Hidden by Blank' };
  }
  if (noteVersion && state.logo.visible) {
    return { kind: 'hidden', text: 'Hidden by the logo' };
  }

  const displays = input.displays.filter(
    ({ status, background }) =>
      (status === 'online' || status === 'stale') && !background,
  );
  const lateDisplays = displays.filter(
    display => overdueVersion && isBehind(display, overdueVersion),
  );
  if (lateDisplays.length > 0) return createWarning(lateDisplays, 'behind');

  if (noteVersion === null) return null;
  if (displays.length === 0) {
    return { kind: 'missing', text: 'Not on any display' };
  }
  // Its last receipt is no proof: the screen may have lost power since.
  const staleDisplays = displays.filter(({ status }) => status === 'stale');
  if (staleDisplays.length > 0) {
    return createWarning(staleDisplays, 'not responding');
  }
  // A version newer than `state` is one whose content this device has not seen.
  const displaysWithNote = displays.filter(
    ({ version }) =>
      version !== null &&
      !isNewerVersion(noteVersion, version) &&
      !isNewerVersion(version, state),
  );
  return displaysWithNote.length === 0
    ? { kind: 'pending', text: 'Sending…' }
    : { kind: 'delivered', text: `On ${formatNames(displaysWithNote)}` };
};

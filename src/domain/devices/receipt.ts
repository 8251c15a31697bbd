import { isNewerVersion } from '../session/merge';
import type { SessionState, StateVersion } from '../session/types';
import { formatDisplays, type Device } from './device';

export type Receipt = {
  kind: 'delivered' | 'pending' | 'hidden' | 'missing';
  text: string;
};

type ReceiptInput = Pick<SessionState, 'display' | 'logo'> & {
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

/** What the Notes card says about the displays, or null if nothing. */
export const getReceipt = (input: ReceiptInput): Receipt | null => {
  const { noteVersion, overdueVersion } = input;
  if (noteVersion && input.display.blank) {
    return { kind: 'hidden', text: 'Hidden by Blank' };
  }
  if (noteVersion && input.logo.visible) {
    return { kind: 'hidden', text: 'Hidden by the logo' };
  }

  const displays = input.displays.filter(
    ({ status, background }) =>
      (status === 'online' || status === 'stale') && !background,
  );
  const lateDisplays = displays.filter(
    display => overdueVersion && isBehind(display, overdueVersion),
  );
  if (lateDisplays.length > 0) {
    const verb = lateDisplays.length === 1 ? 'is' : 'are';
    const text = `${formatDisplays(lateDisplays)} ${verb} behind`;
    return { kind: 'missing', text };
  }

  if (noteVersion === null) return null;
  if (displays.length === 0) {
    return { kind: 'missing', text: 'Not on any display' };
  }
  const displaysWithNote = displays.filter(
    display => display.version !== null && !isBehind(display, noteVersion),
  );
  return displaysWithNote.length === 0
    ? { kind: 'pending', text: 'Sending…' }
    : { kind: 'delivered', text: `On ${formatNames(displaysWithNote)}` };
};

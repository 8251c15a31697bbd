import { createSessionState } from '../../src/domain/session/createState';
import type {
  SessionChange,
  SessionState,
} from '../../src/domain/session/types';

export const NOW = Date.UTC(2027, 0, 10, 10, 0);

export const UTC_CLOCK_FORMAT = { utcOffsetMinutes: 0, hour12: false };

export const buildState = () =>
  createSessionState({
    code: 'K7M4QX',
    name: 'Sunday service',
    ownerId: 'owner',
    displayKey: '0'.repeat(32),
    clockFormat: UTC_CLOCK_FORMAT,
    now: NOW,
  });

/** Replaces sections without stamping them. */
export const applySections = (
  state: SessionState,
  change: SessionChange,
  now = NOW,
): SessionState => ({
  ...state,
  ...change(state, now),
});

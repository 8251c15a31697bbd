import type { Cue } from './cues';

// iOS fixes a pulse at about 400 ms, so cues differ by their pulse count.
export const PULSE_COUNTS: Record<Cue, number> = {
  note: 1,
  warning: 2,
  zero: 3,
};
export const PULSE_MS = 400;
export const GAP_MS = 300;

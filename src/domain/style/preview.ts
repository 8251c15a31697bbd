import { clearNote } from '../session/notes';
import type { SessionState } from '../session/types';
import { MINUTE_MS, SECOND_MS } from '../time';
import type { StyleDraft } from './draft';

export type PreviewMode = 'live' | 'warning' | 'overrun';

const SAMPLE_TIME = 0;
const SAMPLE_REMAINING_MS = {
  warning: 48 * SECOND_MS,
  overrun: -42 * SECOND_MS,
};

/**
 * The session drawn in the draft's style, with nothing hiding it. The warning and the
 * overrun modes replace the timer with a sample, to be drawn at `fixedTime`.
 */
export const createStylePreview = (
  state: SessionState,
  { warnAtMs, ...style }: StyleDraft,
  mode: PreviewMode,
): { state: SessionState; fixedTime?: number } => {
  const liveState = {
    ...state,
    timer: { ...state.timer, warnAtMs },
    display: { blank: false, style },
    logo: { ...state.logo, visible: false },
  };
  if (mode === 'live') return { state: liveState };

  return {
    fixedTime: SAMPLE_TIME,
    state: {
      ...liveState,
      notes: clearNote(state.notes),
      stageOptions: {
        ...state.stageOptions,
        showTimer: true,
        showWallClock: false,
      },
      timer: {
        ...state.timer,
        mode: 'countdown',
        status: 'running',
        durationMs: 5 * MINUTE_MS,
        endAt: SAMPLE_TIME + SAMPLE_REMAINING_MS[mode],
        warnAtMs: MINUTE_MS,
        stopAtZero: false,
      },
    },
  };
};

import type { StageStyle } from '../session/types';
import type { TimerTone } from '../timer/readTimer';

// Alpha suffixes for #RRGGBB, so that a tint suits any background.
const CAPTION_ALPHA = 'D9';
const MUTED_ALPHA = 'A6';
const TRACK_ALPHA = '26';

export const BLANK_COLORS = {
  background: '#000000',
  connectedDot: '#047857',
  disconnectedDot: '#B45309',
};

/** A flash inverts the stage, so everything takes the background's color. */
export const createPalette = (
  style: StageStyle,
  tone: TimerTone,
  { isPaused, isInverted }: { isPaused: boolean; isInverted: boolean },
) => {
  const toneColor = {
    normal: style.fg,
    warning: style.warn,
    overrun: style.overrun,
  }[tone];
  const foreground = isInverted ? style.bg : style.fg;
  const accent = isInverted ? style.bg : toneColor;
  return {
    background: isInverted ? toneColor : style.bg,
    foreground,
    /** The progress bar and the overtime frame. */
    accent,
    timer: isPaused ? accent + MUTED_ALPHA : accent,
    caption: foreground + CAPTION_ALPHA,
    muted: foreground + MUTED_ALPHA,
    track: foreground + TRACK_ALPHA,
    alert: isInverted ? style.bg : style.warn,
  };
};

export type StagePalette = ReturnType<typeof createPalette>;

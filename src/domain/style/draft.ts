import { DEFAULT_STYLE } from '../session/createState';
import type { StageStyle } from '../session/types';
import {
  COLOR_KEYS,
  haveSameColors,
  isSameColor,
  type StageColors,
} from './colors';

/** What the Style screen edits. The threshold is stored with the timer. */
export type StyleDraft = StageStyle & { warnAtMs: number };

export const isSameStyle = (first: StageStyle, second: StageStyle) =>
  haveSameColors(first, second) &&
  first.scale === second.scale &&
  first.layout === second.layout &&
  first.weight === second.weight;

export const isSameDraft = (first: StyleDraft, second: StyleDraft) =>
  isSameStyle(first, second) && first.warnAtMs === second.warnAtMs;

/** Keeping a saved color, or returning to the default one, is free. */
export const needsPro = (draft: StageColors, saved: StageColors) =>
  COLOR_KEYS.some(
    key =>
      !isSameColor(draft[key], saved[key]) &&
      !isSameColor(draft[key], DEFAULT_STYLE[key]),
  );

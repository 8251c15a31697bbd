import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { normalizeTypedText } from '../input/normalize';
import { fail, succeed, type Result } from '../result';
import type { StageStyle } from '../session/types';

extend([a11yPlugin]);

export const COLOR_KEYS = ['fg', 'bg', 'warn', 'overrun'] as const;
export type ColorKey = (typeof COLOR_KEYS)[number];
export type StageColors = Pick<StageStyle, ColorKey>;

export const COLOR_LABELS: Record<ColorKey, string> = {
  fg: 'Text',
  bg: 'Background',
  warn: 'Warning',
  overrun: 'Overrun',
};

/** WCAG's minimum for large text. */
const MIN_CONTRAST_RATIO = 3;

export const pickColors = (style: StageColors): StageColors => ({
  fg: style.fg,
  bg: style.bg,
  warn: style.warn,
  overrun: style.overrun,
});

export const isSameColor = (first: string, second: string) =>
  first.toUpperCase() === second.toUpperCase();

export const haveSameColors = (first: StageColors, second: StageColors) =>
  COLOR_KEYS.every(key => isSameColor(first[key], second[key]));

export const isLightColor = (color: string) => colord(color).isLight();

/** Takes 3 or 6 hex digits, with or without "#" or "0x". Returns #RRGGBB. */
export const parseHexColor = (text: string): Result<string> => {
  const digits = normalizeTypedText(text)
    .replace(/\s|;$/g, '')
    .replace(/^(#+|0x)/i, '');
  if (!/^[0-9a-f]*$/i.test(digits)) {
    return fail('Use only the digits 0–9 and the letters A–F.');
  }
  const color = colord(`#${digits}`);
  if (digits.length === 8 && color.alpha() < 1) {
    return fail('A stage colour can’t be see-through. Use 6 digits.');
  }
  return [3, 6, 8].includes(digits.length)
    ? succeed(color.toHex().toUpperCase())
    : fail('Enter 6 digits, such as FBBF24, or 3, such as FB2.');
};

/** Names the colors that are too like the background, or returns null. */
export const getContrastWarning = (colors: StageColors) => {
  const labels = COLOR_KEYS.filter(
    key =>
      key !== 'bg' &&
      colord(colors[key]).contrast(colors.bg) < MIN_CONTRAST_RATIO,
  ).map(key => COLOR_LABELS[key].toLowerCase());
  const lastLabel = labels.pop();
  if (lastLabel === undefined) return null;
  const subject =
    labels.length === 0
      ? `The ${lastLabel} colour is`
      : `The ${labels.join(', ')} and ${lastLabel} colours are`;
  return `${subject} too like the background to read from a distance.`;
};

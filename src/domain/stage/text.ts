import { scaleFontSize } from './geometry';
import type { Rect, TextElement } from './scene';
import { findFillingFontSize, LINE_HEIGHT } from './textMetrics';

/** More lines than this would be too small to read, so they run together. */
const MAX_PRESERVED_LINE_COUNT = 8;

/** Hebrew, Arabic or a neighboring script, before any left-to-right letter. */
const STARTS_RIGHT_TO_LEFT =
  /^[^A-Za-z\u00C0-\u058F\u0904-\u1FFF\u3040-\uD7AF]*[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Drops empty lines, and whitespace whose width differs between platforms. */
export const normalizeStageText = (text: string) => {
  const lines = text
    .split(/[\n\v\f\r\u0085\u2028\u2029]/)
    .map(line => line.replace(/[ \t]+/g, ' ').trim())
    .filter(line => line !== '');
  return lines.join(lines.length > MAX_PRESERVED_LINE_COUNT ? ' ' : '\n');
};

type TextOptions = Pick<TextElement, 'id' | 'text' | 'color'> &
  Partial<Pick<TextElement, 'textAlign' | 'justifyContent'>> & {
    /** The font size at 100%, where the text fits. */
    nominalSize: number;
    scale: number;
  };

export const layoutText = (
  rect: Rect,
  { nominalSize, scale, ...options }: TextOptions,
): TextElement => {
  const text = normalizeStageText(options.text);
  const fillingSize = findFillingFontSize(text, rect);
  const fontSize = scaleFontSize(nominalSize, fillingSize, scale);
  return {
    kind: 'text',
    textAlign: 'center',
    justifyContent: 'center',
    ...options,
    rect,
    text,
    fontSize,
    lineHeight: fontSize * LINE_HEIGHT,
    direction: STARTS_RIGHT_TO_LEFT.test(text) ? 'rtl' : 'ltr',
  };
};

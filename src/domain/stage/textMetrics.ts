import type { Size } from './scene';

// The browser display uses the system font, and every platform falls back to
// other fonts for CJK and emoji, so these widths (in em) are upper bounds for
// bold sans-serif fonts. The first match applies.
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[ iljI.,:;'|]/, 0.36],
  [/[ftr!()-]/, 0.48],
  [/[mwMW@%]/, 1.1],
  [/[a-z0-9]/, 0.68],
  [/[!-~]/, 0.83],
  [/[ÆŒæœЖФШЩЫЮМЉЊжфшщыюмљњ\u0633-\u0636]/, 1.3],
  [/[\u00A0-\u06FF]/, 0.88],
  [/[\u2E80-\uD7AF\uFF00-\uFFEF]/, 1.05],
  // Arabic ligatures of whole phrases, long dashes and cuneiform.
  [/[\uFDFA-\uFDFD\u2E3A\u2E3B]|\uD808|\uD809/, 10],
];
/** Emoji, and scripts with wide letters. */
const OTHER_CHARACTER_WIDTH = 1.4;
const SPACE_WIDTH = 0.36;

/** A word up to this width (in em) shrinks the text rather than breaks. */
const MAX_UNBROKEN_WORD_WIDTH = 14;
const UNSPACED_SCRIPT = /[\u0E00-\u0EFF\u2E80-\uDFFF]/;
const SEARCH_STEP_COUNT = 16;

/** At least the natural line height of Inter and of the system fonts. */
export const LINE_HEIGHT = 1.25;
/** Leaves room for platforms that round each line up to a whole pixel. */
export const RESERVED_LINE_HEIGHT = 1.3;

type Word = { width: number; widestCharacter: number; minLineWidth: number };

const getCharacterWidth = (character: string) =>
  CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ??
  OTHER_CHARACTER_WIDTH;

/** An upper bound for the width of one line, in em. */
export const estimateTextWidth = (text: string) =>
  Array.from(text, getCharacterWidth).reduce((sum, width) => sum + width, 0);

const measureWord = (text: string): Word => {
  const width = estimateTextWidth(text);
  const widestCharacter = Math.max(0, ...Array.from(text, getCharacterWidth));
  const mayBreak =
    width > MAX_UNBROKEN_WORD_WIDTH || UNSPACED_SCRIPT.test(text);
  return {
    width,
    widestCharacter,
    minLineWidth: mayBreak ? widestCharacter : width,
  };
};

const countLines = (words: Word[], lineWidth: number) => {
  let lineCount = 0;
  let freeWidth = -Infinity;
  for (const { width, widestCharacter, minLineWidth } of words) {
    if (minLineWidth > lineWidth) return Infinity;
    if (SPACE_WIDTH + width <= freeWidth) {
      freeWidth -= SPACE_WIDTH + width;
    } else if (width <= lineWidth) {
      lineCount += 1;
      freeWidth = lineWidth - width;
    } else {
      // Each line of a broken word may end up to one character short.
      const usedWidth = Math.max(lineWidth - widestCharacter, lineWidth / 2);
      lineCount += Math.ceil(width / usedWidth);
      freeWidth = 0;
    }
  }
  return lineCount;
};

/** The largest font size at which wrapped `text` fits `size`. */
export const findFillingFontSize = (text: string, size: Size) => {
  const paragraphs = text
    .split('\n')
    .map(paragraph => paragraph.split(' ').map(measureWord));
  const fitsAt = (fontSize: number) => {
    const lineCount = paragraphs.reduce(
      (sum, words) => sum + countLines(words, size.width / fontSize),
      0,
    );
    return lineCount * fontSize * RESERVED_LINE_HEIGHT <= size.height;
  };

  let lowerBound = 0;
  let upperBound = size.height / RESERVED_LINE_HEIGHT;
  for (let step = 0; step < SEARCH_STEP_COUNT; step += 1) {
    const fontSize = (lowerBound + upperBound) / 2;
    if (fitsAt(fontSize)) lowerBound = fontSize;
    else upperBound = fontSize;
  }
  return lowerBound;
};

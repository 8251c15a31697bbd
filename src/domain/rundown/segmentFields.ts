import { normalizeTypedText } from '../input/normalize';
import { parsePageNumber, parsePageTotal } from '../input/pages';
import { parseLabel } from '../input/text';
import { MAX_DURATION_MS, MAX_TITLE_LENGTH, MIN_DURATION_MS } from '../limits';
import { fail, succeed, type Result } from '../result';
import { formatDuration } from '../timer/format';
import { parseDuration, type DurationUnit } from './parsing/parseDuration';

// The segment editor and the paste parser share these rules.

/** An empty cell, or the dash that stands for one. */
export const isBlankField = (text: string) =>
  /^[-–—]?$/.test(normalizeTypedText(text));

export const parseSegmentTitle = (text: string) =>
  parseLabel(text, MAX_TITLE_LENGTH, 'Give the segment a title.');

export const checkSegmentDuration = (durationMs: number): Result<number> =>
  durationMs >= MIN_DURATION_MS && durationMs <= MAX_DURATION_MS
    ? succeed(durationMs)
    : fail(
        `A segment lasts from ${formatDuration(MIN_DURATION_MS)} to ${formatDuration(MAX_DURATION_MS)}, not ${formatDuration(durationMs)}.`,
      );

export const parseSegmentDuration = (
  text: string,
  unit?: DurationUnit,
): Result<number | null> => {
  if (isBlankField(text)) return succeed(null);
  const duration = parseDuration(text, unit);
  return duration.ok ? checkSegmentDuration(duration.value) : duration;
};

/** A spreadsheet may format a whole number as "12.0". */
const removeZeroFraction = (text: string) => text.replace(/[.,]0{1,2}$/, '');

export const parseFirstPage = (text: string): Result<number | null> =>
  isBlankField(text)
    ? succeed(null)
    : parsePageNumber(removeZeroFraction(text), null);

export const parseSegmentPageTotal = (
  text: string,
  firstPage: number | null,
): Result<number | null> =>
  isBlankField(text)
    ? succeed(null)
    : parsePageTotal(removeZeroFraction(text), firstPage ?? 1);

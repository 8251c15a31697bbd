import { normalizeTypedText } from '../../input/normalize';
import { modulo } from '../../math';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../time';
import { isDurationText } from './parseDuration';

export type TimeOfDay = {
  msSinceMidnight: number;
  /** `unknown` has no "am" or "pm", so "1:15" may also mean 13:15. */
  notation: '12-hour' | '24-hour' | 'unknown';
};

type TimeRange = { start: TimeOfDay; end: TimeOfDay | null };

const HALF_DAY_MS = DAY_MS / 2;
/** No longer cell is a time, which bounds the work on long text. */
export const MAX_TIME_TEXT_LENGTH = 40;
/** Rules out most text before the slower patterns run. */
const TIME_OF_DAY_START = /^(?:\d|noon|mid)/i;

const TIME_OF_DAY =
  /^(\d{1,2})(?:[:.h]([0-5]\d)(?:[:.]([0-5]\d))?)?(?:( ?[ap]\.? ?m\.?|[ap])| ?(h|uhr))?$/;
/** A spreadsheet's date-time cell, such as "2027-03-12 09:00". */
const DATE_PREFIX = /^\d{1,4}[-/.]\d{1,2}[-/.]\d{1,4},?[ t](?=\d)/;
const RANGE_SEPARATOR = / ?(?:[-–—→]|\bto\b|\bbis\b) ?/;

const normalizeTime = (text: string) =>
  text
    .toLowerCase()
    .replace(DATE_PREFIX, '')
    .replace(/\b(?:12 )?(?:noon|midday)\b/, '12 pm')
    .replace(/\b(?:12 )?midnight\b/, '12 am');

const matchTimeOfDay = (text: string): TimeOfDay | null => {
  const [, hourText, minuteText, secondText, period, suffix] =
    TIME_OF_DAY.exec(text) ?? [];
  if (!hourText || !(minuteText || period || suffix)) return null;
  const hour = Number(hourText);
  if (hour > (period ? 12 : 24)) return null;
  const hours = period ? (hour % 12) + (period.includes('p') ? 12 : 0) : hour;
  const plainNotation = hour === 0 || hour > 12 ? '24-hour' : 'unknown';
  return {
    msSinceMidnight:
      (hours % 24) * HOUR_MS +
      Number(minuteText ?? 0) * MINUTE_MS +
      Number(secondText ?? 0) * SECOND_MS,
    notation: period ? '12-hour' : plainNotation,
  };
};

/** Reads "9:00", "09.30", "9h30", "9 am", "9:00 – 9:15" or "9-10am". */
export const parseTimeRange = (text: string): TimeRange | null => {
  if (text.length > MAX_TIME_TEXT_LENGTH) return null;
  const normalizedText = normalizeTypedText(text);
  if (!TIME_OF_DAY_START.test(normalizedText)) return null;
  const [startText = '', endText, ...rest] = normalizeTime(normalizedText)
    .replace(/^(\d{1,2})(?=[-–]\d.*m\.?$)/, '$1:00')
    .split(RANGE_SEPARATOR);
  const start = matchTimeOfDay(startText);
  if (start === null || rest.length > 0) return null;
  if (endText === undefined) return { start, end: null };
  const end = matchTimeOfDay(endText);
  return end && { start, end };
};

/** Whether `text` is a duration, a time of day or a range of times. */
export const isTimeText = (text: string) =>
  text.length <= MAX_TIME_TEXT_LENGTH &&
  (isDurationText(text) || parseTimeRange(text) !== null);

/** The time from `from` to `to`, or null if `to` is the earlier one. */
export const measureInterval = (from: TimeOfDay, to: TimeOfDay) => {
  const differenceMs = to.msSinceMidnight - from.msSinceMidnight;
  const notations = [from.notation, to.notation];
  const isExact =
    notations.includes('24-hour') || !notations.includes('unknown');
  const cycleMs = isExact ? DAY_MS : HALF_DAY_MS;
  const intervalMs = modulo(differenceMs, cycleMs);
  // A longer step past noon or midnight is more likely a row out of order.
  return differenceMs >= 0 || intervalMs <= cycleMs / 2 ? intervalMs : null;
};

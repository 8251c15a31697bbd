import { normalizeTypedText } from '../../input/normalize';
import { fail, succeed, type Result } from '../../result';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../time';
import { quoteValue } from './quoteValue';

/** How to read a value that names no unit. The last two are "h:mm" and "m:ss". */
export type DurationUnit =
  'hours' | 'minutes' | 'seconds' | 'hoursAndMinutes' | 'minutesAndSeconds';

const NUMBER = '(\\d+(?:[.,]\\d+)?|[.,]\\d+)';
const HOURS = '(?:hours?|hrs?|h|std|stunden?|heures?|horas?|or[ae]|時間)\\.?';
const MINUTES = "(?:minut[a-z]{0,3}|mins?|mn|m|мин(?:уты?)?|分钟?|['’′])\\.?";
const SECONDS = `(?:se[cgk][ou]nd[a-z]{0,2}|secs?|sek|s|秒|["”]|''|′′)\\.?`;
const JOINER = ' ?(?:and )?';

/** A planned duration is an estimate anyway, so the prefix changes nothing. */
export const APPROXIMATION = '(?:~|\\b(?:about|approx|ca)\\b\\.?) ?';

const LEADING_APPROXIMATION = new RegExp(`^${APPROXIMATION}`);
const BARE_NUMBER = new RegExp(`^${NUMBER}$`);
const WITH_UNITS = new RegExp(
  `^(?:${NUMBER} ?${HOURS}${JOINER})?(?:${NUMBER} ?${MINUTES}${JOINER})?(?:${NUMBER} ?${SECONDS})?$`,
);
/** "1h30" and "4m30" leave the second unit out. */
const HOURS_THEN_MINUTES = new RegExp(`^(\\d+) ?${HOURS} ?([0-5]?\\d)$`);
const MINUTES_THEN_SECONDS = new RegExp(`^(\\d+) ?${MINUTES} ?([0-5]\\d)$`);
const TWO_FIELDS = new RegExp(
  `^(\\d+):([0-5]\\d)(?: ?(?:(${HOURS})|(${MINUTES})))?$`,
);
const THREE_FIELDS = /^(\d+):([0-5]\d):([0-5]\d)(?:[.,]0+)?$/;

/** "3.45" may be 3:45, and "1,200" may have a thousands separator. */
const AMBIGUOUS_DECIMAL = /^\d+[.,](?:(?!00|25|50)[0-5]\d|(?!000)\d{3})$/;

const UNIT_MS: Record<DurationUnit, number> = {
  hours: HOUR_MS,
  minutes: MINUTE_MS,
  seconds: SECOND_MS,
  hoursAndMinutes: MINUTE_MS,
  minutesAndSeconds: MINUTE_MS,
};

const toNumber = (text = '0') => Number(text.replace(',', '.'));

const sumFields = (hours?: string, minutes?: string, seconds?: string) =>
  toNumber(hours) * HOUR_MS +
  toNumber(minutes) * MINUTE_MS +
  toNumber(seconds) * SECOND_MS;

const matchDuration = (text: string, unit: DurationUnit): number | null => {
  if (!/\d/.test(text)) return null;
  if (BARE_NUMBER.test(text)) return toNumber(text) * UNIT_MS[unit];

  const twoFields = TWO_FIELDS.exec(text);
  if (twoFields) {
    const [, first, second, hoursSuffix, minutesSuffix] = twoFields;
    const hasHoursUnit = unit === 'hours' || unit === 'hoursAndMinutes';
    return hoursSuffix || (hasHoursUnit && !minutesSuffix)
      ? sumFields(first, second)
      : sumFields('0', first, second);
  }
  const minutesFirst = MINUTES_THEN_SECONDS.exec(text);
  if (minutesFirst) return sumFields('0', minutesFirst[1], minutesFirst[2]);

  const hoursFirst =
    THREE_FIELDS.exec(text) ??
    HOURS_THEN_MINUTES.exec(text) ??
    WITH_UNITS.exec(text);
  return hoursFirst && sumFields(hoursFirst[1], hoursFirst[2], hoursFirst[3]);
};

const normalizeDuration = (text: string) =>
  normalizeTypedText(text)
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(LEADING_APPROXIMATION, '');

export const isBareNumber = (text: string) =>
  BARE_NUMBER.test(normalizeDuration(text));

/** Whether `text` has the syntax of a duration, even an ambiguous one. */
export const isDurationText = (text: string) =>
  matchDuration(normalizeDuration(text), 'minutes') !== null;

/** Milliseconds, rounded to the second. The range is not checked. */
export const parseDuration = (
  text: string,
  unit?: DurationUnit,
): Result<number> => {
  const normalizedText = normalizeDuration(text);
  const durationMs = matchDuration(normalizedText, unit ?? 'minutes');
  if (durationMs === null || !Number.isFinite(durationMs)) {
    return fail(`${quoteValue(text)} isn’t a duration. Try 12, 12:30 or 1h30.`);
  }
  const isDecimalExpected =
    unit === 'hours' || unit === 'minutes' || unit === 'seconds';
  if (!isDecimalExpected && AMBIGUOUS_DECIMAL.test(normalizedText)) {
    return fail(
      `${quoteValue(text)} can be read in two ways. Use a colon for minutes and seconds, or add “min” to a decimal.`,
    );
  }
  return succeed(Math.round(durationMs / SECOND_MS) * SECOND_MS);
};

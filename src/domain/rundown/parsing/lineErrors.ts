import { parseDuration } from './parseDuration';
import { quoteValue } from './quoteValue';
import type { LineTime } from './splitLine';

const AFTER_LAST_SEPARATOR = /^.+(?: [-–—] |: | \()([^()]+)\)?$/;
const ENDS_IN_UNIT = /(^|[\d ])(mins?|minutes|secs?|hrs?)\.?$/i;
const MISTYPED_TIME =
  /^(?!\d{4}$)(?:[-~]?\d[\d:.,-]* ?[a-z]{0,3}\??|tb[acd]|\?+)$/i;

/** "Python in 10 minutes" may be a whole title, despite its unit. */
/** As in "20 min max" and "half an hour". */
const DURATION_IN_PHRASE =
  /(?:[\d½¼¾]|\ban|\bhalf) ?(?:mins?|minutes|hours?|hrs?)\b/i;
/** The text before the last number of "10 to 15 min" or "2 x 10 min". */
const OPERAND_AT_END = /\d+ ?(?:to|or|x|×|\+)$/i;
/** The text before the last duration of "Welcome 5 min, Talk 20 min". */
const EARLIER_DURATION = /\d ?(?:mins?|minutes)[,;] /i;
/** Bounds the search in a line that is too long for a title anyway. */
const MAX_SEARCH_LENGTH = 100;

/** The error for a line that ends in a failed attempt at a duration. */
export const findMistypedDuration = (title: string, isTimedList: boolean) => {
  const ending =
    AFTER_LAST_SEPARATOR.exec(title.slice(-MAX_SEARCH_LENGTH))?.[1] ?? '';
  const isAttempt =
    ENDS_IN_UNIT.test(ending) ||
    (isTimedList &&
      (MISTYPED_TIME.test(ending) || DURATION_IN_PHRASE.test(ending)));
  const duration = parseDuration(ending);
  return isAttempt && !duration.ok ? duration.message : undefined;
};

/** The error for a line whose trailing time is only part of its duration. */
export const findPartialDuration = ({ text, rest, isSeparated }: LineTime) => {
  if (EARLIER_DURATION.test(rest)) {
    return 'It has more than one duration. Put each segment on its own line.';
  }
  const operand = isSeparated ? undefined : OPERAND_AT_END.exec(rest)?.[0];
  return (
    operand &&
    `${quoteValue(`${operand} ${text}`)} isn’t one duration. Try 12, 12:30 or 1h30.`
  );
};

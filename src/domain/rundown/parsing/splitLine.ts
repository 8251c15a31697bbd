import { APPROXIMATION, isBareNumber, isDurationText } from './parseDuration';
import {
  isTimeText,
  MAX_TIME_TEXT_LENGTH,
  parseTimeRange,
} from './parseTimeOfDay';

/** A time at one end of a line, and the text that is left without it. */
export type LineTime = {
  text: string;
  rest: string;
  /** Set off by punctuation, where a space alone may be part of a title. */
  isSeparated: boolean;
};

/** No longer line holds a valid title, which bounds the search for times. */
const MAX_LINE_LENGTH = 240;
/** As in "9:00:00 - 9:30:00", or a date and a time. */
const MAX_TIME_NUMBER_COUNT = 6;

const LIST_MARKER =
  /^(?:[•◦▪‣·●○] ?|[-–—*+>] |#?\d{1,3}[.)] |\d{1,3}[.)](?=[A-Z]))/;
const SEPARATOR_AT_END =
  /(?: ?[–—|;=([]|[^,:–—-] -|[^\d ,;]- |\D[,:]|[,:] |\.{2,}) ?$/;
/** Not a separator, since it also joins "COVID-19". */
const HYPHEN_AT_END = /[^\d ,;]-$/;
/** As in "Hits of the 90s". */
const ARTICLE_AT_END = /\bthe $/i;
/** As in "Doors at 7 pm" and "Break for 10 min". */
const PREPOSITION_AT_END = / (?:at|for|from|@) $/;
const APPROXIMATION_AT_END = new RegExp(`${APPROXIMATION}$`, 'i');
const SEPARATOR_AT_START = /^(?: ?[–—|;)\]]| -|[,:] |-(?=\D))/;
const TRAILING_PUNCTUATION = /[ ,;:|=([–—-]+$|(?: \.{2,}|\.{4,}) ?$/;
const LEADING_PUNCTUATION = /^[ ,;:|)\]–—-]+/;
/** A four-digit number beside a title is a year or a catalogue number. */
const YEAR = /^\d{4}$/;

export const hasListMarker = (line: string) => LIST_MARKER.test(line);

export const trimSeparators = (title: string) =>
  title.length > MAX_LINE_LENGTH
    ? title
    : title.replace(TRAILING_PUNCTUATION, '');

const isSegmentTime = (text: string) => isTimeText(text) && !YEAR.test(text);

/** True for "23", but not for "9.30", which can be a time of day. */
const isPlainNumber = (text: string) =>
  isBareNumber(text) && parseTimeRange(text) === null;

/** In "John 3:16 - 5:00", a verse and a duration look like a range. */
const isVerseAndDuration = ({ text, isSeparated }: LineTime) =>
  !isSeparated && /^\d+:\d[^05] [-–—] /.test(text);

const findMatchIndexes = (text: string, pattern: RegExp) => {
  const indexes: number[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    indexes.push(match.index);
  }
  return indexes;
};

/** The trailing time that starts at `index`, if there is one. */
const readTrailingTime = (line: string, index: number) => {
  const text = line.slice(index).replace(/[)\].,; ]+$/, '');
  if (!isSegmentTime(text)) return undefined;

  const before = line.slice(0, index).replace(APPROXIMATION_AT_END, '');
  const isSeparated = SEPARATOR_AT_END.test(before);
  const isAfterSpace =
    before.endsWith(' ') &&
    !isPlainNumber(text) &&
    !ARTICLE_AT_END.test(before);
  if (!isSeparated && !isAfterSpace && !HYPHEN_AT_END.test(before))
    return undefined;

  const rest = trimSeparators(
    isSeparated ? before : before.replace(PREPOSITION_AT_END, ''),
  );
  const time = { text, rest, isSeparated };
  return rest === '' || isVerseAndDuration(time) ? undefined : time;
};

/** The longest time that ends `line`. */
const findTrailingTime = (line: string): LineTime | undefined => {
  if (line.length > MAX_LINE_LENGTH) return undefined;
  const indexes = findMatchIndexes(line, /\d+/g).slice(-MAX_TIME_NUMBER_COUNT);
  for (const index of indexes) {
    const time = readTrailingTime(line, index);
    if (time) return time;
  }
  return undefined;
};

/** The longest time that starts `line`. */
const findLeadingTime = (line: string): LineTime | undefined => {
  const text = line.replace(/^[([]/, '');
  if (text.length > MAX_LINE_LENGTH || !/^\d/.test(text)) return undefined;
  const head = text.slice(0, MAX_TIME_TEXT_LENGTH);
  return findMatchIndexes(head, /[ |;)\]–—]|[,:] |-\D/g)
    .reverse()
    .map(index => ({
      text: text.slice(0, index).trim(),
      rest: text.slice(index).replace(LEADING_PUNCTUATION, ''),
      isSeparated: SEPARATOR_AT_START.test(text.slice(index)),
    }))
    .find(
      time =>
        time.rest !== '' &&
        isSegmentTime(time.text) &&
        (time.isSeparated || !isPlainNumber(time.text)),
    );
};

/** A duration between two parts of a title: "Keynote (30 min) - Main hall". */
const findInnerDuration = (line: string): LineTime | undefined => {
  if (line.length > MAX_LINE_LENGTH) return undefined;
  const [, before, text = '', after] =
    /^(.+?)(?: [-–—] | ?[([])(\d[^-–—()[\]]*?)(?:[)\]](?= )|[)\]]?(?= [-–—(]|[,:] ))(.+)$/.exec(
      line,
    ) ?? [];
  return isDurationText(text) && !isBareNumber(text)
    ? { text, rest: `${before}${after}`, isSeparated: true }
    : undefined;
};

/** Finds the times in a line of a text list, such as "9:00 Welcome - 5 min". */
export const splitLine = (line: string) => {
  const text = line.replace(LIST_MARKER, '');
  const leading = findLeadingTime(text);
  const rest = leading?.rest ?? text;
  const trailing = findTrailingTime(rest) ?? findInnerDuration(rest);
  return { text, leading, trailing };
};

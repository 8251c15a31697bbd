import { isBareNumber, isDurationText } from './parseDuration';
import { isTimeText, parseTimeRange } from './parseTimeOfDay';

/** A time at one end of a line, and the text that is left without it. */
export type LineTime = {
  text: string;
  rest: string;
  /** Set off by punctuation, where a space alone may be part of a title. */
  isSeparated: boolean;
};

/** No longer line holds a valid title, which bounds the search for times. */
const MAX_LINE_LENGTH = 240;

const LIST_MARKER =
  /^(?:[•◦▪‣·●○] ?|[-–—*+>] |#?\d{1,3}[.)] |\d{1,3}[.)](?=[A-Z]))/;
const SEPARATOR_AT_END =
  /(?: ?[–—|;=([]|[^,:–—-] -|[^\d ,;]-|\D[,:]|[,:] |\.{2,}) ?$/;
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

const isAcceptable = ({ text, rest, isSeparated }: LineTime) =>
  rest !== '' &&
  !YEAR.test(text) &&
  isTimeText(text) &&
  (isSeparated || !isBareNumber(text) || parseTimeRange(text) !== null);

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

/** The longest time that ends `line`. */
const findTrailingTime = (line: string): LineTime | undefined =>
  line.length > MAX_LINE_LENGTH
    ? undefined
    : findMatchIndexes(line, /\d+/g)
        .filter(index => {
          const before = line.slice(0, index);
          return before.endsWith(' ') || SEPARATOR_AT_END.test(before);
        })
        .map(index => ({
          text: line.slice(index).replace(/[)\]]?[.,; ]*$/, ''),
          rest: trimSeparators(line.slice(0, index)),
          isSeparated: SEPARATOR_AT_END.test(line.slice(0, index)),
        }))
        .find(time => isAcceptable(time) && !isVerseAndDuration(time));

/** The longest time that starts `line`. */
const findLeadingTime = (line: string): LineTime | undefined => {
  const text = line.replace(/^[([]/, '');
  if (text.length > MAX_LINE_LENGTH || !/^\d/.test(text)) return undefined;
  return findMatchIndexes(text, /[ |;)\]–—]|[,:] |-\D/g)
    .reverse()
    .map(index => ({
      text: text.slice(0, index).trim(),
      rest: text.slice(index).replace(LEADING_PUNCTUATION, ''),
      isSeparated: SEPARATOR_AT_START.test(text.slice(index)),
    }))
    .find(isAcceptable);
};

/** A duration between two parts of a title: "Keynote (30 min) - Main hall". */
const findInnerDuration = (line: string): LineTime | undefined => {
  if (line.length > MAX_LINE_LENGTH) return undefined;
  const [, before, text = '', after] =
    /^(.+?)(?: [-–—] | ?[([])(\d[^-–—()[\]]*?)[)\]]?((?: [-–—(]|[,:] ).+)$/i.exec(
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

import { findMistypedDuration, findPartialDuration } from './lineErrors';
import { isBareNumber } from './parseDuration';
import { isTimeText, parseTimeRange } from './parseTimeOfDay';
import { quoteValue } from './quoteValue';
import { getCell, type Row } from './row';
import { splitLine, trimSeparators, type LineTime } from './splitLine';

/** The cell index of the title in the rows that `splitList` returns. */
export const LIST_TITLE_INDEX = 1;

/** Few titles end this way, whereas "John 3:16" and "Roaring 20s" are common. */
const EXPLICIT_TIME = /(min|minute|sec|hour|hr)s?\.?$|\dh ?\d|[ap]\.?m\.?$/i;

const isCertain = ({ text, rest, isSeparated }: LineTime) =>
  isSeparated || (EXPLICIT_TIME.test(text) && !/ in$/i.test(rest));

const isClockTime = (time: LineTime | undefined) =>
  time !== undefined && parseTimeRange(time.text) !== null;

/** Spaces that line a number up as a column separate it as a dash does. */
const readLine = (row: Row, index: number) =>
  row.cells.length === 1 && / {2}[\d.,]{1,8}$/.test(row.text)
    ? getCell(row, index).replace(/ (?=[\d.,]+$)/, ' - ')
    : getCell(row, index);

/**
 * Turns the lines in column `index` into rows of three cells: the time before
 * the title, the title, and the time after it. A time that only a space sets
 * off counts if the list is mostly written that way.
 */
export const splitList = (rows: Row[], index: number): Row[] => {
  const lines = rows.map(row => ({ row, ...splitLine(readLine(row, index)) }));
  type Line = (typeof lines)[number];
  const countLines = (predicate: (line: Line) => unknown) =>
    lines.filter(predicate).length;

  const majority = lines.length / 2;
  const hasLeadingTimes =
    countLines(line => line.leading) > majority ||
    countLines(line => isClockTime(line.leading)) > 1;
  const hasSpacedTrailingTimes =
    countLines(line => line.trailing?.isSeparated === false) > majority;
  const hasTrailingTimes = lines.some(
    ({ trailing }) => trailing && isCertain(trailing),
  );

  return lines.map(({ row, text, leading, trailing }) => {
    // A last line with only a time gives the end of the line above it.
    if (hasLeadingTimes && isTimeText(text)) return { ...row, cells: [text] };

    const isLeadingUsed =
      leading !== undefined &&
      (hasLeadingTimes ||
        (!trailing && leading.isSeparated && !isBareNumber(leading.text)));
    const isTrailingUsed =
      trailing !== undefined && (hasSpacedTrailingTimes || isCertain(trailing));
    const untimedText = isLeadingUsed ? leading.rest : text;
    if (isTrailingUsed) {
      const prefix =
        leading && !isLeadingUsed ? text.slice(0, -leading.rest.length) : '';
      const leadingText = isLeadingUsed ? leading.text : '';
      return {
        ...row,
        cells: [leadingText, prefix + trailing.rest, trailing.text],
        error: row.error ?? findPartialDuration(trailing),
      };
    }

    const title = trimSeparators(untimedText);
    if (isLeadingUsed) {
      const cells = hasLeadingTimes
        ? [leading.text, title, '']
        : ['', title, leading.text];
      return { ...row, cells };
    }
    // A dash at the end says that the whole line is a title.
    if (title !== text) return { ...row, cells: ['', title, ''] };
    const ambiguousTime = trailing ?? leading;
    const error =
      ambiguousTime && hasTrailingTimes
        ? `${quoteValue(ambiguousTime.text)} could be a duration or part of the title. End the line with a dash, then the duration if it has one.`
        : findMistypedDuration(title, hasTrailingTimes);
    return { ...row, cells: ['', title, ''], error: row.error ?? error };
  });
};

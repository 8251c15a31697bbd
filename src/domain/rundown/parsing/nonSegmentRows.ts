import { isHeader, MAX_TITLE_ROW_COUNT, readHeadingRole } from './headings';
import { isTimeText } from './parseTimeOfDay';
import { getFilledCells, type Row } from './row';
import { hasListMarker, splitLine } from './splitLine';

const TOTAL_LABEL =
  /^(?:(?:grand |sub-? ?)?totals?|sum|summe|gesamt)(?: (?:running |run ?|show )?(?:time|duration|length|minutes|mins?))?(?: ?\(\w+\))?(?:[ :=–—(-]+|$)/i;
const DOCUMENT_NAME =
  /\b(agenda|rundown|running order|run ?sheet|run of show|order of service|schedule|programme|set ?list)\b/i;
/** Also found in song titles, so it counts only above rows with times. */
const EVENT_NAME =
  /\b(conference|summit|service|concert|festival|gala|20\d\d|(mon|tues|wednes|thurs|fri|satur|sun)day)\b(?! [a-z])/i;

/** The header of a column of titles. Above rows with times, it is a segment. */
const TITLE_HEADING = /^(song|segment|item|session|topic)$/i;

/** "Total" alone or with its time, but not a title such as "Sum 41 - 5 min". */
export const isTotalRow = (row: Row) => {
  const label = getFilledCells(row).find(cell => !isTimeText(cell)) ?? '';
  const value = label.replace(TOTAL_LABEL, '').replace(/\)$/, '');
  return TOTAL_LABEL.test(label) && (value === '' || isTimeText(value));
};

const hasTime = (row: Row) =>
  row.cells.some(cell => {
    const { leading, trailing } = splitLine(cell);
    return isTimeText(cell) || leading || trailing;
  });

const isListItem = (row: Row) => hasListMarker(row.text);

const hasLeadingTime = ({ cells: [cell = ''] }: Row) =>
  isTimeText(cell) || splitLine(cell).leading !== undefined;

/** Whether `row`, which has no time, names the rows below it. */
const isTitleRow = (row: Row, rowsBelow: Row[]) => {
  const [nextRow, secondRow] = rowsBelow;
  if (!nextRow || isListItem(row)) return false;
  const text = getFilledCells(row).join(' ');
  const role = readHeadingRole(text);
  if (
    role === 'title' ||
    /^#+ |:$|^(song|segment|item|session|topic)s$/i.test(text) ||
    isHeader(row.text.split(/ [-–—] | {2,}/)) ||
    rowsBelow.every(isListItem)
  ) {
    return true;
  }
  const isAboveGap =
    nextRow.number > row.number + 1 &&
    (!secondRow || secondRow.number === nextRow.number + 1);
  if (!hasTime(nextRow)) {
    return DOCUMENT_NAME.test(text) || TITLE_HEADING.test(text);
  }
  return (
    DOCUMENT_NAME.test(text) ||
    EVENT_NAME.test(text) ||
    isAboveGap ||
    rowsBelow.every(hasLeadingTime) ||
    rowsBelow.every(({ cells }) => cells.length > row.cells.length)
  );
};

/**
 * The number of title rows at the top of a table with no header. A row that
 * shows no sign of being one is a segment with no duration.
 */
export const countTitleRows = (rows: Row[]) => {
  let titleRowCount = 0;
  for (const [index, row] of rows.slice(0, MAX_TITLE_ROW_COUNT).entries()) {
    if (hasTime(row)) break;
    const rowsBelow = rows.slice(index + 1);
    if (isTitleRow(row, rowsBelow)) titleRowCount = index + 1;
  }
  return titleRowCount;
};

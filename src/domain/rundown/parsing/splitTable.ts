import { findHeaderIndex } from './headings';
import { isTimeText } from './parseTimeOfDay';
import { getFilledCells, type Row } from './row';
import { splitLine } from './splitLine';
import { splitRows } from './splitRows';

/** Excel's hint for the delimiter, on the first line. */
const DELIMITER_HINT = /^"?sep=([,;|\t])"?[ ,;\t]*(?=\n)/i;
/** The delimiters that are also punctuation, by priority. */
const PUNCTUATION_DELIMITERS = [';', '|', ','];
const SAMPLE_ROW_COUNT = 50;
/** "Welcome - 7,5" is one line of a list, and not two cells. */
const DECIMAL_COMMA_ENDING = /( [-–—] |: | \()\d+,\d{1,2}[ a-z.)]*$/;
/** As in the title "10,000 Reasons". */
const THOUSANDS_SEPARATOR = /^\d{1,3},\d{3} /;

const countTimedRows = (rows: Row[]) =>
  rows.slice(0, SAMPLE_ROW_COUNT).filter(row => {
    const cells = getFilledCells(row);
    return (
      cells.length > 1 &&
      cells.some(isTimeText) &&
      !DECIMAL_COMMA_ENDING.test(row.text) &&
      (!THOUSANDS_SEPARATOR.test(row.text) || cells.slice(1).some(isTimeText))
    );
  }).length;

const countTimedLines = (rows: Row[]) =>
  rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map(row => splitLine(row.cells[0] ?? ''))
    .filter(line => line.leading || line.trailing).length;

/**
 * Splits at the delimiter that reveals a header or the most times. The lines
 * of a text list come back as rows of one cell.
 */
export const splitTable = (text: string): Row[] => {
  const hintedDelimiter = DELIMITER_HINT.exec(text)?.[1];
  if (hintedDelimiter) {
    return splitRows(text.replace(DELIMITER_HINT, ''), hintedDelimiter);
  }

  const tabbedRows = splitRows(text, '\t');
  const tables = [
    tabbedRows,
    ...PUNCTUATION_DELIMITERS.filter(delimiter => text.includes(delimiter)).map(
      delimiter => splitRows(text, delimiter),
    ),
  ];
  const tableWithHeader = tables.find(rows => findHeaderIndex(rows) >= 0);
  if (tableWithHeader) return tableWithHeader;

  const best = tables
    .map(rows => ({ rows, timedRowCount: countTimedRows(rows) }))
    .reduce((a, b) => (b.timedRowCount > a.timedRowCount ? b : a));
  return best.timedRowCount > countTimedLines(tabbedRows) / 2
    ? best.rows
    : tabbedRows;
};

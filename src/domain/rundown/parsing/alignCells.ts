import { isDurationText } from './parseDuration';
import { isTimeText } from './parseTimeOfDay';
import { getFilledCells, type Row } from './row';
import { splitLine } from './splitLine';

const EXTRA_CELL_ERROR =
  'It has more cells than the other rows. Put a value that holds a comma in quotation marks.';

const flagExtraCells = (
  rows: Row[],
  cellCount: number,
  isUnexpected: (cell: string) => boolean,
) =>
  rows.map(row =>
    row.cells.slice(cellCount).some(isUnexpected)
      ? { ...row, error: EXTRA_CELL_ERROR }
      : row,
  );

/** A second cell such as "30" is more likely a value of its own. */
const SPLIT_DECIMAL = /^\d+,(?:\d|25|50|75)(?!\d)/;

/**
 * Rejoins a "7,5" that a comma delimiter has split, in a row that has one cell
 * more than `cellCount` and no other pair of cells that could be the cause.
 */
const joinSplitDecimal = (row: Row, cellCount: number): Row => {
  if (row.cells.length !== cellCount + 1) return row;
  const [match, otherMatch] = row.cells
    .map((cell, index) => ({ index, text: `${cell},${row.cells[index + 1]}` }))
    .filter(
      ({ text }) =>
        SPLIT_DECIMAL.test(text) &&
        isDurationText(text) &&
        row.text.includes(text),
    );
  if (!match || otherMatch) return row;
  const cells = [...row.cells];
  cells.splice(match.index, 2, match.text);
  return { ...row, cells };
};

/** A cell with no heading means that an unquoted comma has shifted the row. */
export const alignWithHeader = (rows: Row[], { cells: headings }: Row) =>
  flagExtraCells(
    rows.map(row => joinSplitDecimal(row, headings.length)),
    headings.length,
    cell => cell !== '',
  );

const isTitleThenTime = (cells: string[]) =>
  cells.length > 1 && cells.findIndex(isTimeText) === cells.length - 1;

/** Reads a typed row as a title and a time, however it separates them. */
const toTitleAndTime = (row: Row): Row => {
  const cells = getFilledCells(row);
  if (isTitleThenTime(cells)) {
    return {
      ...row,
      cells: [cells.slice(0, -1).join(', '), ...cells.slice(-1)],
    };
  }
  const { trailing } = splitLine(cells.length === 1 ? (cells[0] ?? '') : '');
  return trailing?.isSeparated
    ? { ...row, cells: [trailing.rest, trailing.text] }
    : row;
};

/**
 * A spreadsheet gives each row the same number of cells. Typed rows differ:
 * they line up with extra tabs, or have commas in their titles.
 */
export const alignWithoutHeader = (typedRows: Row[]) => {
  const minCellCount = Math.min(
    ...typedRows.map(row => row.cells.length).filter(count => count > 1),
  );
  const rows = typedRows.map(row => joinSplitDecimal(row, minCellCount));
  if (new Set(rows.map(row => row.cells.length)).size === 1) return rows;
  const pairCount = rows
    .map(getFilledCells)
    .filter(cells => cells.length === 2 && isTitleThenTime(cells)).length;
  const multiCellRowCount = rows.filter(row => row.cells.length > 1).length;
  return pairCount > 0 && pairCount >= multiCellRowCount / 2
    ? flagExtraCells(rows.map(toTitleAndTime), 2, isTimeText)
    : rows;
};

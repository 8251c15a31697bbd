import { succeed, type Result } from '../../result';
import { alignWithHeader, alignWithoutHeader } from './alignCells';
import { findHeaderIndex } from './headings';
import { countTitleRows, isTotalRow } from './nonSegmentRows';
import { resolveColumns } from './resolveColumns';
import type { Columns, Row } from './row';
import { LIST_TITLE_INDEX, splitList } from './splitList';

type Table = {
  /** The rows that stand for segments. */
  rows: Row[];
  columns: Result<Columns>;
};

const readWithHeader = (header: Row, rowsBelow: Row[]): Table => {
  // A sheet that is made for printing repeats its header.
  const rows = alignWithHeader(
    rowsBelow.filter(row => row.text !== header.text),
    header,
  );
  return { rows, columns: resolveColumns(rows, header.cells) };
};

const readWithoutHeader = (allRows: Row[]): Table => {
  const rows = alignWithoutHeader(allRows.slice(countTitleRows(allRows)));
  const isList = rows.every(row => row.cells.length === 1);
  const columns = isList
    ? succeed<Columns>({ title: 0 })
    : resolveColumns(rows, []);
  if (!columns.ok) return { rows, columns };
  const { title = 0, duration, start } = columns.value;
  if (duration !== undefined || start !== undefined) return { rows, columns };

  const listRows = splitList(rows, title);
  return {
    rows: listRows,
    columns: resolveColumns(listRows, [], LIST_TITLE_INDEX),
  };
};

/** Leaves out title, header and total rows, and finds the columns' roles. */
export const readTable = (allRows: Row[]): Table => {
  const headerIndex = findHeaderIndex(allRows);
  const header = allRows[headerIndex];
  const rows = allRows
    .slice(headerIndex + 1)
    .filter((row, index) => index === 0 || !isTotalRow(row));
  return header ? readWithHeader(header, rows) : readWithoutHeader(rows);
};

import type { DurationUnit } from './parseDuration';

/** A row with content. Its cells are trimmed, and each is on one line. */
export type Row = {
  /** Counts from 1 and includes empty rows, as a spreadsheet does. */
  number: number;
  /** The row as the user wrote it. */
  text: string;
  cells: string[];
  /** Set by a step that found the row unreadable. */
  error?: string;
};

export type ColumnRole =
  'title' | 'duration' | 'start' | 'end' | 'firstPage' | 'pageTotal';

/** The cell index of each role that the table has. */
export type Columns = Partial<Record<ColumnRole, number>> & {
  durationUnit?: DurationUnit;
};

export const getCell = (row: Row, index: number | undefined) =>
  index === undefined ? '' : (row.cells[index] ?? '');

export const getFilledCells = (row: Row) => row.cells.filter(Boolean);

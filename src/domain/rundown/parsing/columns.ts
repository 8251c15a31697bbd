import { MAX_SEGMENT_COUNT } from '../../limits';
import { isBlankField } from '../segmentFields';
import { readHeadingRole } from './headings';
import { isTimeText } from './parseTimeOfDay';
import { getCell, type Row } from './row';

export type Column = {
  index: number;
  heading: string;
  role: ReturnType<typeof readHeadingRole>;
  /** One per row. */
  cells: string[];
  /** The cells that are not blank. */
  values: string[];
  timeShare: number;
};

/** Such as "5 perc", whose unit `parseDuration` doesn't know. */
const NUMBER_WITH_WORD = /^\d+(?: [a-z]{3,10}| ?[^ -~]{1,10})\.?$/i;
const HAS_LETTER = /[^\d\s.,:/#()•◦▪·*–—-]/;

/** Reads only as many rows as a rundown holds. */
export const readColumns = (allRows: Row[], headings: string[]): Column[] => {
  const rows = allRows.slice(0, MAX_SEGMENT_COUNT + 1);
  const length = Math.max(...rows.map(row => row.cells.length));
  return Array.from({ length }, (_, index) => {
    const heading = headings[index] ?? '';
    const cells = rows.map(row => (row.error ? '' : getCell(row, index)));
    const values = cells.filter(cell => !isBlankField(cell));
    const timeShare = values.filter(isTimeText).length / (values.length || 1);
    const role = readHeadingRole(heading);
    return { index, heading, role, cells, values, timeShare };
  });
};

/** The first column of text, passing over one that repeats, such as a day. */
export const findTitleColumn = (columns: Column[]) => {
  const textColumns = columns.filter(
    ({ values, timeShare }) =>
      timeShare <= 0.5 &&
      values.some(value => HAS_LETTER.test(value) && !isTimeText(value)),
  );
  const wordColumns = textColumns.filter(({ timeShare }) => timeShare < 0.5);
  const candidates = wordColumns.length > 0 ? wordColumns : textColumns;
  return (
    columns.find(({ role }) => role === 'title') ??
    candidates.find(({ role }) => role === 'label') ??
    candidates.find(
      ({ role, values, cells }) =>
        role === undefined && new Set(values).size > cells.length / 2,
    ) ??
    candidates[0] ??
    columns.find(({ role }) => role === 'label')
  );
};

const isNumbering = ({ values }: Column) =>
  values.length > 1 &&
  values.every((value, index) => Number(value) === index + 1);

const hasUnknownUnits = ({ values }: Column) =>
  values.length > 0 && values.every(value => NUMBER_WITH_WORD.test(value));

/** The columns that hold times, although no heading says so. */
export const findUnnamedTimeColumns = (
  columns: Column[],
  titleIndex: number,
) => {
  const candidates = columns.filter(
    column =>
      column.role === undefined &&
      column.index !== titleIndex &&
      (column.timeShare > 0 || hasUnknownUnits(column)) &&
      !(column.index < titleIndex && isNumbering(column)),
  );
  const mostlyTimes = candidates.filter(({ timeShare }) => timeShare >= 0.5);
  return mostlyTimes.length > 0 ? mostlyTimes : candidates;
};

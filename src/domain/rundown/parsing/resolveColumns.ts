import { fail, succeed, type Result } from '../../result';
import { isBlankField } from '../segmentFields';
import {
  areEndTimes,
  areHoursAndMinutes,
  classifyTimes,
} from './classifyTimes';
import { readDurationUnit, readHeadingRole } from './headings';
import { isBareNumber } from './parseDuration';
import { isTimeText } from './parseTimeOfDay';
import { getCell, type Columns, type Row } from './row';

type Column = {
  index: number;
  heading: string;
  role: ReturnType<typeof readHeadingRole>;
  /** One per row. */
  cells: string[];
  /** The cells that are not blank. */
  values: string[];
  timeShare: number;
};

const MAX_COLUMN_COUNT = 50;
const HAS_LETTER = /[^\d\s.,:/#()•◦▪·*–—-]/;

const readColumns = (rows: Row[], headings: string[]): Column[] => {
  const columnCount = Math.max(...rows.map(row => row.cells.length));
  const length = Math.min(columnCount, MAX_COLUMN_COUNT);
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
const findTitleColumn = (columns: Column[]) => {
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

/** The columns that hold times, although no heading says so. */
const findUnnamedTimeColumns = (columns: Column[], titleIndex: number) => {
  const candidates = columns.filter(
    column =>
      column.role === undefined &&
      column.index !== titleIndex &&
      column.timeShare > 0 &&
      !(column.index < titleIndex && isNumbering(column)),
  );
  const mostlyTimes = candidates.filter(({ timeShare }) => timeShare >= 0.5);
  return mostlyTimes.length > 0 ? mostlyTimes : candidates;
};

/** Such as a "Minutes" column beside a "Seconds" column. */
const hasSplitDurations = (columns: Column[]) =>
  new Set(
    columns
      .filter(({ role }) => role === 'duration')
      .flatMap(({ heading }) => readDurationUnit(heading) ?? []),
  ).size > 1;

/** Of several candidates, the one with units, or else after the titles. */
const chooseDurationColumn = (
  candidates: Column[],
  titleIndex: number,
): Result<Column | undefined> => {
  const choices = [
    candidates.filter(({ values }) =>
      values.some(value => isTimeText(value) && !isBareNumber(value)),
    ),
    candidates.filter(({ index }) => index > titleIndex),
    candidates,
  ].find(columns => columns.length > 0);
  return choices && choices.length > 1
    ? fail(
        'More than one column could hold the durations. Add a header row that names one “Duration”.',
      )
    : succeed(choices?.[0]);
};

/**
 * Finds each role's column by its heading, or else by its values. `rows` must
 * not be empty. `titleIndex` is for a caller that knows the title's column.
 */
export const resolveColumns = (
  rows: Row[],
  headings: string[],
  titleIndex?: number,
): Result<Columns> => {
  const columns = readColumns(rows, headings);
  const findColumn = (role: Column['role']) =>
    columns.find(column => column.role === role);
  const title = titleIndex ?? findTitleColumn(columns)?.index;
  if (title === undefined)
    return fail(rows[0]?.error ?? 'No column holds the segments’ titles.');

  let start = findColumn('start');
  let end = findColumn('end');
  const namedDuration = findColumn('duration');
  if (hasSplitDurations(columns)) {
    return fail(
      'The durations are split over columns. Put each in one cell, like 3:30.',
    );
  }
  const timeColumns = columns.filter(({ role }) => role === 'time');
  if (!namedDuration && !start && timeColumns.length === 0) {
    timeColumns.push(...findUnnamedTimeColumns(columns, title));
  }

  const durationCandidates: Column[] = [];
  for (const column of timeColumns) {
    if (start && !end && areEndTimes(start.cells, column.cells)) {
      end = column;
      continue;
    }
    const nextCells = columns[column.index + 1]?.cells ?? [];
    const isStartExpected =
      column.index < title || areEndTimes(column.cells, nextCells);
    const kind = start
      ? 'duration'
      : classifyTimes(column.cells, isStartExpected);
    const hasEnd = kind === 'ambiguous' && areEndTimes(column.cells, nextCells);
    if (kind === 'start' || hasEnd || (namedDuration && !start)) {
      start = column;
    } else if (kind === 'duration') {
      durationCandidates.push(column);
    } else {
      return fail(
        'These could be start times or durations. Add “am” or “pm” to a start time, or “min” to a duration.',
      );
    }
  }

  const choice = chooseDurationColumn(durationCandidates, title);
  if (!choice.ok) return choice;
  const duration = namedDuration ?? choice.value;
  const isHoursAndMinutes =
    start &&
    duration &&
    areHoursAndMinutes(start.cells, duration.cells, end?.cells ?? []);
  return succeed({
    title,
    duration: duration?.index,
    durationUnit: isHoursAndMinutes
      ? 'hoursAndMinutes'
      : readDurationUnit(duration?.heading ?? ''),
    start: start?.index,
    end: end?.index,
    firstPage: findColumn('firstPage')?.index,
    pageTotal: findColumn('pageTotal')?.index,
  });
};

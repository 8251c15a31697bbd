import { fail, succeed, type Result } from '../../result';
import {
  areEndTimes,
  areHoursAndMinutes,
  classifyTimes,
  mayBeHoursAndMinutes,
} from './classifyTimes';
import {
  findTitleColumn,
  findUnnamedTimeColumns,
  readColumns,
  type Column,
} from './columns';
import { readDurationUnit } from './headings';
import { isBareNumber, type DurationUnit } from './parseDuration';
import { isTimeText } from './parseTimeOfDay';
import type { Columns, Row } from './row';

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

const resolveDurationUnit = (
  duration: Column | undefined,
  start: Column | undefined,
  end: Column | undefined,
): Result<DurationUnit | undefined> => {
  if (!duration) return succeed(undefined);
  if (
    start &&
    areHoursAndMinutes(start.cells, duration.cells, end?.cells ?? [])
  ) {
    return succeed('hoursAndMinutes');
  }
  const unit = readDurationUnit(duration.heading);
  return unit === undefined && mayBeHoursAndMinutes(duration.values)
    ? fail(
        'These durations could be hours and minutes, or minutes and seconds. Head the column “Duration (h:mm)” or “Duration (m:ss)”, or write units, like 45 min.',
      )
    : succeed(unit);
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
    const hasEndColumn = areEndTimes(column.cells, nextCells);
    const kind = start
      ? 'duration'
      : classifyTimes(column.cells, column.index < title || hasEndColumn);
    if (
      kind === 'start' ||
      (kind === 'ambiguous' && hasEndColumn) ||
      (namedDuration && !start)
    ) {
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
  const durationUnit = resolveDurationUnit(duration, start, end);
  if (!durationUnit.ok) return durationUnit;
  return succeed({
    title,
    duration: duration?.index,
    durationUnit: durationUnit.value,
    start: start?.index,
    end: end?.index,
    firstPage: findColumn('firstPage')?.index,
    pageTotal: findColumn('pageTotal')?.index,
  });
};

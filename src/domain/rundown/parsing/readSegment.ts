import { fail, succeed, type Result } from '../../result';
import {
  checkSegmentDuration,
  isBlankField,
  parseFirstPage,
  parseSegmentDuration,
  parseSegmentPageTotal,
  parseSegmentTitle,
} from '../segmentFields';
import type { SegmentDraft } from '../types';
import {
  measureInterval,
  parseTimeRange,
  type TimeOfDay,
} from './parseTimeOfDay';
import { quoteValue } from './quoteValue';
import { getCell, type Columns, type Row } from './row';

const failTimeOfDay = (text: string) =>
  fail(`${quoteValue(text)} isn’t a time of day. Try 9:30 or 2 pm.`);

const measureSegment = (start: TimeOfDay, end: TimeOfDay, error: string) => {
  const durationMs = measureInterval(start, end);
  return durationMs ? checkSegmentDuration(durationMs) : fail(error);
};

/** From the row's start time to its end time, or else to the next start. */
const readDurationFromTimes = (
  row: Row,
  rowsBelow: Row[],
  columns: Columns,
): Result<number | null> => {
  const startText = getCell(row, columns.start);
  const endText = getCell(row, columns.end);
  if (isBlankField(startText)) {
    return isBlankField(endText)
      ? succeed(null)
      : fail('It has an end time but no start time.');
  }
  const range = parseTimeRange(startText);
  if (!range) return failTimeOfDay(startText);

  const end = range.end ?? parseTimeRange(endText)?.start;
  if (end) {
    return measureSegment(range.start, end, 'It doesn’t end after it starts.');
  }
  if (!isBlankField(endText)) return failTimeOfDay(endText);

  const nextRow = rowsBelow.find(
    rowBelow => !isBlankField(getCell(rowBelow, columns.start)),
  );
  if (!nextRow) return succeed(null);
  const nextRange = parseTimeRange(getCell(nextRow, columns.start));
  return nextRange
    ? measureSegment(
        range.start,
        nextRange.start,
        `Row ${nextRow.number} doesn’t start after it, so it has no duration.`,
      )
    : fail(`Its duration depends on the start time in row ${nextRow.number}.`);
};

export const readSegment = (
  row: Row,
  rowsBelow: Row[],
  columns: Columns,
): Result<SegmentDraft> => {
  if (row.error) return fail(row.error);
  const title = parseSegmentTitle(getCell(row, columns.title));
  if (!title.ok) return title;

  const durationText = getCell(row, columns.duration);
  const duration = isBlankField(durationText)
    ? readDurationFromTimes(row, rowsBelow, columns)
    : parseSegmentDuration(durationText, columns.durationUnit);
  if (!duration.ok) return duration;

  const firstPage = parseFirstPage(getCell(row, columns.firstPage));
  if (!firstPage.ok) return firstPage;
  const pageTotal = parseSegmentPageTotal(
    getCell(row, columns.pageTotal),
    firstPage.value,
  );
  if (!pageTotal.ok) return pageTotal;

  return succeed({
    title: title.value,
    durationMs: duration.value,
    firstPage: firstPage.value,
    pageTotal: pageTotal.value,
  });
};

const END_LABEL =
  /^(?:(?:show |event )?(?:ends?|finish)|end of (?:show|day|event)|ende|fin|)\.?$/i;

/** A last row that holds only the show's end time or its total. */
export const isClosingRow = (
  row: Row,
  columns: Columns,
  totalDurationMs: number,
) => {
  const title = getCell(row, columns.title);
  if (!END_LABEL.test(title) || totalDurationMs === 0) return false;
  const duration = parseSegmentDuration(
    getCell(row, columns.duration),
    columns.durationUnit,
  );
  if (!duration.ok) return false;
  return duration.value === null
    ? parseTimeRange(getCell(row, columns.start))?.end === null &&
        isBlankField(getCell(row, columns.end))
    : title === '' && duration.value === totalDurationMs;
};

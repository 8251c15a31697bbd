import { MAX_SEGMENT_COUNT } from '../limits';
import { isClosingRow, readSegment } from './parsing/readSegment';
import { readTable } from './parsing/readTable';
import type { Row } from './parsing/row';
import { splitTable } from './parsing/splitTable';
import { sumDurations } from './segments';
import type { SegmentDraft } from './types';

export type RundownError = {
  /** Counts from 1, empty rows included. Null if the whole text is refused. */
  row: number | null;
  /** The row as the user wrote it. */
  text: string;
  message: string;
};

type ParsedRundown = {
  segments: SegmentDraft[];
  errors: RundownError[];
};

export const MAX_TEXT_LENGTH = 100_000;
const MAX_LINE_COUNT = 2000;

const TOO_LONG_ERROR: RundownError = {
  row: null,
  text: '',
  message: `That is too much text. Copy only the rundown’s rows and columns, up to ${MAX_SEGMENT_COUNT} segments.`,
};

const toError = ({ number, text }: Row, message: string): RundownError => ({
  row: number,
  text,
  message,
});

/** Returns null if `text` is too long to parse. */
const splitText = (text: string) => {
  if (text.length > MAX_TEXT_LENGTH) return null;
  const lines = text.replace(/^\uFEFF/, '').split(/\r\n|[\r\n\u2028\u2029]/);
  return lines.length > MAX_LINE_COUNT ? null : splitTable(lines.join('\n'));
};

/** Also returns the numbers of the rows that gave a segment or an error. */
const readRows = (allRows: Row[]) => {
  const { rows, columns } = readTable(allRows);
  const segments: SegmentDraft[] = [];
  const errors: RundownError[] = [];
  const rowNumbers = new Set(rows.map(row => row.number));

  for (const [index, row] of rows.entries()) {
    if (!columns.ok) {
      errors.push(toError(row, columns.message));
      break;
    }
    const isLast = index === rows.length - 1;
    if (isLast && isClosingRow(row, columns.value, sumDurations(segments))) {
      rowNumbers.delete(row.number);
      break;
    }
    if (segments.length === MAX_SEGMENT_COUNT) {
      const message = `A rundown holds ${MAX_SEGMENT_COUNT} segments, so this row and any below it don’t fit.`;
      errors.push(toError(row, message));
      break;
    }
    const segment = readSegment(row, rows.slice(index + 1), columns.value);
    if (segment.ok) segments.push(segment.value);
    else errors.push(toError(row, segment.message));
  }
  return { segments, errors, rowNumbers };
};

/** Reads a table or a text list. Never throws. */
export const parseRundown = (text: string): ParsedRundown => {
  const rows = splitText(text);
  if (!rows) return { segments: [], errors: [TOO_LONG_ERROR] };
  const { segments, errors } = readRows(rows);
  return { segments, errors };
};

/** The rows that `parseRundown` takes for a title, a header or a total. */
export const findSkippedRows = (text: string) => {
  const rows = splitText(text) ?? [];
  const { rowNumbers } = readRows(rows);
  return rows.filter(row => !rowNumbers.has(row.number));
};

import Papa from 'papaparse';
import type { Row } from './row';

/** No content, a drawn rule, or the code fence around a chat message's table. */
const EMPTY_ROW = /^(```\w*)?[\s,;_=*:|–—-]*$/;
const ZERO_WIDTH_CHARACTERS = /[\u200B\u200E\u200F\uFEFF]/g;
const IRREGULAR_WHITESPACE = /\s{2,}|[^\S ]/g;
const MARKDOWN_BOLD = /\*\*([^*]+)\*\*/g;
/** Bounds the work on a row. Cells past it are ignored. */
const MAX_CELL_COUNT = 50;

type CsvRecord = { cells: string[]; error?: string };

const parseCsv = (text: string, delimiter: string, ignoreQuotes = false) =>
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    fastMode: ignoreQuotes || undefined,
  });

/** A title such as `"Heroes" live` starts with a quote that is only text. */
const parseLine = (line: string, delimiter: string): CsvRecord => {
  const { data, errors } = parseCsv(line, delimiter);
  if (errors.length === 0) return { cells: data[0] ?? [] };
  const cells = parseCsv(line, delimiter, true).data[0] ?? [];
  const hasUnpairedQuote = line.split('"').length % 2 === 0;
  return hasUnpairedQuote
    ? { cells, error: 'A quotation mark is opened and never closed.' }
    : { cells };
};

const parseRecords = (text: string, delimiter: string): CsvRecord[] => {
  const { data, errors } = parseCsv(text, delimiter);
  // After a stray quote, papaparse reads the following rows as one cell.
  return errors.length === 0
    ? data.map(cells => ({ cells }))
    : text.split('\n').map(line => parseLine(line, delimiter));
};

const cleanCell = (cell: string) =>
  cell.replace(MARKDOWN_BOLD, '$1').replace(IRREGULAR_WHITESPACE, ' ').trim();

/** `text` must have "\n" line endings. Empty rows are counted but left out. */
export const splitRows = (text: string, delimiter: string): Row[] => {
  // papaparse takes a quote as an opening one only right after the delimiter.
  const spaceBeforeQuote = new RegExp(`(^|[${delimiter}]) +(?="[^"])`, 'gm');
  const joiner = delimiter === '\t' ? '   ' : delimiter;
  const csv = text
    .replace(ZERO_WIDTH_CHARACTERS, '')
    .replace(spaceBeforeQuote, '$1');
  return parseRecords(csv, delimiter)
    .map(({ cells, error }, index) => ({
      number: index + 1,
      text: cells.join(joiner).trim(),
      cells: cells.slice(0, MAX_CELL_COUNT).map(cleanCell),
      error,
    }))
    .filter(row => !EMPTY_ROW.test(row.text));
};

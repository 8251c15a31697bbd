import Papa from 'papaparse';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';
import { formatClock, formatDuration } from '../timer/format';
import type { Report } from './report';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

const HEADINGS = [
  'Segment',
  'Planned',
  'Actual',
  // A number, since Excel cannot show a negative time.
  'Difference (seconds)',
  'Started',
  'Ended',
];

/** Always "h:mm:ss", since a spreadsheet reads "5:00" as five hours. */
const formatDurationCell = (durationMs: number | null) => {
  if (durationMs === null) return null;
  const text = formatDuration(durationMs);
  return durationMs < HOUR_MS ? `0:${text.padStart(5, '0')}` : text;
};

const toSeconds = (durationMs: number | null) =>
  durationMs === null ? null : durationMs / SECOND_MS;

export const formatReportCsv = (report: Report, utcOffsetMinutes: number) => {
  const formatInstantCell = (instant: number | null = null) =>
    instant === null
      ? null
      : formatClock(instant, { utcOffsetMinutes, hour12: false });
  const total = { ...report, title: 'Total', run: null };
  const data = [...report.rows, total].map(row => [
    row.title,
    formatDurationCell(row.plannedMs),
    formatDurationCell(row.actualMs),
    toSeconds(row.differenceMs),
    formatInstantCell(row.run?.startedAt),
    formatInstantCell(row.run?.endedAt),
  ]);
  const csv = Papa.unparse(
    { fields: HEADINGS, data },
    // A quoted title stays one cell where Excel splits at semicolons.
    { escapeFormulae: true, quotes: [true] },
  );
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
};

/** Such as "Spring conference report 2027-03-12.csv". */
export const formatReportFileName = (
  sessionName: string,
  instant: number,
  utcOffsetMinutes: number,
) => {
  const name = sessionName.replace(/[\s\\/:*?"<>|#%.]+/g, ' ').trim();
  const date = new Date(instant + utcOffsetMinutes * MINUTE_MS)
    .toISOString()
    .slice(0, 10);
  return `${name || 'Show'} report ${date}.csv`;
};

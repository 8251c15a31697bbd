import Papa from 'papaparse';
import {
  atMinute,
  buildRundownState,
  loadByTitle,
  playChanges,
} from '../../../test/support/rundownState';
import { startTimer } from '../changes/timerChanges';
import { parseRundown } from './parseRundown';
import { createReport } from './report';
import { formatReportCsv, formatReportFileName } from './reportCsv';

const state = playChanges(
  buildRundownState(),
  [0, loadByTitle('Welcome')],
  [4.5, loadByTitle('Talk', false)],
  [6, startTimer()],
);
const report = createReport(state, atMinute(10));

test('compares only the segments that have ended', () => {
  expect(report.rows).toMatchObject([
    { actualMs: 270_000, differenceMs: -30_000 },
    { actualMs: 240_000, differenceMs: null },
    { actualMs: null, differenceMs: null },
  ]);
});

test('counts the walk-on as a gap', () => {
  expect(report).toMatchObject({ actualMs: 510_000, gapMs: 90_000 });
});

test('writes a CSV file that Excel reads as UTF-8, with h:mm:ss times', () => {
  expect(formatReportCsv(report, 60).split('\r\n')).toEqual([
    '\uFEFF"Segment",Planned,Actual,Difference (seconds),Started,Ended',
    '"Welcome",0:05:00,0:04:30,-30,11:00:00,11:04:30',
    '"Talk",0:20:00,0:04:00,,11:06:00,',
    '"Close",0:05:00,,,,',
    '"Total",0:30:00,0:08:30,-30,,',
    '',
  ]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=A1,"B"'])(
  'keeps the title %j as text',
  title => {
    const csv = formatReportCsv(
      { ...report, rows: [{ ...report.rows[0], title }] },
      0,
    );
    expect(Papa.parse(csv).data[1][0]).toBe(`'${title}`);
  },
);

test('can be pasted back as the same rundown', () => {
  expect(state.rundown.segments).toMatchObject(
    parseRundown(formatReportCsv(report, 0)).segments,
  );
});

test.each([
  ['../Act 1: "Storm"', 'Act 1 Storm report 2027-01-10.csv'],
  ['', 'Show report 2027-01-10.csv'],
])('names the file safely for the session %j', (name, fileName) => {
  expect(formatReportFileName(name, atMinute(0), 0)).toBe(fileName);
});

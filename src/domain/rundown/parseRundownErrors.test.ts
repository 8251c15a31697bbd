import { findSkippedRows, parseRundown } from './parseRundown';

test.each([
  [
    'an unreadable duration',
    'Title,Duration\nA,5\n\nB,soon',
    4,
    /“soon” isn’t a duration/,
  ],
  ['an unreadable duration with no header', 'A,5\nB,soon', 2, /“soon”/],
  ['a mistyped unit in a list', 'A - 5 min\nB - 5 mni', 2, /“5 mni”/],
  ['a duration in words', 'A - five min', 1, /“five min”/],
  ['a range of durations', 'A - 5 min\nB - 5-10 min', 2, /“5-10 min”/],
  ['a range of durations in words', 'A - 10 to 15 min', 1, /“10 to 15 min”/],
  [
    'a duration in a phrase',
    'A - 5 min\nB - half an hour',
    2,
    /“half an hour”/,
  ],
  ['two segments on one line', 'A 5 min, B 20 min', 1, /own line/],
  ['a negative duration', 'A,5\nB,-5', 2, /“-5”/],
  ['a duration that is too short', 'A,5\nB,0', 2, /from 0:05 to 9:59:59/],
  ['a duration that is too long', 'A,5\nB,10h', 2, /not 10:00:00/],
  ['a decimal that may be m.ss', 'A,5\nB,3.45', 2, /two ways/],
  [
    'a verse that may be a duration',
    'A - 5 min\nJohn 3:16\nC - 5 min',
    2,
    /part of the title/,
  ],
  [
    '13 hours between two times',
    'Title,Start,End\nA,8:00,21:00',
    2,
    /not 13:00:00/,
  ],
  [
    'far-apart times before the titles',
    '9:00,A\n14:00,B\n19:00,C',
    1,
    /start times or durations/,
  ],
  [
    'minutes and seconds in two columns',
    'Title,Minutes,Seconds\nA,3,30',
    2,
    /split over columns/,
  ],
  ['a missing title', 'A,5\n,10\nC,5', 2, /title/],
  ['a long title', `A,5\n${'x'.repeat(61)},5`, 2, /1 too many/],
  ['an extra cell', 'Title,Duration\nA,7,30', 2, /more cells/],
  ['an extra cell with no header', 'A,5\nB,7,30\nC,5', 2, /more cells/],
  [
    'a decimal comma in one of two cells',
    'Title,Duration,Page\nA,7,5,3',
    2,
    /more cells/,
  ],
  ['an unknown unit with no header', 'A\t5 perc\nB\t', 1, /“5 perc”/],
  [
    'a hyphenated number in a timed list',
    'A - 5 min\nCOVID-19',
    2,
    /part of the title/,
  ],
  [
    'durations that may be h:mm',
    'Title,Duration\nA,0:05\nB,0:45\nC,1:00',
    2,
    /hours and minutes/,
  ],
  [
    'times that rise in long steps',
    'A,9:00\nB,9:15\nC,11:30\nD,13:30',
    1,
    /start times or durations/,
  ],
  ['an unclosed quote', 'A,5\n"B,5\nC,5', 2, /never closed/],
  [
    'an end before its start',
    'Title,Start,End\nA,10:00,9:30',
    2,
    /doesn’t end after/,
  ],
  [
    'start times out of order',
    'Start,Title\n10:00,A\n9:30,B',
    2,
    /Row 3 doesn’t start after/,
  ],
  [
    'a page above its total',
    'Title,First page,Pages\nA,12,10',
    2,
    /from 12 to 9999/,
  ],
  [
    'times that may be starts or durations',
    'A,2:00\nB,2:30\nC,3:00',
    1,
    /start times or durations/,
  ],
  [
    'two columns that may be durations',
    'A,5,12\nB,10,30',
    1,
    /More than one column/,
  ],
])('reports %s with its row number', (_, text, row, message) => {
  expect(parseRundown(text).errors).toEqual([
    { row, text: expect.any(String), message: expect.stringMatching(message) },
  ]);
});

test('reads the rows around an unreadable one', () => {
  const { segments } = parseRundown('A,5\n"B,5\nC,5');
  expect(segments.map(({ title }) => title)).toEqual(['A', 'C']);
});

test('does not guess the duration before an unreadable start time', () => {
  const { errors } = parseRundown('Start,Title\n9:00,A\nlater,B\n10:00,C');
  expect(errors.map(({ row }) => row)).toEqual([2, 3]);
});

test('reports the first row past 200 segments', () => {
  const { segments, errors } = parseRundown('Talk,5\n'.repeat(203));
  expect(segments).toHaveLength(200);
  expect(errors).toMatchObject([{ row: 201 }]);
});

test.each([
  ['characters', 'x'.repeat(100_001)],
  ['lines', 'x\n'.repeat(2001)],
])('refuses a text with too many %s', (_, text) => {
  expect(parseRundown(text)).toMatchObject({
    segments: [],
    errors: [{ row: null, message: expect.stringMatching(/too much text/) }],
  });
});

test.each(['', ' \n,,\n', 'Title,Duration'])('finds nothing in %j', text => {
  expect(parseRundown(text)).toEqual({ segments: [], errors: [] });
});

test('lists the title, header and total rows as skipped', () => {
  const rows = findSkippedRows('Agenda\n\nTitle,Min\nA,5\nB,soon\nTotal,5');
  expect(rows.map(({ number }) => number)).toEqual([1, 3, 6]);
});

import { readMinutes } from '../../../test/support/rundownText';
import { parseRundown } from './parseRundown';

describe('start times', () => {
  test.each([
    ['a header', 'Title,Start\nA,9:00\nB,9:20\nC,10:00'],
    ['no header', '9:00\tA\n9:20\tB\n10:00\tC'],
    ['times after the titles', 'A,9:00\nB,9:20\nC,10:00'],
    ['seconds', '09:00:00,A\n09:20:00,B\n10:00:00,C'],
    ['am and pm', '11:40 AM - A\n12:00 PM - B\n12:40 p.m. - C'],
    ['noon with no pm', '12:30 A\n12:50 B\n1:30 C'],
    ['midnight', '23:30 A\n23:50 B\n0:30 C'],
    ['“at”', 'A at 9:00\nB at 9:20\nC at 10:00'],
    ['French times', '9h00 A\n9h20 B\n10h C'],
    [
      'dates',
      'Start,Title\n2027-03-12 09:00,A\n2027-03-12 09:20,B\n2027-03-12 10:00,C',
    ],
  ])('with %s give each segment the time until the next', (_, text) => {
    expect(readMinutes(text)).toEqual([
      ['A', 20],
      ['B', 40],
      ['C', null],
    ]);
  });
});

describe('titles', () => {
  test.each([
    ['Questions, answers - 10 min', 'Questions, answers'],
    ['"Questions, answers",10', 'Questions, answers'],
    ['Check-in - part 2 - 10', 'Check-in - part 2'],
    ['Act 1,10', 'Act 1'],
    ['John 3:16 - 10:00', 'John 3:16'],
    ['"Heroes" live\t10', '"Heroes" live'],
    ['"Two\nlines",10', 'Two lines'],
    ['Keynote - 10:00 - Guest', 'Keynote - Guest'],
    ['Total Eclipse - 10 min', 'Total Eclipse'],
    ['Keynote (10 min) - Main hall', 'Keynote - Main hall'],
    ['Keynote (10 min) with guests', 'Keynote with guests'],
    ['Music ca. 1900 - 10 min', 'Music ca. 1900'],
    ['"10,000 Reasons",10', '10,000 Reasons'],
    ['<b>=SUM(A1)</b>;10', '<b>=SUM(A1)</b>'],
    ['終わり 🎤\t１０', '終わり 🎤'],
  ])('keeps the title in %j', (text, title) => {
    expect(readMinutes(text)).toEqual([[title, 10]]);
  });

  test('keeps an unquoted comma in a typed table', () => {
    expect(readMinutes('Welcome, 5\nQuestions, answers, 10')).toEqual([
      ['Welcome', 5],
      ['Questions, answers', 10],
    ]);
  });

  test('reads a set list as titles with no durations', () => {
    const titles = [
      'Time',
      'Hello, Goodbye',
      'Psalm 23',
      '1979',
      'Hits of the 90s',
      '10,000 Reasons',
      'Blink-182',
      'Python in 10 minutes',
      'Help - 1965',
      '5 Seconds of Summer',
    ];
    expect(readMinutes(titles.join('\n'))).toEqual(
      titles.map(title => [title, null]),
    );
  });

  test('keeps decades in a list that is mostly decades', () => {
    expect(readMinutes('Hits of the 80s\nBack to the 90s')).toEqual([
      ['Hits of the 80s', null],
      ['Back to the 90s', null],
    ]);
  });

  test('keeps a last segment called “End” that has a duration', () => {
    expect(readMinutes('Start,Title,Min\n9:00,A,5\n9:05,End,5')[1]).toEqual([
      'End',
      5,
    ]);
  });

  test.each(['Walk-in music', 'Song'])(
    'keeps a first row %j that only lacks a duration',
    title => {
      expect(readMinutes(`${title},\nWelcome,5\nTalk,20`)[0]).toEqual([
        title,
        null,
      ]);
    },
  );

  test('keeps a verse as a title if the line ends in a dash', () => {
    expect(readMinutes('Welcome - 5 min\nJohn 3:16 -')[1]).toEqual([
      'John 3:16',
      null,
    ]);
  });

  test('does not take a tempo for a duration', () => {
    expect(readMinutes('Song,Key,BPM\nOpener,G,120')).toEqual([
      ['Opener', null],
    ]);
  });
});

test('does not take a title that starts with “Sum” for a total', () => {
  expect(readMinutes('Opener - 3 min\nSum 41 - 5 min')).toHaveLength(2);
});

test.each([
  ['22:00,5:00', 420],
  ['9:00 am,5:00 pm', 480],
  ['1:00,2:00 pm', 60],
])('measures the times %s as %i minutes', (times, minutes) => {
  expect(readMinutes(`Title,Start,End\nA,${times}`)).toEqual([['A', minutes]]);
});

test.each([
  'Welcome - 7,5',
  'Title,Duration\nWelcome,7,5',
  'Title,Duration,Speaker\nWelcome,7,5,Host',
  'Welcome, 7,5 min\nTalk, 20 min',
  '7,5,Welcome\n20,Talk',
])('reads the decimal comma in %j', text => {
  expect(readMinutes(text)[0]).toEqual(['Welcome', 7.5]);
});

test('reads short durations under an “m:ss” heading as seconds', () => {
  const text = 'Title,Duration (m:ss)\nA,0:30\nB,0:45\nC,1:00';
  expect(readMinutes(text)[0]).toEqual(['A', 0.5]);
});

test('reads rising durations in hours before the titles as durations', () => {
  expect(readMinutes('1h30,A\n2h,B')).toEqual([
    ['A', 90],
    ['B', 120],
  ]);
});

test('reads song lengths that happen to rise as durations', () => {
  expect(readMinutes('A,3:12\nB,3:30\nC,4:06')).toEqual([
    ['A', 3.2],
    ['B', 3.5],
    ['C', 4.1],
  ]);
});

test('reads the first page and the page total', () => {
  const text =
    'Title,Total pages,First page,Duration\nTalk,40.0,3,20\nBreak,,,5';
  expect(parseRundown(text).segments).toEqual([
    { title: 'Talk', durationMs: 1_200_000, firstPage: 3, pageTotal: 40 },
    { title: 'Break', durationMs: 300_000, firstPage: null, pageTotal: null },
  ]);
});

import { parseRundown } from './parseRundown';

const readMinutes = text => {
  const { segments, errors } = parseRundown(text);
  expect(errors).toEqual([]);
  return segments.map(({ title, durationMs }) => [
    title,
    durationMs === null ? null : durationMs / 60_000,
  ]);
};

const MORNING = [
  ['Welcome', 5],
  ['Keynote', 45],
  ['Break', 15],
];

describe('one rundown, written in different ways', () => {
  test.each([
    ['tabs', 'Welcome\t5\nKeynote\t45\nBreak\t15'],
    ['commas', 'Welcome,5\nKeynote,45\nBreak,15'],
    ['commas and spaces', 'Welcome, 5 min\nKeynote, 45 min\nBreak, 15 min'],
    ['semicolons', 'Welcome;5,0\nKeynote;45,0\nBreak;15,0'],
    [
      'a Markdown table',
      '| Item | Min |\n|---|--:|\n| Welcome | 5 |\n| Keynote | 45 |\n| Break | 15 |',
    ],
    [
      'a byte order mark and CRLF',
      '\uFEFFTitle,Duration\r\nWelcome,5\r\nKeynote,45\r\nBreak,15\r\n',
    ],
    ['a code fence', '```csv\nWelcome,5\nKeynote,45\nBreak,15\n```'],
    ['a delimiter hint', 'sep=;\nWelcome;5\nKeynote;45\nBreak;15'],
    ['quoted cells', '"Welcome","5"\n"Keynote", "45"\n"Break","15"'],
    [
      'non-breaking spaces',
      'Welcome\u00A0-\u00A05\u00A0min\nKeynote - 45\u202Fmin\nBreak - 15 min',
    ],
    ['durations first', '5,Welcome\n45,Keynote\n15,Break'],
    ['m:ss durations first', '5:00,Welcome\n45:00,Keynote\n15:00,Break'],
    [
      'a header in another order',
      'Length,Speaker,Session\n5,Host,Welcome\n45,Guest,Keynote\n15,,Break',
    ],
    [
      'a speaker’s name before the title',
      'Name,Title,Mins\nHost,Welcome,5\nGuest,Keynote,45\n,Break,15',
    ],
    ['a German header', 'Programmpunkt;Dauer\nWelcome;5\nKeynote;45\nBreak;15'],
    [
      'a header in seconds',
      'Title,Duration (s)\nWelcome,300\nKeynote,2700\nBreak,900',
    ],
    [
      'a header in h:mm',
      'Title,Duration (h:mm)\nWelcome,0:05\nKeynote,0:45\nBreak,0:15',
    ],
    [
      'durations under “Time”',
      'Item,Time\nWelcome,5:00\nKeynote,45:00\nBreak,15:00',
    ],
    [
      'title, empty and total rows',
      'Spring day,\n,\nTitle,Duration\nWelcome,5\n,\nKeynote,45\nBreak,15\nTotal,65',
    ],
    [
      'a title row and no header',
      'Our big day\nWelcome,5\nKeynote,45\nBreak,15',
    ],
    [
      'a padded title row and no header',
      'Spring conference\t\nWelcome\t5\nKeynote\t45\nBreak\t15',
    ],
    ['a total with no label', 'Welcome,5\nKeynote,45\nBreak,15\n,65'],
    [
      'a repeated header',
      'Title,Min\nWelcome,5\nTitle,Min\nKeynote,45\nBreak,15',
    ],
    ['a numbering column', '1,Welcome,5\n2,Keynote,45\n3,Break,15'],
    ['a day column', 'Mon,Welcome,5\nMon,Keynote,45\nMon,Break,15'],
    [
      'notes with line breaks',
      'Title\tMin\tNotes\nWelcome\t5\t"Mic 1\nLights"\nKeynote\t45\t\nBreak\t15\t',
    ],
    ['tabs typed to line up', 'Welcome\t\t5\nKeynote\t45\nBreak\t\t\t15'],
    ['a dashed list', 'Welcome - 5 min\nKeynote – 45 min\nBreak — 15'],
    [
      'a list in mixed styles',
      'Welcome: 5\nKeynote (45 min)\nBreak 15 minutes',
    ],
    [
      'a bulleted list',
      'Today:\n• Welcome - 5m\n• Keynote - 45m\n• Break - 15m\nTotal: 65 min',
    ],
    [
      'a numbered list',
      'Our big day\n1. Welcome 5:00\n2. Keynote 45:00\n3) Break 15:00',
    ],
    [
      'a word processor’s list',
      '1.\tWelcome - 5 min\n2.\tKeynote - 45 min\n3.\tBreak - 15 min',
    ],
    [
      'a list with durations first',
      '5 min Welcome\n45 min - Keynote\n(15 min) Break',
    ],
    [
      'a list under a header',
      'Title - Duration\nWelcome - 5\nKeynote - 45\nBreak - 15',
    ],
    [
      'start and end times',
      'Start,End,Title\n9:00,9:05,Welcome\n9:05,9:50,Keynote\n10:00,10:15,Break',
    ],
    [
      'start and end times with no header',
      'Welcome,9:00,9:05\nKeynote,9:05,9:50\nBreak,9:50,10:05',
    ],
    [
      'time ranges',
      '9:00 - 9:05,Welcome\n9:05–9:50,Keynote\n9:50 to 10:05,Break',
    ],
    [
      'a list of time ranges',
      '9:00-9:05 Welcome\n9:05 - 9:50 Keynote\n9:50–10:05: Break',
    ],
    [
      'a list that ends in time ranges',
      'Welcome 9:00 - 9:05\nKeynote 9:05 - 9:50\nBreak (9:50-10:05)',
    ],
    [
      'start times and a closing time',
      '09.00 Welcome\n09.05 Keynote\n09.50 Break\n10.05',
    ],
    [
      'start times and durations',
      '9:00,Welcome,5\n9:10,Keynote,45\n10:00,Break,15',
    ],
    [
      'start times and h:mm durations',
      'Time,Item,Duration\n9:00,Welcome,0:05\n9:05,Keynote,0:45\n9:50,Break,0:15',
    ],
  ])('reads %s', (_, text) => {
    expect(readMinutes(text)).toEqual(MORNING);
  });
});

describe('start times', () => {
  test.each([
    ['a header', 'Title,Start\nA,9:00\nB,9:20\nC,10:00'],
    ['no header', '9:00\tA\n9:20\tB\n10:00\tC'],
    ['times after the titles', 'A,9:00\nB,9:20\nC,10:00'],
    ['seconds', '09:00:00,A\n09:20:00,B\n10:00:00,C'],
    ['am and pm', '11:40 AM - A\n12:00 PM - B\n12:40 p.m. - C'],
    ['noon with no pm', '12:30 A\n12:50 B\n1:30 C'],
    ['midnight', '23:30 A\n23:50 B\n0:30 C'],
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
    ['Total Eclipse - 10 min', 'Total Eclipse'],
    ['Keynote (10 min) - Main hall', 'Keynote - Main hall'],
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
      'Help - 1965',
      '5 Seconds of Summer',
    ];
    expect(readMinutes(titles.join('\n'))).toEqual(
      titles.map(title => [title, null]),
    );
  });

  test('keeps a first row that only lacks a duration', () => {
    expect(readMinutes('Walk-in music,\nWelcome,5\nTalk,20')[0]).toEqual([
      'Walk-in music',
      null,
    ]);
  });

  test('does not take a tempo for a duration', () => {
    expect(readMinutes('Song,Key,BPM\nOpener,G,120')).toEqual([
      ['Opener', null],
    ]);
  });
});

test('reads a decimal comma in a list', () => {
  expect(readMinutes('Welcome - 7,5')).toEqual([['Welcome', 7.5]]);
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

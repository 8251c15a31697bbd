import { readMinutes } from '../../../test/support/rundownText';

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
    [
      'Markdown bold',
      '| **Welcome** | 5 |\n| Keynote | 45 |\n| Break | 15 |\n| **Total** | **65** |',
    ],
    ['estimates', 'Welcome ~5 min\nKeynote (approx. 45 min)\nBreak - ca. 15'],
    ['hyphens with no spaces', 'Welcome-5\nKeynote-45\nBreak- 15'],
    [
      'units in other languages',
      'Welcome;5 minuti\nKeynote;45分\nBreak;15 минут',
    ],
    [
      'start times and an “End” row',
      '9:00 Welcome\n9:05 Keynote\n9:50 Break\n10:05 End',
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
    ['spaces typed to line up', 'Welcome    5\nKeynote   45\nBreak     15'],
    ['dots typed to line up', 'Welcome ... 5\nKeynote ...... 45\nBreak ... 15'],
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

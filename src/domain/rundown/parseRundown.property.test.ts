import fc from 'fast-check';
import Papa from 'papaparse';
import * as v from 'valibot';
import { segmentSchema } from '../session/schema';
import { parseRundown } from './parseRundown';

const FRAGMENTS = [
  'Title',
  'Duration',
  'Start',
  'Total',
  'Talk',
  '9:00',
  '23:59',
  '5',
  '7,5',
  ' min',
  'h',
  ' - ',
  ' pm',
  ',',
  ';',
  '\t',
  '"',
  '\n',
  '\r\n',
  '(',
  ')',
  ' ',
  '🎤',
  'sep=',
];

const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc
    .array(fc.constantFrom(...FRAGMENTS), { maxLength: 40 })
    .map(fragments => fragments.join('')),
);

test('returns only valid segments for any text', () => {
  fc.assert(
    fc.property(anyText, text => {
      for (const segment of parseRundown(text).segments) {
        v.parse(segmentSchema, { id: 'a', ...segment });
      }
    }),
    { numRuns: 2000 },
  );
});

const WORDS = [
  'Welcome',
  'Q&A',
  'part 2',
  'check-in',
  'tea, cake',
  'the "big" idea',
  'one; two',
  'Åse 終',
  'news - live',
];

const anyRundown = fc.array(
  fc.record({
    title: fc
      .array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 3 })
      .map(words => words.join(' ')),
    minutes: fc.integer({ min: 1, max: 120 }),
  }),
  { minLength: 1, maxLength: 12 },
);

const formatClock = minutes =>
  `${Math.floor(minutes / 60) % 24}:${String(minutes % 60).padStart(2, '0')}`;

const anyDurationFormat = fc.constantFrom(
  minutes => `${minutes} min`,
  minutes => `${minutes * 60}s`,
  minutes => `${minutes},0 minutes`,
  minutes => `0h${minutes}m`,
);

const anyCsvFormat = fc.record({
  delimiter: fc.constantFrom('\t', ',', ';'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  quotes: fc.boolean(),
});

const expectSegments = (text, rundown) =>
  expect(parseRundown(text)).toMatchObject({
    segments: rundown.map(({ title, minutes }) => ({
      title,
      durationMs: minutes * 60_000,
    })),
    errors: [],
  });

test('reads a table in any delimiter, column order and duration format', () => {
  fc.assert(
    fc.property(
      anyRundown,
      anyDurationFormat,
      anyCsvFormat,
      fc.record({ hasHeader: fc.boolean(), isReversed: fc.boolean() }),
      (rundown, formatDuration, csvFormat, { hasHeader, isReversed }) => {
        const rows = [
          ...(hasHeader ? [['Title', 'Duration']] : []),
          ...rundown.map(({ title, minutes }) => [
            title,
            formatDuration(minutes),
          ]),
        ].map(cells => (isReversed ? cells.reverse() : cells));
        expectSegments(Papa.unparse(rows, csvFormat), rundown);
      },
    ),
    { numRuns: 500 },
  );
});

test('reads a text list in any duration format', () => {
  fc.assert(
    fc.property(
      anyRundown,
      anyDurationFormat,
      fc.constantFrom('', '- ', '• '),
      (rundown, formatDuration, marker) => {
        const lines = rundown.map(
          ({ title, minutes }) =>
            `${marker}${title} - ${formatDuration(minutes)}`,
        );
        expectSegments(lines.join('\n'), rundown);
      },
    ),
    { numRuns: 500 },
  );
});

test('reads start and end times from any time of day', () => {
  fc.assert(
    fc.property(
      anyRundown,
      fc.integer({ min: 0, max: 24 * 60 }),
      anyCsvFormat,
      (rundown, firstStart, csvFormat) => {
        let clock = firstStart;
        const rows = rundown.map(({ title, minutes }) => {
          const start = formatClock(clock);
          clock += minutes;
          return [start, formatClock(clock), title];
        });
        const text = Papa.unparse(
          [['Start', 'End', 'Title'], ...rows],
          csvFormat,
        );
        expectSegments(text, rundown);
      },
    ),
  );
});

import { parseDuration } from './parseDuration';

test.each([
  ['12', 720],
  ['12:00', 720],
  ['0:12:00', 720],
  ['12 min', 720],
  ['12 Mins.', 720],
  ["12'", 720],
  ['١٢', 720],
  ['90:00', 5400],
  ['1h30', 5400],
  ['1 h 30 min', 5400],
  ['1 hour and 30 minutes', 5400],
  ['1.5h', 5400],
  ['1:30 h', 5400],
  ['90s', 90],
  ['1m30', 90],
  ['1m 30s', 90],
  ['7,5', 450],
  ['7.50', 450],
  ['3.45 min', 207],
])('reads %j as %i seconds', (text, seconds) => {
  expect(parseDuration(text)).toEqual({ ok: true, value: seconds * 1000 });
});

test.each(['min', '12:75', '1h75', '-5', '5-10', '1e3', '3.45', '1,200'])(
  'refuses %j',
  text => {
    expect(parseDuration(text).ok).toBe(false);
  },
);

test('lets a value’s own unit override the column’s', () => {
  expect(parseDuration('2 min', 'seconds')).toEqual({
    ok: true,
    value: 120_000,
  });
});

import { getWarningThresholdOptions } from './warningThresholds';

test('an uncommon current threshold is offered in order', () => {
  expect(getWarningThresholdOptions(90_000).map(({ label }) => label)).toEqual([
    'Off',
    '15 s',
    '30 s',
    '1 min',
    '1:30',
    '2 min',
    '3 min',
    '5 min',
    '10 min',
  ]);
});

import { HOUR_MS, MINUTE_MS } from '../time';
import { resolveTargetTime } from './target';

const AT_23_50 = Date.UTC(2027, 0, 10, 23, 50);

test('a time just past midnight means tomorrow', () => {
  expect(resolveTargetTime(10 * MINUTE_MS, AT_23_50, 0)).toEqual({
    ok: true,
    value: AT_23_50 + 20 * MINUTE_MS,
  });
});

test('a time under 2 hours ago is in the past', () => {
  expect(resolveTargetTime(22 * HOUR_MS, AT_23_50, 0)).toEqual({
    ok: true,
    value: AT_23_50 - 110 * MINUTE_MS,
  });
});

test('a time more than 9:59:59 away is refused', () => {
  expect(resolveTargetTime(9 * HOUR_MS + 50 * MINUTE_MS, AT_23_50, 0)).toEqual({
    ok: false,
    message: expect.stringContaining('9:59:59'),
  });
});

test('the time of day is in the given UTC offset', () => {
  expect(resolveTargetTime(19 * HOUR_MS, AT_23_50, -300)).toEqual({
    ok: true,
    value: AT_23_50 + 10 * MINUTE_MS,
  });
});

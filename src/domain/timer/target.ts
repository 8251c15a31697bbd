import { MAX_DURATION_MS } from '../limits';
import { modulo } from '../math';
import { fail, succeed, type Result } from '../result';
import { DAY_MS, HOUR_MS } from '../time';
import { formatDuration, getMsSinceMidnight } from './format';

const MAX_PAST_TARGET_MS = 2 * HOUR_MS;

/** The instant that a time of day means: the next one, or one just passed. */
export const resolveTargetTime = (
  msSinceMidnight: number,
  now: number,
  utcOffsetMinutes: number,
): Result<number> => {
  const aheadMs = modulo(
    msSinceMidnight - getMsSinceMidnight(now, utcOffsetMinutes),
    DAY_MS,
  );
  if (DAY_MS - aheadMs < MAX_PAST_TARGET_MS) {
    return succeed(now + aheadMs - DAY_MS);
  }
  return aheadMs <= MAX_DURATION_MS
    ? succeed(now + aheadMs)
    : fail(
        `That time is more than ${formatDuration(MAX_DURATION_MS)} away. Pick a nearer one.`,
      );
};

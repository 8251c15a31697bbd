import { modulo } from '../math';
import type { ClockFormat } from '../session/types';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../time';

const padTwoDigits = (value: number) => String(value).padStart(2, '0');

/** Splits a non-negative duration, rounding down to the second. */
export const splitDuration = (durationMs: number) => ({
  hours: Math.floor(durationMs / HOUR_MS),
  minutes: Math.floor((durationMs % HOUR_MS) / MINUTE_MS),
  seconds: Math.floor((durationMs % MINUTE_MS) / SECOND_MS),
});

/** "5:00" or "1:02:03", rounded down. */
export const formatDuration = (durationMs: number) => {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`
    : `${minutes}:${padTwoDigits(seconds)}`;
};

/** Rounds up to zero, so "0:00" means that time is up, then counts "+0:01". */
export const formatRemaining = (remainingMs: number) =>
  remainingMs <= -SECOND_MS
    ? `+${formatDuration(-remainingMs)}`
    : formatDuration(remainingMs + SECOND_MS - 1);

export const getMsSinceMidnight = (instant: number, utcOffsetMinutes: number) =>
  modulo(instant + utcOffsetMinutes * MINUTE_MS, DAY_MS);

const getClockFields = (instant: number, format: ClockFormat) => {
  const { hours, minutes, seconds } = splitDuration(
    getMsSinceMidnight(instant, format.utcOffsetMinutes),
  );
  const shownHours = format.hour12 ? hours % 12 || 12 : hours;
  return {
    hoursAndMinutes: `${shownHours}:${padTwoDigits(minutes)}`,
    seconds: padTwoDigits(seconds),
    period: hours < 12 ? 'am' : 'pm',
  };
};

/** "14:05" or "2:05 pm". */
export const formatTimeOfDay = (instant: number, format: ClockFormat) => {
  const { hoursAndMinutes, period } = getClockFields(instant, format);
  return format.hour12 ? `${hoursAndMinutes} ${period}` : hoursAndMinutes;
};

/** "14:05:09" or "2:05:09": digits only, for the timer's region. */
export const formatClock = (instant: number, format: ClockFormat) => {
  const { hoursAndMinutes, seconds } = getClockFields(instant, format);
  return `${hoursAndMinutes}:${seconds}`;
};

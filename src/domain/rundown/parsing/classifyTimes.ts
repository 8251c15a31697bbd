import { MAX_DURATION_MS } from '../../limits';
import { HOUR_MS, MINUTE_MS } from '../../time';
import { isDurationText, parseDuration } from './parseDuration';
import {
  isTimeText,
  measureInterval,
  parseTimeRange,
  type TimeOfDay,
} from './parseTimeOfDay';

// "9:15" is a time of day, or 9 minutes and 15 seconds. These functions tell
// which from the whole column: start times advance in short steps.

const EARLIEST_DAYTIME_MS = 7 * HOUR_MS;
const LONG_STEP_MS = 4 * HOUR_MS;
const SHORT_STEP_MS = 1.5 * HOUR_MS;

const readStartTimes = (values: string[]) =>
  values.flatMap(value => parseTimeRange(value)?.start ?? []);

/** The share of consecutive times that are `minMs` to `maxMs` apart. */
const getStepShare = (times: TimeOfDay[], minMs: number, maxMs: number) => {
  const matchCount = times.filter((time, index) => {
    const previousTime = times[index - 1];
    const stepMs = previousTime ? measureInterval(previousTime, time) : null;
    return stepMs !== null && stepMs >= minMs && stepMs <= maxMs;
  }).length;
  return matchCount / Math.max(times.length - 1, 1);
};

const isOffGrid = (times: TimeOfDay[], gridMs: number) =>
  times.some(time => time.msSinceMidnight % gridMs !== 0);

const classifyBeforeTitles = (times: TimeOfDay[], isDaytime: boolean) => {
  if (times.length === 1) return 'ambiguous';
  const share = getStepShare(times, 1, LONG_STEP_MS);
  if (share === 1) return 'start';
  if (!isDaytime) return 'duration';
  if (share > 0.5 || (share === 0.5 && isOffGrid(times, HOUR_MS)))
    return 'start';
  return getStepShare(times, 1, MAX_DURATION_MS) === 1
    ? 'ambiguous'
    : 'duration';
};

const classifyAfterTitles = (times: TimeOfDay[], isDaytime: boolean) => {
  const isLikeTimetable = isDaytime && isOffGrid(times, HOUR_MS);
  const hasShortSteps = getStepShare(times, 1, SHORT_STEP_MS) >= 0.75;
  if (isLikeTimetable && hasShortSteps) {
    return times.length > 2 ? 'start' : 'ambiguous';
  }
  const isRising =
    hasShortSteps ||
    (isLikeTimetable && getStepShare(times, 1, LONG_STEP_MS) === 1);
  // Song lengths can happen to rise, but are seldom round numbers.
  return isRising && times.length > 2 && !isOffGrid(times, 5 * MINUTE_MS)
    ? 'ambiguous'
    : 'duration';
};

/** `isStartExpected`: the column comes before the titles, as start times do. */
export const classifyTimes = (
  cells: string[],
  isStartExpected: boolean,
): 'start' | 'duration' | 'ambiguous' => {
  const values = cells.filter(isTimeText);
  const times = readStartTimes(values);
  const clockOnlyCount = values.filter(value => !isDurationText(value)).length;
  const durationOnlyCount = values.length - times.length;
  if (clockOnlyCount > durationOnlyCount) return 'start';
  const firstMs = times[0]?.msSinceMidnight ?? 0;
  if (durationOnlyCount > values.length / 4 || firstMs < HOUR_MS) {
    return 'duration';
  }

  const isDaytime = firstMs >= EARLIEST_DAYTIME_MS;
  // "1h30" is on the 24-hour clock, where it would be a time at night.
  if (!isDaytime && values.every(value => /^\d ?h/i.test(value)))
    return 'duration';
  return isStartExpected
    ? classifyBeforeTitles(times, isDaytime)
    : classifyAfterTitles(times, isDaytime);
};

/** Whether each end follows its start, and the next start follows that end. */
export const areEndTimes = (startCells: string[], endCells: string[]) => {
  const pairs = startCells
    .map((start, index) => readStartTimes([start, endCells[index] ?? '']))
    .filter(pair => pair.length === 2);
  const timedRowCount = endCells.filter(isTimeText).length;
  return (
    pairs.length > timedRowCount / 2 &&
    getStepShare(pairs.flat(), 0, LONG_STEP_MS) >= 0.75
  );
};

/** "0:05", "0:45" and "1:00" are a spreadsheet's "h:mm" as often as "m:ss". */
export const mayBeHoursAndMinutes = (values: string[]) =>
  values.length > 2 &&
  values.every(value => /^0?[0-2]:[0-5][05]$/.test(value)) &&
  values.filter(value => /^0+:/.test(value)).length > values.length / 2;

/** Whether durations such as "0:30" match the start times only as "h:mm". */
export const areHoursAndMinutes = (
  startCells: string[],
  durationCells: string[],
  endCells: string[],
) =>
  durationCells.some((cell, index) => {
    const range = parseTimeRange(startCells[index] ?? '');
    const endText = endCells[index] || (startCells[index + 1] ?? '');
    const end = range?.end ?? parseTimeRange(endText)?.start;
    const duration = parseDuration(cell, 'hoursAndMinutes');
    return (
      /^\d+:\d\d$/.test(cell) &&
      range &&
      end &&
      duration.ok &&
      duration.value > 0 &&
      duration.value === measureInterval(range.start, end)
    );
  });

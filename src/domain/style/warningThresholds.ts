import { MINUTE_MS, SECOND_MS } from '../time';
import { formatDuration } from '../timer/format';

const COMMON_THRESHOLDS_MS = [0, 15, 30, 60, 120, 180, 300, 600].map(
  seconds => seconds * SECOND_MS,
);

const formatThreshold = (thresholdMs: number) => {
  if (thresholdMs === 0) return 'Off';
  if (thresholdMs < MINUTE_MS) return `${thresholdMs / SECOND_MS} s`;
  return thresholdMs % MINUTE_MS === 0
    ? `${thresholdMs / MINUTE_MS} min`
    : formatDuration(thresholdMs);
};

/** The common thresholds, and `currentMs` if it is not one of them. */
export const getWarningThresholdOptions = (currentMs: number) =>
  Array.from(new Set([...COMMON_THRESHOLDS_MS, currentMs]))
    .sort((first, second) => first - second)
    .map(value => ({ value, label: formatThreshold(value) }));

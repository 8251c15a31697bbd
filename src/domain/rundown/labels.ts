import type { ClockFormat, Sections } from '../session/types';
import { MINUTE_MS } from '../time';
import {
  formatDuration,
  formatTimeOfDay,
  splitDuration,
} from '../timer/format';
import type { Schedule } from './schedule';
import { getPosition, sumDurations } from './segments';
import type { SegmentDraft } from './types';

export const formatCount = (count: number, noun: string) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

/** "45 min" or "1 h 5 min", rounded to the minute. */
const formatMinutes = (durationMs: number) => {
  const { hours, minutes } = splitDuration(durationMs + MINUTE_MS / 2);
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
};

/** "9 segments · 1 h 32 min". */
export const formatSummary = (segments: SegmentDraft[]) => {
  const count = formatCount(segments.length, 'segment');
  const totalMs = sumDurations(segments);
  return totalMs < MINUTE_MS ? count : `${count} · ${formatMinutes(totalMs)}`;
};

/** "2 of 9 · Talk", or null while no segment is loaded. */
export const formatCurrentSegment = ({
  rundown: { segments },
  progress,
}: Pick<Sections, 'rundown' | 'progress'>) => {
  const { current, currentIndex } = getPosition(segments, progress);
  return (
    current && `${currentIndex + 1} of ${segments.length} · ${current.title}`
  );
};

export const formatPages = ({ firstPage, pageTotal }: SegmentDraft) => {
  if (pageTotal === null)
    return firstPage === null ? null : `Page ${firstPage}`;
  return `Page ${firstPage ?? 1} / ${pageTotal}`;
};

/** Less than a minute either way is on time. */
export const isBehind = (delayMs: number) => delayMs >= MINUTE_MS;

/** "2 min behind", "5 min ahead" or "on time". */
export const formatDelay = (delayMs: number) =>
  Math.abs(delayMs) < MINUTE_MS
    ? 'on time'
    : `${formatMinutes(Math.abs(delayMs))} ${delayMs > 0 ? 'behind' : 'ahead'}`;

export const formatShowEnd = (
  { endAt, isEndOpen, hasEnded }: Schedule,
  clockFormat: ClockFormat,
) => {
  if (endAt === null) return null;
  const time = formatTimeOfDay(endAt, clockFormat);
  if (hasEnded) return `Ended at ${time}`;
  return isEndOpen ? `Earliest end ${time}` : `Show ends at ${time}`;
};

/** "+1:12", "−0:30" or "0:00". */
export const formatDifference = (differenceMs: number) => {
  const text = formatDuration(Math.abs(differenceMs));
  if (differenceMs === 0) return text;
  return `${differenceMs > 0 ? '+' : '−'}${text}`;
};

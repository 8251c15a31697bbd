import {
  formatCount,
  formatDelay,
  formatShowEnd,
  isBehind,
} from '../../domain/rundown/labels';
import { readSchedule } from '../../domain/rundown/schedule';
import { useDeviceClockFormat } from '../../hooks/useDeviceClockFormat';
import { useSessionState } from '../../hooks/useSessionState';
import { useTimedReading } from '../../hooks/useTimedReading';
import { AppText, LIMITED_FONT_SCALE } from '../Common';
import { useRundown } from './useRundown';

const lineProps = {
  variant: 'caption',
  numberOfLines: 1,
  maxFontSizeMultiplier: LIMITED_FONT_SCALE,
} as const;

/** How far the show is ahead or behind, and when it should end. */
export const ScheduleStatus = () => {
  const { rundown, progress, segments, nextIndex } = useRundown();
  const timer = useSessionState(state => state.timer);
  const clockFormat = useDeviceClockFormat();
  const schedule = useTimedReading(now =>
    now === null ? null : readSchedule({ rundown, progress, timer }, now),
  );
  if (schedule === null) return null;

  const { delayMs, hasEnded } = schedule;
  const upcomingCount = segments.length - nextIndex;
  const endText = formatShowEnd(schedule, clockFormat);
  return (
    <>
      {delayMs === null && upcomingCount > 0 && (
        <AppText {...lineProps} tone="textSecondary">
          {formatCount(upcomingCount, 'segment')} to go
        </AppText>
      )}
      {delayMs !== null && (
        <AppText
          {...lineProps}
          tone={isBehind(delayMs) ? 'warning' : 'primary'}
        >
          {hasEnded ? 'Ran' : 'Show is'} {formatDelay(delayMs)}
        </AppText>
      )}
      {endText !== null && (
        <AppText {...lineProps} tone="textSecondary">
          {endText}
        </AppText>
      )}
    </>
  );
};

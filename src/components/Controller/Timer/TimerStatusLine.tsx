import { StyleSheet } from 'react-native';
import { formatTimeOfDay } from '../../../domain/timer/format';
import type { TimerStatusReading } from '../../../domain/timer/readTimerStatus';
import { isCountingDown } from '../../../domain/timer/timer';
import { useDeviceClockFormat } from '../../../hooks/useDeviceClockFormat';
import { useTimerStatus } from '../../../hooks/useTimerStatus';
import {
  AppText,
  Chip,
  LIMITED_FONT_SCALE,
  type StatusTone,
} from '../../Common';

const getStatusChip = ({
  timer,
  status,
}: TimerStatusReading): { label: string; tone: StatusTone } => {
  if (timer.mode === 'clock') return { label: 'Time of day', tone: 'neutral' };
  switch (status) {
    case 'idle':
      return { label: 'Ready', tone: 'neutral' };
    case 'paused':
      return { label: 'Paused', tone: 'warning' };
    case 'running':
      return {
        label: timer.mode === 'countUp' ? 'Counting up' : 'Running',
        tone: 'positive',
      };
    case 'finished':
      return {
        label: timer.stopAtZero ? 'Time is up' : 'Overtime',
        tone: 'error',
      };
  }
};

type TimerStatusLineProps = { hasSegment: boolean };

export const TimerStatusLine = ({ hasSegment }: TimerStatusLineProps) => {
  const reading = useTimerStatus();
  const clockFormat = useDeviceClockFormat();
  const { timer, status } = reading;
  // A segment's title needs the width, unless the end time is the timer's target.
  const showsEndTime = hasSegment
    ? timer.mode === 'target'
    : isCountingDown(timer);

  return (
    <>
      {timer.endAt !== null && showsEndTime && (
        <AppText
          variant="caption"
          tone="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.endTime}
        >
          {`${status === 'finished' ? 'Ended' : 'Ends'} at ${formatTimeOfDay(timer.endAt, clockFormat)}`}
        </AppText>
      )}
      <Chip {...getStatusChip(reading)} />
    </>
  );
};

const styles = StyleSheet.create({ endTime: { flexShrink: 0 } });

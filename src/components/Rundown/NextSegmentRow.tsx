import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../domain/timer/format';
import { AppText, LIMITED_FONT_SCALE } from '../Common';
import { AdvanceButton } from './AdvanceButton';
import { ScheduleStatus } from './ScheduleStatus';
import { useRundown } from './useRundown';

const titleProps = {
  variant: 'labelSmall',
  numberOfLines: 1,
  maxFontSizeMultiplier: LIMITED_FONT_SCALE,
} as const;

/** What comes next, the schedule, and the button that moves the show on. */
export const NextSegmentRow = () => {
  const { current, next } = useRundown();
  const fallbackTitle = current ? 'Last segment' : 'The show has ended';

  return (
    <View style={styles.row}>
      <View accessible style={styles.text}>
        <View style={styles.titleRow}>
          <AppText {...titleProps} style={styles.title}>
            {next?.title ?? fallbackTitle}
          </AppText>
          {next?.durationMs != null && (
            <AppText {...titleProps} style={styles.duration}>
              · {formatDuration(next.durationMs)}
            </AppText>
          )}
        </View>
        <ScheduleStatus />
      </View>
      <AdvanceButton />
    </View>
  );
};

const styles = StyleSheet.create({
  // Three lines high, so that a change of status moves no control.
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 52 },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', gap: 4 },
  title: { flexShrink: 1 },
  duration: { flexShrink: 0 },
});

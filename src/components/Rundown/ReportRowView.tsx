import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Theme } from '../../constants/theme';
import { formatDifference } from '../../domain/rundown/labels';
import type { ReportRow } from '../../domain/rundown/report';
import { formatDuration } from '../../domain/timer/format';
import { useStyles } from '../../hooks/useStyles';
import { AppText, Chip, LIMITED_FONT_SCALE } from '../Common';

type ReportRowViewProps = Omit<ReportRow, 'id' | 'run'> & {
  isRunning: boolean;
  /** The time of day of its Start. */
  startText: string | null;
};

export const ReportRowView = memo(function ReportRowView({
  title,
  plannedMs,
  actualMs,
  differenceMs,
  isRunning,
  startText,
}: ReportRowViewProps) {
  const styles = useStyles(createStyles);
  const plannedText =
    plannedMs === null ? 'No duration' : `Planned ${formatDuration(plannedMs)}`;

  return (
    <View accessible style={styles.row}>
      <View style={styles.line}>
        <AppText variant="label" style={styles.text}>
          {title}
        </AppText>
        {actualMs !== null && (
          <AppText
            variant="numeral"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            style={styles.actual}
          >
            {formatDuration(actualMs)}
          </AppText>
        )}
      </View>
      <View style={styles.line}>
        <AppText variant="caption" tone="textSecondary" style={styles.text}>
          {startText === null ? plannedText : `${startText} · ${plannedText}`}
        </AppText>
        {actualMs === null && <Chip tone="neutral" label="Not run" />}
        {isRunning && <Chip dot label="Now" />}
        {differenceMs !== null && (
          <Chip
            tone={differenceMs > 0 ? 'warning' : 'positive'}
            label={formatDifference(differenceMs)}
          />
        )}
      </View>
      {plannedMs !== null && actualMs !== null && (
        <View style={styles.bar}>
          <View
            style={[styles.used, { flex: Math.min(actualMs, plannedMs) }]}
          />
          <View
            style={[
              actualMs > plannedMs && styles.overrun,
              { flex: Math.abs(actualMs - plannedMs) },
            ]}
          />
        </View>
      )}
    </View>
  );
});

const createStyles = ({ colors, radius, shadows, spacing }: Theme) =>
  StyleSheet.create({
    row: {
      gap: 2,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
      borderRadius: radius.row,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    text: { flex: 1 },
    actual: { fontSize: 22 },
    bar: {
      flexDirection: 'row',
      height: 6,
      marginTop: 6,
      marginBottom: 2,
      overflow: 'hidden',
      borderRadius: radius.pill,
      backgroundColor: colors.border,
    },
    used: { backgroundColor: colors.indicator },
    overrun: { backgroundColor: colors.warningFill },
  });

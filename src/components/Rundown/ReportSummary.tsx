import { StyleSheet, View } from 'react-native';
import { formatDelay } from '../../domain/rundown/labels';
import type { Report } from '../../domain/rundown/report';
import type { Schedule } from '../../domain/rundown/schedule';
import { formatDuration } from '../../domain/timer/format';
import { AppText, Card, LIMITED_FONT_SCALE } from '../Common';

type ReportSummaryProps = { report: Report; schedule: Schedule };

const describeOutcome = ({ delayMs, hasEnded }: Schedule) => {
  if (delayMs === null) return hasEnded ? 'Finished' : 'In progress';
  return `${hasEnded ? 'Finished' : 'Running'} ${formatDelay(delayMs)}`;
};

export const ReportSummary = ({ report, schedule }: ReportSummaryProps) => {
  const { rows, plannedMs, actualMs, gapMs } = report;
  const startedCount = rows.filter(row => row.run).length;
  const totals = [
    { label: 'Planned', durationMs: plannedMs },
    { label: 'Actual', durationMs: actualMs },
    { label: 'Gaps', durationMs: gapMs },
  ];

  return (
    <Card variant="feature">
      <View>
        <AppText variant="section" tone="onPrimaryContainer" role="heading">
          {describeOutcome(schedule)}
        </AppText>
        <AppText variant="caption" tone="onPrimaryContainer">
          {startedCount} of {rows.length} started
        </AppText>
      </View>
      <View style={styles.totals}>
        {totals.map(({ label, durationMs }) => (
          <View key={label} accessible style={styles.total}>
            <AppText variant="overline" tone="onPrimaryContainer">
              {label}
            </AppText>
            <AppText
              variant="numeral"
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              style={styles.value}
            >
              {formatDuration(durationMs)}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  total: { flexGrow: 1 },
  value: { fontSize: 23 },
});

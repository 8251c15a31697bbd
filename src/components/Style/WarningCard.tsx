import { StyleSheet, View } from 'react-native';
import { getWarningThresholdOptions } from '../../domain/style/warningThresholds';
import { AppText, Card, ChoiceChip } from '../Common';

type WarningCardProps = { warnAtMs: number; onChange(warnAtMs: number): void };

export const WarningCard = ({ warnAtMs, onChange }: WarningCardProps) => (
  <Card overline="Warning">
    <AppText variant="caption" tone="textSecondary">
      The timer changes colour with this much time left.
    </AppText>
    <View role="radiogroup" aria-label="Warning threshold" style={styles.grid}>
      {getWarningThresholdOptions(warnAtMs).map(({ value, label }) => (
        <ChoiceChip
          key={value}
          label={label}
          selected={value === warnAtMs}
          onPress={() => onChange(value)}
          style={styles.chip}
        />
      ))}
    </View>
  </Card>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: { flexGrow: 1, minWidth: '21%', paddingHorizontal: 4 },
});

import { StyleSheet, View } from 'react-native';
import { MINUTE_MS } from '../../../domain/time';
import { formatDuration } from '../../../domain/timer/format';
import { useAppSelector } from '../../../hooks/useRedux';
import { Button, Field } from '../../Common';

const COMMON_DURATIONS_MS = [1, 3, 5, 10, 12, 15, 20, 30, 45, 60].map(
  minutes => minutes * MINUTE_MS,
);

type DurationChoicesProps = { onChoose(durationMs: number): void };

/** Lists each duration once: a common one keeps its position when it is recent. */
export const DurationChoices = ({ onChoose }: DurationChoicesProps) => {
  const recentDurations = useAppSelector(root => root.recentDurations);
  const customDurations = recentDurations.filter(
    durationMs => !COMMON_DURATIONS_MS.includes(durationMs),
  );

  const renderChoice = (durationMs: number) => (
    <Button
      key={durationMs}
      label={formatDuration(durationMs)}
      variant={recentDurations.includes(durationMs) ? 'secondary' : 'tertiary'}
      size="compact"
      onPress={() => onChoose(durationMs)}
      style={[
        styles.choice,
        COMMON_DURATIONS_MS.includes(durationMs) && styles.common,
      ]}
    />
  );

  return (
    <>
      {customDurations.length > 0 && (
        <Field label="Recent">
          <View style={styles.choices}>
            {customDurations.map(renderChoice)}
          </View>
        </Field>
      )}
      <Field label="Common">
        <View style={styles.choices}>
          {COMMON_DURATIONS_MS.map(renderChoice)}
        </View>
      </Field>
    </>
  );
};

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  choice: { minWidth: '18.5%', paddingHorizontal: 8 },
  // Five to a row.
  common: { flexGrow: 1, minWidth: '17%', paddingHorizontal: 2 },
});

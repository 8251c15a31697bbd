import { StyleSheet, View } from 'react-native';
import { MINUTE_MS } from '../../../domain/time';
import { formatDuration } from '../../../domain/timer/format';
import { useAppSelector } from '../../../hooks/useRedux';
import { Button, Field } from '../../Common';

const COMMON_DURATIONS_MS = [1, 3, 5, 10, 12, 15, 20, 30, 45, 60].map(
  minutes => minutes * MINUTE_MS,
);

type DurationChoicesProps = { onChoose(durationMs: number): void };

export const DurationChoices = ({ onChoose }: DurationChoicesProps) => {
  const recentDurations = useAppSelector(root => root.recentDurations);

  return (
    <>
      {recentDurations.length > 0 && (
        <Field label="Recent">
          <View style={styles.choices}>
            {recentDurations.map(durationMs => (
              <Button
                key={durationMs}
                label={formatDuration(durationMs)}
                aria-label={`Recent ${formatDuration(durationMs)}`}
                variant="secondary"
                size="compact"
                onPress={() => onChoose(durationMs)}
                style={styles.recent}
              />
            ))}
          </View>
        </Field>
      )}
      <Field label="Common">
        <View style={styles.choices}>
          {COMMON_DURATIONS_MS.map(durationMs => (
            <Button
              key={durationMs}
              label={formatDuration(durationMs)}
              variant="tertiary"
              size="compact"
              onPress={() => onChoose(durationMs)}
              style={styles.common}
            />
          ))}
        </View>
      </Field>
    </>
  );
};

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  recent: { minWidth: '18%', paddingHorizontal: 8 },
  // Five to a row.
  common: { flexGrow: 1, minWidth: '17%', paddingHorizontal: 2 },
});

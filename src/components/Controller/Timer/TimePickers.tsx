import { StyleSheet, View } from 'react-native';
import { MAX_DURATION_MS } from '../../../domain/limits';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../domain/time';
import { splitDuration } from '../../../domain/timer/format';
import { PickerField } from '../../Common';

const createOptions = (
  count: number,
  formatLabel: (value: number) => string = String,
) =>
  Array.from({ length: count }, (_, value) => ({
    value,
    label: formatLabel(value),
  }));

const DURATION_HOURS = createOptions(Math.ceil(MAX_DURATION_MS / HOUR_MS));
const SEXAGESIMAL_VALUES = createOptions(60, value =>
  String(value).padStart(2, '0'),
);
const CLOCK_HOURS_24 = createOptions(24);
const CLOCK_HOURS_12 = createOptions(
  24,
  hour => `${hour % 12 || 12} ${hour < 12 ? 'am' : 'pm'}`,
);

const UNIT_MS = { hours: HOUR_MS, minutes: MINUTE_MS, seconds: SECOND_MS };

type TimePickersProps = { valueMs: number; onChange(valueMs: number): void };

type UnitPickerProps = TimePickersProps & {
  label: string;
  unit: keyof typeof UNIT_MS;
  options: { value: number; label: string }[];
};

const UnitPicker = ({
  unit,
  valueMs,
  onChange,
  ...pickerProps
}: UnitPickerProps) => {
  const value = splitDuration(valueMs)[unit];
  return (
    <PickerField
      {...pickerProps}
      value={value}
      onChange={newValue =>
        onChange(valueMs + (newValue - value) * UNIT_MS[unit])
      }
      style={styles.picker}
    />
  );
};

export const DurationPickers = (props: TimePickersProps) => (
  <View style={styles.row}>
    <UnitPicker
      {...props}
      label="Hours"
      unit="hours"
      options={DURATION_HOURS}
    />
    <UnitPicker
      {...props}
      label="Minutes"
      unit="minutes"
      options={SEXAGESIMAL_VALUES}
    />
    <UnitPicker
      {...props}
      label="Seconds"
      unit="seconds"
      options={SEXAGESIMAL_VALUES}
    />
  </View>
);

/** `valueMs` counts from midnight. */
export const TimeOfDayPickers = ({
  hour12,
  ...props
}: TimePickersProps & { hour12: boolean }) => (
  <View style={styles.row}>
    <UnitPicker
      {...props}
      label="Hour"
      unit="hours"
      options={hour12 ? CLOCK_HOURS_12 : CLOCK_HOURS_24}
    />
    <UnitPicker
      {...props}
      label="Minute"
      unit="minutes"
      options={SEXAGESIMAL_VALUES}
    />
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  picker: { flex: 1 },
});

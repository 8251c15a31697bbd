import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

type StepperProps = {
  /** Names the buttons: "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  onChange(value: number): void;
  formatValue?(value: number): string;
};

export const Stepper = ({
  label,
  value,
  min,
  max,
  step = 1,
  onChange,
  formatValue = String,
}: StepperProps) => (
  <View style={styles.stepper}>
    <IconButton
      icon={Minus}
      label={`Decrease ${label}`}
      variant="secondary"
      disabled={value <= min}
      onPress={() => onChange(Math.max(min, value - step))}
    />
    <AppText
      variant="numeral"
      align="center"
      aria-live="polite"
      style={styles.value}
    >
      {formatValue(value)}
    </AppText>
    <IconButton
      icon={Plus}
      label={`Increase ${label}`}
      variant="secondary"
      disabled={value >= max}
      onPress={() => onChange(Math.min(max, value + step))}
    />
  </View>
);

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  value: { flexShrink: 1, minWidth: 72, fontSize: 30 },
});

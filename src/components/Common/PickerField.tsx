import { Picker } from '@react-native-picker/picker';
import { Platform, StyleSheet, View } from 'react-native';
import type { Theme } from '../../constants/theme';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { LIMITED_FONT_SCALE } from './AppText';
import { Field, type FieldProps } from './Field';
import { createInputStyles } from './inputStyles';
import type { Option } from './option';
import { useImmediateValue } from './useImmediateValue';

type PickerFieldProps<Value> = FieldProps & {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
};

/** The platform's picker: a wheel on iOS, a drop-down list on Android. */
export const PickerField = <Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: PickerFieldProps<Value>) => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const inputStyles = useStyles(createInputStyles);
  const [selectedValue, selectValue] = useImmediateValue(value, onChange);

  // The picker can report a numeric value as a string.
  const selectOption = (reportedValue: Value) => {
    const option = options.find(
      candidate => String(candidate.value) === String(reportedValue),
    );
    if (option) selectValue(option.value);
  };

  return (
    <Field {...fieldProps} maxLabelScale={LIMITED_FONT_SCALE}>
      <View style={[inputStyles.box, styles.box]}>
        <Picker
          accessibilityLabel={fieldProps.label}
          mode="dropdown"
          selectedValue={selectedValue}
          onValueChange={selectOption}
          dropdownIconColor={colors.textSecondary}
          style={Platform.OS === 'ios' ? undefined : styles.dropdown}
          itemStyle={styles.wheel}
        >
          {options.map(option => (
            <Picker.Item
              key={option.value}
              value={option.value}
              label={option.label}
            />
          ))}
        </Picker>
      </View>
    </Field>
  );
};

const createStyles = ({ colors, fonts, spacing }: Theme) =>
  StyleSheet.create({
    box: { overflow: 'hidden' },
    dropdown: {
      minHeight: 54,
      marginHorizontal: spacing.xs,
      paddingLeft: spacing.sm,
      borderWidth: 0,
      backgroundColor: colors.background,
      color: colors.text,
      fontFamily: fonts.bold,
      fontSize: 18,
    },
    wheel: {
      height: 160,
      color: colors.text,
      fontFamily: fonts.bold,
      fontSize: 20,
    },
  });

import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import type { Theme } from '../../constants/theme';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { BottomSheet } from './BottomSheet';
import type { Option } from './option';
import { RowContent } from './RowContent';
import { Touchable } from './Touchable';

export type DescribedOption<Value> = Option<Value> & { description?: string };

type OptionSheetProps<Value> = {
  visible: boolean;
  title: string;
  options: readonly DescribedOption<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** Also called after `onChange`. */
  onClose(): void;
};

export const OptionSheet = <Value extends string | number>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>) => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <BottomSheet {...sheetProps}>
      <View role="radiogroup" style={styles.options}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              accessibilityHint={option.description}
              onPress={() => {
                onChange(option.value);
                sheetProps.onClose();
              }}
              style={[styles.option, isSelected && styles.selected]}
            >
              <RowContent title={option.label} subtitle={option.description} />
              {isSelected && <Check color={colors.primary} size={20} />}
            </Touchable>
          );
        })}
      </View>
    </BottomSheet>
  );
};

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    options: { gap: spacing.sm },
    option: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      minHeight: 52,
      paddingHorizontal: spacing.lg,
      paddingVertical: 10,
      borderRadius: radius.input,
      borderWidth: 2,
      borderColor: 'transparent',
      backgroundColor: colors.background,
    },
    selected: { borderColor: colors.primary },
  });

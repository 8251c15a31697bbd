import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Theme } from '../../constants/theme';
import { useStyles } from '../../hooks/useStyles';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type ChoiceChipProps = {
  label: string;
  selected: boolean;
  onPress(): void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export const ChoiceChip = ({
  label,
  selected,
  onPress,
  disabled = false,
  style,
}: ChoiceChipProps) => {
  const styles = useStyles(createStyles);

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.chip,
        selected && styles.selected,
        disabled && styles.disabled,
        style,
      ]}
    >
      <AppText
        variant="labelSmall"
        tone={selected ? 'onPrimaryContainer' : 'text'}
        align="center"
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const createStyles = ({ colors, radius, sizes, spacing }: Theme) =>
  StyleSheet.create({
    chip: {
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
      paddingHorizontal: 14,
      paddingVertical: spacing.xs,
      borderRadius: radius.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    selected: {
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
    disabled: { opacity: 0.5 },
  });

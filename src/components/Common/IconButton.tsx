import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Theme } from '../../constants/theme';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  /** `raised` sits on the page; the others sit on a card. */
  variant?: 'raised' | 'secondary' | 'tertiary' | 'plain';
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const iconToneByVariant = {
  raised: 'text',
  secondary: 'onPrimaryContainer',
  tertiary: 'text',
  plain: 'textSecondary',
} as const;

export const IconButton = ({
  icon: Icon,
  label,
  onPress,
  variant = 'raised',
  disabled = false,
  style,
}: IconButtonProps) => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        disabled && styles.disabled,
        style,
      ]}
    >
      <Icon color={colors[iconToneByVariant[variant]]} size={20} />
    </Touchable>
  );
};

const createStyles = ({ colors, radius, shadows, sizes }: Theme) =>
  StyleSheet.create({
    button: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.pill,
    },
    raised: { backgroundColor: colors.surface, boxShadow: shadows.card },
    secondary: { backgroundColor: colors.primaryContainer },
    tertiary: {
      backgroundColor: colors.background,
      borderWidth: 1,
      borderColor: colors.border,
    },
    plain: { backgroundColor: 'transparent' },
    disabled: { opacity: 0.4 },
  });

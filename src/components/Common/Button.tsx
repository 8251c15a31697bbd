import type { LucideIcon } from 'lucide-react-native';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { Theme } from '../../constants/theme';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { getButtonColors, type ButtonVariant } from './buttonVariants';
import { Touchable } from './Touchable';

type ButtonProps = {
  label: string;
  onPress(): void;
  variant?: ButtonVariant;
  size?: 'large' | 'compact';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  /** Replaces `icon` with a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  /** Defaults to `label`. */
  'aria-label'?: string;
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
};

export const Button = ({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon: Icon,
  trailingIcon: TrailingIcon,
  loading = false,
  disabled = false,
  'aria-label': ariaLabel = label,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
}: ButtonProps) => {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { fill, border, content } = getButtonColors(variant, disabled);
  const iconProps = {
    color: colors[content],
    size: size === 'large' ? 20 : 17,
  };

  return (
    <Touchable
      aria-label={ariaLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={onPress}
      style={[
        styles.button,
        styles[size],
        fill && { backgroundColor: colors[fill] },
        border && { borderColor: colors[border] },
        fill === 'primary' && styles.glow,
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={iconProps.color} />}
      {!loading && Icon && <Icon {...iconProps} style={styles.icon} />}
      <AppText
        variant={size === 'large' ? 'label' : 'labelSmall'}
        tone={content}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </AppText>
      {TrailingIcon && <TrailingIcon {...iconProps} style={styles.icon} />}
    </Touchable>
  );
};

const createStyles = ({ radius, shadows, sizes, spacing }: Theme) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: sizes.touchTarget,
      paddingVertical: spacing.xs,
      borderRadius: radius.pill,
      // Present in every variant, so that a change of variant keeps the size.
      borderWidth: 1,
      borderColor: 'transparent',
    },
    large: { minHeight: 52, paddingHorizontal: 14, gap: spacing.sm },
    compact: { minHeight: sizes.touchTarget, paddingHorizontal: 12, gap: 6 },
    glow: { boxShadow: shadows.primaryGlow },
    icon: { flexShrink: 0 },
    label: { flexShrink: 1 },
  });

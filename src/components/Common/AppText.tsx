import { Text, type TextProps } from 'react-native';
import type { Theme } from '../../constants/theme';
import type { ThemeColors } from '../../constants/themeColors';
import { useTheme } from '../../hooks/useTheme';

export const MAX_FONT_SCALE = 2;
/** For text that is already large, or that sits in a bar of fixed height. */
export const LIMITED_FONT_SCALE = 1.3;

const FONT_SCALE_BY_VARIANT: Partial<
  Record<keyof Theme['typography'], number>
> = {
  numeral: LIMITED_FONT_SCALE,
  title: LIMITED_FONT_SCALE,
  // Just larger than body text at MAX_FONT_SCALE.
  section: 1.6,
};

type AppTextProps = TextProps & {
  variant?: keyof Theme['typography'];
  tone?: keyof ThemeColors;
  align?: 'left' | 'center' | 'right';
  /** Gives digits one width, so that a changing number does not shift. */
  tabular?: boolean;
};

export const AppText = ({
  variant = 'body',
  tone,
  align,
  tabular = false,
  style,
  ...textProps
}: AppTextProps) => {
  const { colors, typography } = useTheme();
  const defaultTone = variant === 'overline' ? 'primary' : 'text';

  return (
    <Text
      maxFontSizeMultiplier={FONT_SCALE_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[tone ?? defaultTone], textAlign: align },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
};

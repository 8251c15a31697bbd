import type { ThemeColors } from '../../constants/themeColors';

type ButtonColors = {
  fill?: keyof ThemeColors;
  border?: keyof ThemeColors;
  content: keyof ThemeColors;
};

const colorsByVariant = {
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'primaryContainer', content: 'onPrimaryContainer' },
  tertiary: { fill: 'background', border: 'border', content: 'text' },
  surface: { fill: 'surface', content: 'primary' },
  plain: { content: 'primary' },
  warning: { fill: 'warningFill', content: 'onWarningFill' },
  destructive: { fill: 'error', content: 'onError' },
  destructiveSecondary: { fill: 'errorContainer', content: 'error' },
} satisfies Record<string, ButtonColors>;

export type ButtonVariant = keyof typeof colorsByVariant;

export const getButtonColors = (
  variant: ButtonVariant,
  disabled: boolean,
): ButtonColors => {
  if (!disabled) return colorsByVariant[variant];
  return {
    fill: variant === 'plain' ? undefined : 'disabledFill',
    content: 'textSecondary',
  };
};

import type { ThemeColors } from '../../constants/themeColors';

type StatusColors = Record<'fill' | 'content' | 'dot', keyof ThemeColors>;

export const colorsByStatusTone = {
  positive: {
    fill: 'primaryContainer',
    content: 'onPrimaryContainer',
    dot: 'indicator',
  },
  warning: { fill: 'warningContainer', content: 'warning', dot: 'warning' },
  error: { fill: 'errorContainer', content: 'error', dot: 'error' },
  neutral: { fill: 'disabledFill', content: 'textSecondary', dot: 'outline' },
} satisfies Record<string, StatusColors>;

export type StatusTone = keyof typeof colorsByStatusTone;

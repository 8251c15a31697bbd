import type { TextStyle } from 'react-native';
import {
  darkColors,
  fixedColors,
  lightColors,
  type ThemeColors,
} from './themeColors';

/** PostScript names. Each holds its weight, so no style sets `fontWeight`. */
export const fonts = {
  medium: 'Inter-Medium',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
  numeralMedium: 'BarlowSemiCondensed-Medium',
  numeralBold: 'BarlowSemiCondensed-Bold',
};

const typography = {
  title: {
    fontFamily: fonts.extraBold,
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.6,
  },
  section: {
    fontFamily: fonts.extraBold,
    fontSize: 20,
    lineHeight: 25,
    letterSpacing: -0.3,
  },
  label: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  labelSmall: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 18 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 17 },
  tag: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.extraBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  // No lineHeight, so that a caller can change fontSize alone.
  numeral: {
    fontFamily: fonts.numeralBold,
    fontSize: 40,
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
  },
} satisfies Record<string, TextStyle>;

const createTheme = (colors: ThemeColors, isDark: boolean) => ({
  isDark,
  colors,
  fixedColors,
  fonts,
  typography,
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24 },
  radius: { tile: 14, input: 16, row: 20, card: 24, feature: 28, pill: 999 },
  sizes: { touchTarget: 44, contentMaxWidth: 600, wideContentMaxWidth: 1080 },
  /** Values for the `boxShadow` style. */
  shadows: {
    card: '0 4px 14px rgba(0, 0, 0, 0.05)',
    floating: '0 8px 24px rgba(0, 0, 0, 0.18)',
    /** Fades scrolling content out above a pinned bar. */
    backgroundFade: `0 -8px 10px ${colors.background}`,
    primaryGlow: `0 4px 12px ${colors.indicator}40`,
  },
});

export type Theme = ReturnType<typeof createTheme>;

export const lightTheme = createTheme(lightColors, false);
export const darkTheme = createTheme(darkColors, true);

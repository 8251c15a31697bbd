// The browser pages share these tokens, so this file imports nothing.

export const lightColors = {
  background: '#F9FAF9',
  surface: '#FFFFFF',
  border: '#E5E7EB',
  /** The outline of a control that has no label inside it: 3:1 or more. */
  outline: '#858D9A',
  text: '#111827',
  textSecondary: '#5B6472',
  primary: '#047857',
  onPrimary: '#FFFFFF',
  indicator: '#10B981',
  primaryContainer: '#D1FAE5',
  onPrimaryContainer: '#065F46',
  warning: '#92400E',
  warningContainer: '#FEF3C7',
  warningFill: '#FBBF24',
  onWarningFill: '#0B110D',
  error: '#B91C1C',
  onError: '#FFFFFF',
  errorContainer: '#FEE2E2',
  disabledFill: '#EDEFF1',
  inverseSurface: '#15201A',
  onInverseSurface: '#F9FAFB',
  inversePrimary: '#34D399',
  inverseError: '#F87171',
  scrim: '#0B110D8C',
};

export type ThemeColors = typeof lightColors;

export const darkColors: ThemeColors = {
  background: '#0B110D',
  surface: '#15201A',
  border: '#273F32',
  outline: '#62766B',
  text: '#F9FAFB',
  textSecondary: '#9CA3AF',
  primary: '#34D399',
  onPrimary: '#0B110D',
  indicator: '#34D399',
  primaryContainer: '#064E3B',
  onPrimaryContainer: '#A7F3D0',
  warning: '#FBBF24',
  warningContainer: '#3B2A08',
  warningFill: '#FBBF24',
  onWarningFill: '#0B110D',
  error: '#F87171',
  onError: '#0B110D',
  errorContainer: '#3F1414',
  disabledFill: '#1E2A23',
  // Stays dark: a white toast would dazzle an operator in a dark room.
  inverseSurface: '#22362B',
  onInverseSurface: '#F9FAFB',
  inversePrimary: '#34D399',
  inverseError: '#F87171',
  scrim: '#000000B3',
};

/** For what looks the same in both schemes: QR codes, the camera, a stage. */
export const fixedColors = {
  black: '#000000',
  ink: '#0B110D',
  white: '#FFFFFF',
  mint: '#34D399',
};

import { StyleSheet } from 'react-native';
import type { Theme } from '../../constants/theme';

/** The box that every kind of input draws. */
export const createInputStyles = ({ colors, radius }: Theme) =>
  StyleSheet.create({
    box: {
      borderRadius: radius.input,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
    focused: {
      borderColor: colors.primary,
      boxShadow: `0 0 0 1px ${colors.primary}`,
    },
    invalid: {
      borderColor: colors.error,
      boxShadow: `0 0 0 1px ${colors.error}`,
    },
  });

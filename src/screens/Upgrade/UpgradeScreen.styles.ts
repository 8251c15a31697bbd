import { StyleSheet } from 'react-native';
import type { Theme } from '../../constants/theme';

export const createStyles = ({ colors, radius, shadows, spacing }: Theme) =>
  StyleSheet.create({
    badge: {
      alignItems: 'center',
      justifyContent: 'center',
      width: 52,
      height: 52,
      borderRadius: radius.input,
      backgroundColor: colors.primary,
      boxShadow: shadows.primaryGlow,
    },
    text: { gap: spacing.xs },
  });

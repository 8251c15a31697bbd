import { StyleSheet } from 'react-native';
import type { Theme } from '../../constants/theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    form: { gap: spacing.lg },
    message: { minHeight: 132 },
  });

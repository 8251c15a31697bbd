import { StyleSheet } from 'react-native';
import type { Theme } from '../../constants/theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    // Spans the gutters, so that the rows' shadows are not clipped.
    list: { marginHorizontal: -spacing.gutter },
    listContent: {
      gap: spacing.sm,
      paddingHorizontal: spacing.gutter,
      paddingBottom: spacing.md,
    },
    summary: { marginBottom: spacing.xs },
  });

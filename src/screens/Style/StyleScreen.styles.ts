import { StyleSheet } from 'react-native';
import type { Theme } from '../../constants/theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    rows: { gap: spacing.sm, paddingBottom: 0 },
    columns: { flexDirection: 'row', gap: spacing.gutter, paddingBottom: 0 },
    previewColumn: { flex: 1, paddingTop: spacing.xs },
    // Reaches into the gutter, so that it does not clip the cards' shadows.
    list: { flex: 1, marginHorizontal: -spacing.gutter },
    cards: {
      gap: spacing.md,
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.xs,
    },
  });

import { StyleSheet } from 'react-native';
import type { Theme } from '../../constants/theme';

export const createStyles = ({ radius, spacing }: Theme) =>
  StyleSheet.create({
    // Spans the gutters, so that the cards' shadows are not clipped.
    list: { marginHorizontal: -spacing.gutter },
    listContent: {
      gap: spacing.sm,
      paddingHorizontal: spacing.gutter,
      paddingBottom: spacing.md,
    },
    header: { gap: spacing.md },
    input: { height: 132, fontSize: 14 },
    segment: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: 10,
      paddingLeft: 14,
      borderRadius: radius.row,
    },
  });

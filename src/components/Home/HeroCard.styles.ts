import { StyleSheet } from 'react-native';
import type { Theme } from '../../constants/theme';

export const createStyles = ({ fixedColors, radius, spacing }: Theme) =>
  StyleSheet.create({
    stage: {
      paddingHorizontal: spacing.gutter,
      paddingTop: spacing.xs,
      paddingBottom: spacing.lg,
      borderRadius: radius.row,
      backgroundColor: fixedColors.ink,
    },
    figures: {
      flexDirection: 'row',
      alignItems: 'baseline',
      justifyContent: 'space-between',
    },
    time: { fontSize: 74, color: fixedColors.white },
    page: { fontSize: 30, color: fixedColors.mint },
    progress: {
      height: 6,
      borderRadius: radius.pill,
      backgroundColor: fixedColors.mint,
    },
    text: { gap: 2, marginVertical: spacing.xs },
    buttons: { gap: 10 },
  });

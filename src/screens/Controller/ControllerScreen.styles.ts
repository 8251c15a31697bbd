import { StyleSheet } from 'react-native';
import type { Theme } from '../../constants/theme';

export const createStyles = ({ fonts, spacing }: Theme) =>
  StyleSheet.create({
    credential: { fontFamily: fonts.bold },
    stack: { gap: spacing.md },
    // Lets the last control scroll clear of a banner.
    cards: { gap: spacing.md, paddingBottom: 72 },
    columns: { flexDirection: 'row', alignItems: 'flex-start' },
    column: { flex: 1 },
    // As wide as the action bar below it.
    banners: {
      alignSelf: 'center',
      width: '100%',
      maxWidth: 480,
      gap: spacing.sm,
      pointerEvents: 'box-none',
    },
  });

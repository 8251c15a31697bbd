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
  });

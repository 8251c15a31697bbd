import { StyleSheet } from 'react-native';
import type { Theme } from '../../constants/theme';

export const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    // The list scrolls beneath the action bar.
    listContent: { paddingBottom: 0 },
    nextCard: { paddingVertical: spacing.md },
    addButton: { minWidth: 104, marginLeft: spacing.xs },
  });

import { StyleSheet } from 'react-native';
import type { Theme } from '../../constants/theme';

export const createStyles = ({ radius, spacing }: Theme) =>
  StyleSheet.create({
    card: { borderRadius: radius.feature },
    notice: { minHeight: 82, marginTop: spacing.sm },
    tiles: { flexDirection: 'row', gap: 10, marginTop: spacing.sm },
  });

import { StyleSheet } from 'react-native';
import type { Theme } from '../../constants/theme';

export const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    // The page brings its own gutter.
    frame: { flex: 1, marginHorizontal: -spacing.gutter },
    page: { flex: 1 },
    cover: {
      position: 'absolute',
      inset: 0,
      backgroundColor: colors.background,
    },
  });

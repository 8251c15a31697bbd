import { StyleSheet } from 'react-native';
import type { Theme } from '../../constants/theme';

export const createStyles = ({ fixedColors, radius }: Theme) =>
  StyleSheet.create({
    viewfinder: {
      alignItems: 'center',
      justifyContent: 'center',
      width: '100%',
      aspectRatio: 1,
      overflow: 'hidden',
      borderRadius: radius.feature,
      backgroundColor: fixedColors.ink,
    },
    target: {
      width: '66%',
      aspectRatio: 1,
      borderWidth: 3,
      borderRadius: radius.card,
      borderColor: fixedColors.mint,
    },
  });

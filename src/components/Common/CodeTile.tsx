import { StyleSheet, View, useWindowDimensions } from 'react-native';
import type { Theme } from '../../constants/theme';
import { useStyles } from '../../hooks/useStyles';
import { AppText } from './AppText';

const NARROW_WINDOW_WIDTH = 360;

type CodeTileProps = { label: string; value: string };

/** Shows a code or a PIN. In a row, tiles share the width by value length. */
export const CodeTile = ({ label, value }: CodeTileProps) => {
  const styles = useStyles(createStyles);
  const { width } = useWindowDimensions();

  return (
    <View
      accessible
      // The spaces make a screen reader spell the value.
      aria-label={`${label} ${[...value].join(' ')}`}
      style={[styles.tile, { flexGrow: value.length }]}
    >
      <AppText variant="overline">{label}</AppText>
      <AppText
        variant="numeral"
        numberOfLines={1}
        adjustsFontSizeToFit
        allowFontScaling={false}
        style={[
          styles.value,
          width < NARROW_WINDOW_WIDTH && styles.narrowValue,
        ]}
      >
        {value}
      </AppText>
    </View>
  );
};

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    tile: {
      flexShrink: 1,
      alignItems: 'center',
      paddingHorizontal: spacing.sm,
      paddingTop: spacing.md,
      paddingBottom: spacing.sm,
      borderRadius: radius.row,
      backgroundColor: colors.background,
    },
    value: { fontSize: 38, letterSpacing: 2 },
    narrowValue: { fontSize: 29, letterSpacing: 1 },
  });

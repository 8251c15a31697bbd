import {
  StyleSheet,
  Text,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { Theme } from '../../constants/theme';
import type { StageColors } from '../../domain/style/colors';
import { useStyles } from '../../hooks/useStyles';

type ColorSampleProps = { colors: StageColors; style?: StyleProp<ViewStyle> };

/** A thumbnail of a stage that shows all four colors at once. */
export const ColorSample = ({ colors, style }: ColorSampleProps) => {
  const styles = useStyles(createStyles);

  return (
    <View
      aria-hidden
      style={[styles.sample, { backgroundColor: colors.bg }, style]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.digits, { color: colors.fg }]}
      >
        5:00
      </Text>
      <View style={styles.bars}>
        <View style={[styles.bar, { backgroundColor: colors.warn }]} />
        <View style={[styles.bar, { backgroundColor: colors.overrun }]} />
      </View>
    </View>
  );
};

const createStyles = ({ colors, radius, typography }: Theme) =>
  StyleSheet.create({
    sample: {
      alignItems: 'center',
      justifyContent: 'center',
      height: 52,
      borderRadius: radius.tile,
      borderWidth: 1,
      borderColor: colors.border,
    },
    digits: { ...typography.numeral, fontSize: 24 },
    bars: { flexDirection: 'row', gap: 3, marginBottom: 4 },
    bar: { width: 20, height: 4, borderRadius: radius.pill },
  });

import { StyleSheet, View } from 'react-native';
import {
  COLOR_LABELS,
  isSameColor,
  type ColorKey,
} from '../../domain/style/colors';
import { getSwatches } from '../../domain/style/swatches';
import { Touchable } from '../Common';
import { ColorDot } from './ColorDot';

type SwatchGridProps = {
  colorKey: ColorKey;
  value: string;
  onChange(color: string): void;
};

export const SwatchGrid = ({ colorKey, value, onChange }: SwatchGridProps) => (
  <View
    role="radiogroup"
    aria-label={`${COLOR_LABELS[colorKey]} colour swatches`}
    style={styles.grid}
  >
    {getSwatches(colorKey).map(({ label, color }) => (
      <Touchable
        key={label}
        role="radio"
        aria-label={label}
        aria-checked={isSameColor(color, value)}
        onPress={() => onChange(color)}
        style={styles.swatch}
      >
        <ColorDot color={color} size={38} checked={isSameColor(color, value)} />
      </Touchable>
    ))}
  </View>
);

const styles = StyleSheet.create({
  // The negative margin keeps six 44-point targets in a row at 320 points.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -9 },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: '16.66%',
    height: 48,
  },
});

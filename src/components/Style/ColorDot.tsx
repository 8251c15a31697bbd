import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { isLightColor } from '../../domain/style/colors';
import { useTheme } from '../../hooks/useTheme';

type ColorDotProps = { color: string; size: number; checked?: boolean };

export const ColorDot = ({ color, size, checked = false }: ColorDotProps) => {
  const { colors, fixedColors } = useTheme();

  return (
    <View
      style={[
        styles.dot,
        { width: size, height: size, borderRadius: size / 2 },
        { backgroundColor: color, borderColor: `${colors.outline}66` },
      ]}
    >
      {checked && (
        <Check
          color={isLightColor(color) ? fixedColors.black : fixedColors.white}
          size={size / 2}
          strokeWidth={3}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  dot: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
});

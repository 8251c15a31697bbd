import { StyleSheet, View } from 'react-native';
import type { Theme } from '../../constants/theme';
import { haveSameColors, type StageColors } from '../../domain/style/colors';
import { BUILT_IN_PRESETS } from '../../domain/style/presets';
import { useStyles } from '../../hooks/useStyles';
import { AppText, LIMITED_FONT_SCALE, Touchable } from '../Common';
import { ColorSample } from './ColorSample';

type BuiltInPresetsProps = {
  colors: StageColors;
  onChange(colors: StageColors): void;
};

export const BuiltInPresets = ({ colors, onChange }: BuiltInPresetsProps) => {
  const styles = useStyles(createStyles);

  return (
    <View role="radiogroup" aria-label="Built-in presets" style={styles.grid}>
      {BUILT_IN_PRESETS.map(preset => {
        const isSelected = haveSameColors(preset.colors, colors);
        return (
          <Touchable
            key={preset.label}
            role="radio"
            aria-label={preset.label}
            aria-checked={isSelected}
            onPress={() => onChange(preset.colors)}
            style={[styles.preset, isSelected && styles.selected]}
          >
            <ColorSample colors={preset.colors} />
            <AppText
              variant="tag"
              tone={isSelected ? 'onPrimaryContainer' : 'text'}
              align="center"
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
              {preset.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    grid: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: 2,
      marginHorizontal: -5,
    },
    preset: {
      flexGrow: 1,
      flexBasis: '30%',
      gap: spacing.xs,
      padding: spacing.xs,
      borderRadius: 19,
      borderWidth: 1,
      borderColor: 'transparent',
    },
    selected: {
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
  });

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Theme } from '../../constants/theme';
import { useStyles } from '../../hooks/useStyles';
import { AppText, LIMITED_FONT_SCALE, Touchable } from '../Common';

type Tile = {
  label: string;
  thumbnail: ReactNode;
  selected: boolean;
  onPress(): void;
};

type TileGroupProps = { label: string; tiles: Tile[] };

/** Radio buttons with a picture each, three to a row. */
export const TileGroup = ({ label, tiles }: TileGroupProps) => {
  const styles = useStyles(createStyles);

  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {tiles.map(tile => (
        <Touchable
          key={tile.label}
          role="radio"
          aria-label={tile.label}
          aria-checked={tile.selected}
          onPress={tile.onPress}
          style={[styles.tile, tile.selected && styles.selected]}
        >
          {tile.thumbnail}
          <AppText
            variant="tag"
            tone={tile.selected ? 'onPrimaryContainer' : 'text'}
            align="center"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          >
            {tile.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
};

const createStyles = ({ colors, radius, spacing }: Theme) =>
  StyleSheet.create({
    grid: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: 2,
      marginHorizontal: -5,
    },
    tile: {
      flexGrow: 1,
      flexBasis: '30%',
      gap: spacing.xs,
      padding: spacing.xs,
      borderRadius: radius.tile + 5,
      borderWidth: 1,
      borderColor: 'transparent',
    },
    selected: {
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
  });

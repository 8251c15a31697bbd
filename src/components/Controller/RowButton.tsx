import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { Button, LIMITED_FONT_SCALE } from '../Common';

type RowButtonProps = Omit<ComponentProps<typeof Button>, 'size' | 'style'>;

/** Takes an equal share of its row, so a changing label moves nothing. */
export const RowButton = (props: RowButtonProps) => (
  <Button
    variant="tertiary"
    size="compact"
    maxFontSizeMultiplier={LIMITED_FONT_SCALE}
    style={styles.button}
    {...props}
  />
);

const styles = StyleSheet.create({
  button: { flex: 1, gap: 4, paddingHorizontal: 0 },
});

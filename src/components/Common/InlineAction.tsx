import { StyleSheet } from 'react-native';
import type { ThemeColors } from '../../constants/themeColors';
import { AppText, LIMITED_FONT_SCALE } from './AppText';
import { Touchable } from './Touchable';

export type Action = { label: string; onPress(): void };

type InlineActionProps = Action & { tone: keyof ThemeColors };

/** The text button at the end of a banner or a toast. */
export const InlineAction = ({ label, onPress, tone }: InlineActionProps) => (
  <Touchable aria-label={label} onPress={onPress} style={styles.action}>
    <AppText
      variant="labelSmall"
      tone={tone}
      maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      style={styles.label}
    >
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 44,
    minHeight: 44,
  },
  label: { textDecorationLine: 'underline' },
});

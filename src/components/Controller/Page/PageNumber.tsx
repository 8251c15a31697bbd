import { StyleSheet, View } from 'react-native';
import type { Page } from '../../../domain/session/types';
import { AppText, LIMITED_FONT_SCALE, Touchable } from '../../Common';
import { useFittedFontSize } from '../useFittedFontSize';

const TOTAL_SCALE = 0.55;

type PageNumberProps = {
  page: Page;
  isEnlarged: boolean;
  disabled: boolean;
  onPress(): void;
};

export const PageNumber = ({
  page: { current, total },
  isEnlarged,
  disabled,
  onPress,
}: PageNumberProps) => {
  const totalText = total === null ? '' : ` / ${total}`;
  const { fontSize, onLayout } = useFittedFontSize(
    String(current).length * 1.1 + totalText.length * TOTAL_SCALE * 0.9,
    isEnlarged ? 150 : 44,
  );

  return (
    <Touchable
      aria-label="Go to page"
      aria-valuetext={`${current}${total === null ? '' : ` of ${total}`}`}
      disabled={disabled}
      onPress={onPress}
      onLayout={onLayout}
      style={!isEnlarged && styles.compact}
    >
      <AppText
        variant="overline"
        align="center"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      >
        Page
      </AppText>
      <View style={[styles.number, { height: isEnlarged ? 175 : 44 }]}>
        <AppText
          testID="controller-page"
          variant="numeral"
          align="center"
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.text, { fontSize, height: fontSize * 1.2 }]}
        >
          {current}
          <AppText
            variant="numeral"
            tone="textSecondary"
            allowFontScaling={false}
            style={{ fontSize: fontSize * TOTAL_SCALE }}
          >
            {totalText}
          </AppText>
        </AppText>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  compact: { flex: 4 },
  number: { justifyContent: 'center' },
  text: { flexShrink: 0 },
});

import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import type { Page } from '../../../domain/session/types';
import { useTheme } from '../../../hooks/useTheme';
import { AppText, LIMITED_FONT_SCALE, Touchable } from '../../Common';
import { useFittedFontSize } from '../useFittedFontSize';

const TOTAL_SCALE = 0.52;
/** A digit is wider than the mean character, which counts the narrow colon. */
const DIGIT_WIDTH_RATIO = 1.1;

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
  const { colors } = useTheme();
  const totalText = total === null ? '' : ` / ${total}`;
  const { fontSize, lineBoxHeight, onLayout } = useFittedFontSize(
    String(current).length * DIGIT_WIDTH_RATIO + totalText.length * TOTAL_SCALE,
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
      <View style={styles.heading}>
        <AppText variant="overline" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          Page
        </AppText>
        <Pencil color={colors.primary} size={12} />
      </View>
      <View style={[styles.number, { height: isEnlarged ? 170 : 44 }]}>
        <AppText
          testID="controller-page"
          variant="numeral"
          align="center"
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.text, { fontSize, height: lineBoxHeight }]}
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
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
  number: { justifyContent: 'center' },
  text: { flexShrink: 0 },
});

import { memo } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import { getLogoUrl } from '../../api/logoUrl';
import { fonts } from '../../constants/theme';
import type { StageElement, StageScene } from '../../domain/stage/scene';
import { useServices } from '../../hooks/useServices';

const DIGIT_FONTS = { regular: fonts.numeralMedium, bold: fonts.numeralBold };
const TEXT_FONTS = { regular: fonts.medium, bold: fonts.bold };

type StageElementViewProps = {
  element: StageElement;
  weight: StageScene['weight'];
  onLogoError(logoId: string): void;
};

const StageElementContent = ({
  element,
  weight,
  onLogoError,
}: StageElementViewProps) => {
  const { serverUrl } = useServices();
  const position = [styles.absolute, element.rect];

  switch (element.kind) {
    case 'box': {
      const { fill, borderColor, borderWidth, borderRadius } = element;
      return (
        <View
          testID={element.id}
          style={[
            position,
            { backgroundColor: fill, borderColor, borderWidth, borderRadius },
          ]}
        />
      );
    }
    case 'digits':
      // No lineHeight: below the font's own, iOS cuts off the top of the
      // glyphs while Android centers them.
      return (
        <View testID={element.id} style={position}>
          {element.runs.map(({ text, color, fontSize, lineBox }, index) => (
            <View key={index} style={[styles.absolute, lineBox]}>
              <Text
                allowFontScaling={false}
                style={[
                  styles.digits,
                  { color, fontSize, fontFamily: DIGIT_FONTS[weight] },
                ]}
              >
                {text}
              </Text>
            </View>
          ))}
        </View>
      );
    case 'text': {
      const { color, fontSize, lineHeight, textAlign, justifyContent } =
        element;
      return (
        <View style={[position, { justifyContent }]}>
          <Text
            testID={element.id}
            allowFontScaling={false}
            // The layout counts lines as the greedy strategy breaks them.
            textBreakStrategy="simple"
            style={[
              styles.text,
              { color, fontSize, lineHeight, textAlign },
              {
                fontFamily: TEXT_FONTS[weight],
                writingDirection: element.direction,
              },
            ]}
          >
            {element.text}
          </Text>
        </View>
      );
    }
    case 'logo':
      return (
        <Image
          testID={element.id}
          alt="Event logo"
          source={{ uri: getLogoUrl(serverUrl, element.logoId) }}
          resizeMode="contain"
          onError={() => onLogoError(element.logoId)}
          style={position}
        />
      );
  }
};

/** Each layout creates new elements, so they are compared by value. */
export const StageElementView = memo(
  StageElementContent,
  (previous, next) => JSON.stringify(previous) === JSON.stringify(next),
);

const styles = StyleSheet.create({
  absolute: { position: 'absolute' },
  digits: {
    // Exceeds the line box, so that pixel rounding cannot truncate the line.
    height: '110%',
    fontVariant: ['tabular-nums'],
    includeFontPadding: false,
    writingDirection: 'ltr',
  },
  text: { includeFontPadding: false },
});

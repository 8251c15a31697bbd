import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** An upper bound for the mean advance in a time or page in the numeral font. */
const CHARACTER_WIDTH_EM = 0.5;
const LINE_HEIGHT_EM = 1.2;

/** The largest font size that fits the view that is given `onLayout`. */
export const useFittedFontSize = (
  characterCount: number,
  maxFontSize: number,
) => {
  const [width, setWidth] = useState(Infinity);
  const fontSize = Math.min(
    maxFontSize,
    Math.floor(width / (characterCount * CHARACTER_WIDTH_EM)),
  );
  return {
    fontSize,
    /** As the text's height, it stops a shorter parent from clipping the line. */
    lineBoxHeight: Math.ceil(fontSize * LINE_HEIGHT_EM),
    // A screen that is covered by another can report a width of 0.
    onLayout: ({ nativeEvent }: LayoutChangeEvent) =>
      setWidth(nativeEvent.layout.width || Infinity),
  };
};

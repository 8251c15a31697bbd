import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 360;
const LARGE_TEXT_WIDTH = 280;

/** The window width that would fit as much text at the default text size. */
const useScaledWidth = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
};

/** True on a small phone, and on any phone with enlarged system text. */
export const useIsNarrow = () => useScaledWidth() < NARROW_WIDTH;

/** True when the system text is so large that a row fits only a word or two. */
export const useHasLargeText = () => useScaledWidth() < LARGE_TEXT_WIDTH;

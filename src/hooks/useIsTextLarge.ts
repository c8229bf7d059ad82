import { useWindowDimensions } from 'react-native';

const MAX_COLUMNAR_FONT_SCALE = 1.2;

/** Returns whether the font scale is too high for words to fit side-by-side columns. */
export function useIsTextLarge(): boolean {
  return useWindowDimensions().fontScale > MAX_COLUMNAR_FONT_SCALE;
}

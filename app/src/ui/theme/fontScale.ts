import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from './tokens';

const MIN_LARGE_TEXT_SCALE = 1.4;

/** The factor by which text is enlarged. Multiply the size of a fixed column of text by it. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** True when columns of text no longer fit side by side and must stack. */
export function useIsLargeText(): boolean {
  return useFontScale() >= MIN_LARGE_TEXT_SCALE;
}

import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.4;

/** True when two texts no longer fit side by side on a phone of any width. */
export function useLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}

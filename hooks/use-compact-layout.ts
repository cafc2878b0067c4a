import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 340;

/** True on a narrow phone or with large text, where side-by-side content has to stack. */
export function useCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(fontScale, 1) < MIN_REGULAR_WIDTH;
}

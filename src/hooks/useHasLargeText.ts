import { useWindowDimensions } from 'react-native';

/** The narrowest window, at font scale 1, in which a row fits its text between two accessories. */
const MIN_ROW_WINDOW_WIDTH = 290;

/** True when the system's text size is large for the window's width. */
export function useHasLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_WINDOW_WIDTH;
}

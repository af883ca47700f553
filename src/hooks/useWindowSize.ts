import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 375;
const MIN_REGULAR_HEIGHT = 700;

export function useIsWindowNarrow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}

export function useIsWindowShort(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}

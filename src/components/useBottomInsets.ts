import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_BAR_HEIGHT, GUTTER } from '../theme/metrics';

interface BottomInsets {
  /** Clears the home indicator. */
  edgeInset: number;
  /** Also clears the tab bar, the action bar or the camera button. */
  floatingBarInset: number;
}

export function useBottomInsets(): BottomInsets {
  const edgeInset = Math.max(useSafeAreaInsets().bottom, GUTTER);
  return { edgeInset, floatingBarInset: edgeInset + FLOATING_BAR_HEIGHT + GUTTER };
}

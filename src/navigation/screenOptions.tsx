import type { StackNavigationOptions } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { SWIPE_BACK_WIDTH } from '../theme/metrics';
import { MEDIA_THEME } from '../theme/themes';
import { ThemeProvider } from '../theme/useTheme';

export const STACK_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  cardStyle: { flex: 1 },
  // The default of 50 points would take drags from the radius slider, the map and a zoomed photo.
  gestureResponseDistance: SWIPE_BACK_WIDTH,
};

/** For a screen that slides up over the others and has a close button. */
export const MODAL_OPTIONS: StackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

/** The `layout` of a screen that is dark in both colour schemes. */
export function renderMediaLayout({ children }: { children: ReactElement }): ReactElement {
  return <ThemeProvider value={MEDIA_THEME}>{children}</ThemeProvider>;
}

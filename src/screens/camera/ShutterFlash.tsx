import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../theme/useTheme';
import { FadingView } from './FadingView';

/** Blacks out the frame for a moment. */
export function ShutterFlash(): ReactElement {
  const { colors } = useTheme();
  return (
    <FadingView delayMs={0} style={[StyleSheet.absoluteFill, { backgroundColor: colors.media }]} />
  );
}

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP, GUTTER } from '../theme/metrics';
import { useBottomInsets } from './useBottomInsets';

interface FloatingBarProps {
  children: ReactNode;
}

/** A row that lies over the bottom of the screen. */
export function FloatingBar({ children }: FloatingBarProps): ReactElement {
  const { edgeInset } = useBottomInsets();
  return <View style={[styles.bar, { bottom: edgeInset }]}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: GAP,
    pointerEvents: 'box-none',
  },
});

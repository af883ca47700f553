import { type ReactElement, type ReactNode, useState } from 'react';
import {
  type LayoutChangeEvent,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import type { Size } from '../../domain/geometry';

interface SizedAreaProps {
  style?: StyleProp<ViewStyle>;
  children: (size: Size) => ReactNode;
}

/** Takes the free space, and centres content that needs to know that space's size. */
export function SizedArea({ style, children }: SizedAreaProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);

  function measureArea({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    // A screen that another one covers can report an empty layout.
    if (width > 0 && height > 0) {
      setSize({ width, height });
    }
  }

  return (
    <View style={[styles.area, style]} onLayout={measureArea}>
      {size !== null && children(size)}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});

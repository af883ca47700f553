import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import type { Size } from '../../domain/geometry';
import {
  getMarkupBounds,
  MARKUP_COLORS,
  MARKUP_STROKE_WIDTH,
  type MarkupShape,
} from '../../domain/photos/markup';

interface MarkupLayerProps {
  /** The size at which the photo below is drawn. */
  size: Size;
  shapes: MarkupShape[];
  /** More paths, which inherit the stroke's width and caps. */
  children?: ReactNode;
}

export function MarkupLayer({ size, shapes, children }: MarkupLayerProps): ReactElement {
  const bounds = getMarkupBounds(size);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg {...size} viewBox={`0 0 ${bounds.width} ${bounds.height}`}>
        <G
          fill="none"
          strokeWidth={MARKUP_STROKE_WIDTH}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {shapes.map(({ path, color }, index) => (
            <Path key={index} d={path} stroke={MARKUP_COLORS[color]} />
          ))}
          {children}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'none' },
});

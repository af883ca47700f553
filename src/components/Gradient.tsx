import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { GradientStop } from '../theme/themes';

const AXES = {
  diagonal: { x1: '0.33', y1: '-0.08', x2: '0.67', y2: '1.08' },
  vertical: { x1: '0', y1: '0', x2: '0', y2: '1' },
};

interface GradientProps {
  stops: GradientStop[];
  direction?: keyof typeof AXES;
}

/** Fills its parent with the first stop at the top. */
export function Gradient({ stops, direction = 'diagonal' }: GradientProps): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} {...AXES[direction]}>
            {stops.map(({ offset, color, opacity = 1 }) => (
              <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

import { type ReactElement, useEffect } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { TRANSITION } from '../../theme/metrics';

interface FadingViewProps {
  delayMs: number;
  style: StyleProp<ViewStyle>;
}

/** Fades out `delayMs` after it mounts. A new `key` shows it again. */
export function FadingView({ delayMs, style }: FadingViewProps): ReactElement {
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);

  useEffect(() => {
    // Reduce Motion would also skip the delay, and the view would never be seen.
    opacity.set(withDelay(delayMs, withTiming(0, TRANSITION), ReduceMotion.Never));
  }, [opacity, delayMs]);

  return <Animated.View style={[styles.view, style, fadeStyle]} />;
}

const styles = StyleSheet.create({
  view: { pointerEvents: 'none' },
});

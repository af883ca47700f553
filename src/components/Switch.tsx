import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyles } from '../theme/createStyles';
import { RADII, TRANSITION } from '../theme/metrics';

const THUMB_TRAVEL = 20;

interface SwitchProps {
  isOn: boolean;
}

/** Only shows the state. SwitchRow makes the whole row the control. */
export function Switch({ isOn }: SwitchProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, TRANSITION) }] }),
    [isOn],
  );
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  track: { width: 50, padding: 2, borderRadius: RADII.pill, backgroundColor: colors.outline },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: RADII.pill,
    backgroundColor: colors.thumb,
    boxShadow: shadows.control,
  },
}));

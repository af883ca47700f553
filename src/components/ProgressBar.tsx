import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import type { ColorName } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { RADII, TRANSITION } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';

interface ProgressBarProps {
  label: string;
  /** 0 to 1. */
  fraction: number;
  height?: number;
  trackColor?: ColorName;
}

export function ProgressBar({
  label,
  fraction,
  height = 6,
  trackColor = 'inset',
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  const fillStyle = useAnimatedStyle(
    () => ({ width: withTiming(`${percent}%` as const, TRANSITION) }),
    [percent],
  );

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height, backgroundColor: colors[trackColor] }]}
    >
      <Animated.View style={[styles.fill, fraction > 0 && { minWidth: height }, fillStyle]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { alignSelf: 'stretch', borderRadius: RADII.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADII.pill, backgroundColor: colors.primary },
}));

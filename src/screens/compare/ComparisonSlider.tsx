import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../../components/Icon';
import { PhotoImage } from '../../components/photo/PhotoImage';
import { fitSize, type Size } from '../../domain/geometry';
import type { PhotoPair } from '../../domain/photos/pairs';
import { createStyles } from '../../theme/createStyles';
import { MIN_TARGET_SIZE, RADII, TRANSITION } from '../../theme/metrics';
import { PairLabel } from './PairLabel';

const INITIAL_FRACTION = 0.5;
const ACCESSIBILITY_STEP = 0.1;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ComparisonSliderProps {
  pair: PhotoPair;
  bounds: Size;
}

/** Shows the Before photo left of a divider that follows a drag or a tap. */
export function ComparisonSlider({ pair, bounds }: ComparisonSliderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const beforeSize = fitSize(pair.before, bounds);
  const afterSize = fitSize(pair.after, bounds);
  const width = Math.max(beforeSize.width, afterSize.width);
  const height = Math.max(beforeSize.height, afterSize.height);
  const fraction = useSharedValue(INITIAL_FRACTION);
  const [settledFraction, setSettledFraction] = useState(INITIAL_FRACTION);

  function settleDivider(requestedFraction: number): void {
    'worklet';
    const newFraction = clamp(requestedFraction, 0, 1);
    fraction.set(withTiming(newFraction, TRANSITION));
    scheduleOnRN(setSettledFraction, newFraction);
  }

  function stepDivider({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    settleDivider(settledFraction + direction * ACCESSIBILITY_STEP);
  }

  const drag = Gesture.Pan()
    .minDistance(2)
    .onChange(({ x }) => fraction.set(clamp(x / width, 0, 1)))
    .onEnd(({ x }) => settleDivider(x / width));
  const tap = Gesture.Tap().onStart(({ x }) => settleDivider(x / width));

  // The clip moves left and its content moves back, so a drag changes only transforms.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (fraction.get() - 1) * width }],
  }));
  const contentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (1 - fraction.get()) * width }],
  }));
  const dividerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (fraction.get() - 0.5) * width }],
  }));

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)}>
      <View
        accessible
        role="slider"
        aria-label={t('compare.slider')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(settledFraction * 100)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        style={[styles.centered, styles.clip, { width, height }]}
        onAccessibilityAction={stepDivider}
      >
        <PhotoImage photo={pair.after} size={afterSize} />
        <PairLabel pair={pair} side="after" corner="topRight" />
        <Animated.View style={[StyleSheet.absoluteFill, styles.clip, clipStyle]}>
          <Animated.View style={[StyleSheet.absoluteFill, styles.centered, contentStyle]}>
            <PhotoImage photo={pair.before} size={beforeSize} />
            <PairLabel pair={pair} side="before" corner="topLeft" />
          </Animated.View>
        </Animated.View>
        <Animated.View style={[StyleSheet.absoluteFill, styles.centered, dividerStyle]}>
          <View style={styles.line} />
          <View style={styles.handle}>
            <Icon icon={ChevronsLeftRight} size={24} color="media" />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  clip: { overflow: 'hidden', backgroundColor: colors.media },
  line: { position: 'absolute', top: 0, bottom: 0, width: 3, backgroundColor: colors.onMedia },
  handle: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.onMedia,
    boxShadow: shadows.control,
  },
}));

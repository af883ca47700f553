import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createStyles } from '../../theme/createStyles';
import { RADII } from '../../theme/metrics';
import { FadingView } from './FadingView';

const FOCUS_RING_SIZE = 72;
const FOCUS_RING_DELAY_MS = 700;

interface ViewfinderGesturesProps {
  onTap: (point: { x: number; y: number }) => void;
  /** `factor` is the change since the previous call. */
  onPinch: (factor: number) => void;
}

/** Covers the frame, and marks each tap with a focus ring. */
export function ViewfinderGestures({ onTap, onPinch }: ViewfinderGesturesProps): ReactElement {
  const styles = useStyles();
  const [lastTap, setLastTap] = useState({ x: 0, y: 0, tapCount: 0 });

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .withTestId('viewfinder-pinch')
    .onChange(({ scaleChange }) => onPinch(scaleChange));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) => {
      setLastTap({ x, y, tapCount: lastTap.tapCount + 1 });
      onTap({ x, y });
    });

  return (
    <GestureDetector gesture={Gesture.Race(pinch, tap)}>
      <View testID="viewfinder" collapsable={false} style={StyleSheet.absoluteFill}>
        {lastTap.tapCount > 0 && (
          <FadingView
            key={lastTap.tapCount}
            delayMs={FOCUS_RING_DELAY_MS}
            style={[styles.focusRing, { left: lastTap.x, top: lastTap.y }]}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles(({ colors }) => ({
  focusRing: {
    position: 'absolute',
    width: FOCUS_RING_SIZE,
    height: FOCUS_RING_SIZE,
    margin: -FOCUS_RING_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.onMedia,
    borderRadius: RADII.pill,
  },
}));

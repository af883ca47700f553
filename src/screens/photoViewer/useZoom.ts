import { useEffect } from 'react';
import { type ComposedGesture, Gesture, type TapGesture } from 'react-native-gesture-handler';
import {
  clamp,
  type DerivedValue,
  type SharedValue,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point, Size } from '../../domain/geometry';
import { TRANSITION } from '../../theme/metrics';
import { getInsetScale, getMaxOffset, getZoomedOffset } from './gestureGeometry';

const MAX_SCALE = 8;
const DOUBLE_TAP_SCALE = 2.5;
/** A pinch that ends below this scale returns to the whole photo. */
const MIN_ZOOMED_SCALE = 1.05;
const MAX_DOUBLE_TAP_DISTANCE = 40;

export type ViewerMode = 'details' | 'fullScreen' | 'zoomed';

interface ZoomOptions {
  pagerSize: Size;
  photoSize: Size;
  bottomInset: DerivedValue<number>;
  isZoomed: boolean;
  onModeChange: (mode: ViewerMode) => void;
}

export interface ZoomValues {
  scale: SharedValue<number>;
  offsetX: SharedValue<number>;
  offsetY: SharedValue<number>;
}

interface Zoom {
  values: ZoomValues;
  pinchAndPan: ComposedGesture;
  doubleTap: TapGesture;
  /** The same as a double tap on the centre. */
  toggleZoom: () => void;
}

export function useZoom({
  pagerSize,
  photoSize,
  bottomInset,
  isZoomed,
  onModeChange,
}: ZoomOptions): Zoom {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  useEffect(() => {
    if (!isZoomed) {
      scale.set(withTiming(1, TRANSITION));
      offsetX.set(withTiming(0, TRANSITION));
      offsetY.set(withTiming(0, TRANSITION));
    }
  }, [isZoomed, scale, offsetX, offsetY]);

  /** Undoes the transform that fits the photo above the panel. */
  function getFocalOffset(x: number, y: number): Point {
    'worklet';
    const inset = bottomInset.get();
    const insetScale = getInsetScale(photoSize.height, pagerSize.height, inset);
    return {
      x: (x - pagerSize.width / 2) / insetScale,
      y: (y - (pagerSize.height - inset) / 2) / insetScale,
    };
  }

  function getMaxOffsets(photoScale: number): Point {
    'worklet';
    return {
      x: getMaxOffset(photoSize.width * photoScale, pagerSize.width),
      y: getMaxOffset(photoSize.height * photoScale, pagerSize.height),
    };
  }

  function getOffsetsAt(newScale: number, focal: Point): Point {
    'worklet';
    const factor = newScale / scale.get();
    const max = getMaxOffsets(newScale);
    return {
      x: clamp(getZoomedOffset(offsetX.get(), focal.x, factor), -max.x, max.x),
      y: clamp(getZoomedOffset(offsetY.get(), focal.y, factor), -max.y, max.y),
    };
  }

  function toggleZoomAt(focal: Point): void {
    'worklet';
    if (!isZoomed) {
      const { x, y } = getOffsetsAt(DOUBLE_TAP_SCALE, focal);
      scale.set(withTiming(DOUBLE_TAP_SCALE, TRANSITION));
      offsetX.set(withTiming(x, TRANSITION));
      offsetY.set(withTiming(y, TRANSITION));
    }
    scheduleOnRN(onModeChange, isZoomed ? 'fullScreen' : 'zoomed');
  }

  const pinch = Gesture.Pinch()
    .onStart(() => scheduleOnRN(onModeChange, 'zoomed'))
    .onChange(({ scaleChange, focalX, focalY }) => {
      const newScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      const { x, y } = getOffsetsAt(newScale, getFocalOffset(focalX, focalY));
      scale.set(newScale);
      offsetX.set(x);
      offsetY.set(y);
    })
    .onEnd(() => {
      if (scale.get() < MIN_ZOOMED_SCALE) {
        scheduleOnRN(onModeChange, 'fullScreen');
      }
    });

  const pan = Gesture.Pan()
    .minPointers(isZoomed ? 1 : 2)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const max = getMaxOffsets(scale.get());
      offsetX.set(clamp(offsetX.get() + changeX, -max.x, max.x));
      offsetY.set(clamp(offsetY.get() + changeY, -max.y, max.y));
    })
    .onEnd(({ velocityX, velocityY }) => {
      const max = getMaxOffsets(scale.get());
      offsetX.set(withDecay({ velocity: velocityX, clamp: [-max.x, max.x] }));
      offsetY.set(withDecay({ velocity: velocityY, clamp: [-max.y, max.y] }));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_DOUBLE_TAP_DISTANCE)
    .onStart(({ x, y }) => toggleZoomAt(getFocalOffset(x, y)));

  return {
    values: { scale, offsetX, offsetY },
    pinchAndPan: Gesture.Simultaneous(pinch, pan),
    doubleTap,
    toggleZoom: () => toggleZoomAt({ x: 0, y: 0 }),
  };
}

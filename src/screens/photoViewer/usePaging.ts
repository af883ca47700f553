import { useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SWIPE_BACK_WIDTH } from '../../theme/metrics';
import { getPageStep } from './gestureGeometry';
import type { AdjacentPhotos } from './usePhotoSequence';

const ACTIVATION_DISTANCE = 10;
/** In pages: how far the first and the last photo can be pulled. */
const OVERSCROLL = 0.08;
const PAGE_TURN = { duration: 240, easing: Easing.out(Easing.cubic) };

interface Paging {
  /**
   * Counts page turns from the opened photo. Unlike a list index, it does not jump when sync adds
   * or removes other photos.
   */
  pageIndex: number;
  /** `pageIndex`, with a fraction during a swipe. */
  position: SharedValue<number>;
  swipe: PanGesture;
  turnPage: (step: number) => void;
}

export function usePaging(
  { previousPhoto, nextPhoto, selectPhoto }: AdjacentPhotos,
  pageWidth: number,
  isEnabled: boolean,
): Paging {
  const [pageIndex, setPageIndex] = useState(0);
  const position = useSharedValue(0);
  const minStep = previousPhoto === undefined ? 0 : -1;
  const maxStep = nextPhoto === undefined ? 0 : 1;

  function selectPage(step: number): void {
    const photo = step < 0 ? previousPhoto : nextPhoto;
    if (step !== 0 && photo !== undefined) {
      setPageIndex(pageIndex + step);
      selectPhoto(photo);
    }
  }

  function turnPage(requestedStep: number): void {
    'worklet';
    const step = clamp(requestedStep, minStep, maxStep);
    position.set(withTiming(pageIndex + step, PAGE_TURN));
    scheduleOnRN(selectPage, step);
  }

  const swipe = Gesture.Pan()
    .enabled(isEnabled)
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .hitSlop({ left: -SWIPE_BACK_WIDTH })
    .onChange(({ changeX }) => {
      const step = position.get() - pageIndex - changeX / pageWidth;
      position.set(pageIndex + clamp(step, minStep - OVERSCROLL, maxStep + OVERSCROLL));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) =>
      turnPage(isCompleted ? getPageStep(translationX, velocityX, pageWidth) : 0),
    );

  return { pageIndex, position, swipe, turnPage };
}

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { fitSize, type Size } from '../../domain/geometry';
import type { Photo } from '../../domain/photos/photo';
import { GUTTER, TRANSITION } from '../../theme/metrics';
import { PagerButtons } from './PagerButtons';
import { PhotoPage } from './PhotoPage';
import { usePaging } from './usePaging';
import type { AdjacentPhotos } from './usePhotoSequence';
import { useZoom, type ViewerMode } from './useZoom';

const VERTICAL_SWIPE_DISTANCE = 24;

interface PhotoPagerProps {
  photo: Photo;
  adjacentPhotos: AdjacentPhotos;
  size: Size;
  /** The height that the download notice covers. */
  noticeHeight: number;
  /** The height that the details panel or the buttons cover. */
  bottomInset: number;
  mode: ViewerMode;
  onModeChange: (mode: ViewerMode) => void;
}

/** Mounts the current photo and its two neighbours. */
export function PhotoPager({
  photo,
  adjacentPhotos,
  size,
  noticeHeight,
  bottomInset,
  mode,
  onModeChange,
}: PhotoPagerProps): ReactElement {
  const { previousPhoto, nextPhoto } = adjacentPhotos;
  const isZoomed = mode === 'zoomed';
  const pageWidth = size.width + GUTTER;
  const animatedInset = useDerivedValue(() => withTiming(bottomInset, TRANSITION));
  const paging = usePaging(adjacentPhotos, pageWidth, !isZoomed);
  const zoom = useZoom({
    pagerSize: size,
    photoSize: fitSize(photo, size),
    bottomInset: animatedInset,
    isZoomed,
    onModeChange,
  });

  const tap = Gesture.Tap().onStart(() =>
    scheduleOnRN(onModeChange, mode === 'details' ? 'fullScreen' : 'details'),
  );
  const verticalSwipe = Gesture.Pan()
    .enabled(!isZoomed)
    .maxPointers(1)
    .activeOffsetY([-VERTICAL_SWIPE_DISTANCE, VERTICAL_SWIPE_DISTANCE])
    .onEnd(({ translationY }) =>
      scheduleOnRN(onModeChange, translationY < 0 ? 'details' : 'fullScreen'),
    );
  const gesture = Gesture.Race(
    zoom.pinchAndPan,
    paging.swipe,
    verticalSwipe,
    Gesture.Exclusive(zoom.doubleTap, tap),
  );

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          {[previousPhoto, photo, nextPhoto].map(
            (pagePhoto, index) =>
              pagePhoto !== undefined && (
                <PhotoPage
                  key={pagePhoto.id}
                  photo={pagePhoto}
                  pageIndex={paging.pageIndex + index - 1}
                  pageWidth={pageWidth}
                  pagerSize={size}
                  position={paging.position}
                  bottomInset={animatedInset}
                  zoomValues={zoom.values}
                  isCurrent={pagePhoto === photo}
                  isZoomed={isZoomed}
                />
              ),
          )}
        </View>
      </GestureDetector>
      <PagerButtons
        mode={mode}
        topInset={noticeHeight}
        bottomInset={bottomInset}
        hasPrevious={previousPhoto !== undefined}
        hasNext={nextPhoto !== undefined}
        onTurnPage={paging.turnPage}
        onToggleZoom={zoom.toggleZoom}
        onShowDetails={() => onModeChange('details')}
      />
    </>
  );
}

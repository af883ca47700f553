import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  type DerivedValue,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';

import { PhotoImage } from '../../components/photo/PhotoImage';
import { usePhotoLabel } from '../../components/photo/usePhotoLabel';
import { fitSize, type Size } from '../../domain/geometry';
import type { Photo } from '../../domain/photos/photo';
import { getInsetScale } from './gestureGeometry';
import type { ZoomValues } from './useZoom';

interface PhotoPageProps {
  photo: Photo;
  pageIndex: number;
  pageWidth: number;
  pagerSize: Size;
  position: SharedValue<number>;
  bottomInset: DerivedValue<number>;
  /** Apply to the current page only. */
  zoomValues: ZoomValues;
  isCurrent: boolean;
  isZoomed: boolean;
}

export function PhotoPage({
  photo,
  pageIndex,
  pageWidth,
  pagerSize,
  position,
  bottomInset,
  zoomValues: { scale, offsetX, offsetY },
  isCurrent,
  isZoomed,
}: PhotoPageProps): ReactElement {
  const getPhotoLabel = usePhotoLabel();
  const size = fitSize(photo, pagerSize);

  const pageStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: (pageIndex - position.get()) * pageWidth },
      { translateY: -bottomInset.get() / 2 },
      { scale: getInsetScale(size.height, pagerSize.height, bottomInset.get()) },
    ],
  }));
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: isCurrent ? offsetX.get() : 0 },
      { translateY: isCurrent ? offsetY.get() : 0 },
      { scale: isCurrent ? scale.get() : 1 },
    ],
  }));

  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[StyleSheet.absoluteFill, styles.page, pageStyle]}
    >
      <Animated.View accessible role="img" aria-label={getPhotoLabel(photo)} style={zoomStyle}>
        <PhotoImage photo={photo} size={size} isFullResolution={isCurrent && isZoomed} />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: 'center', justifyContent: 'center' },
});

import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import type { ImageViewProps } from '../ImageView';
import { convertPathToUri } from './fileUri';

export function ImageView({
  path,
  contentFit,
  style,
  isFullResolution = false,
  accessibilityLabel,
  onError,
}: ImageViewProps): ReactElement {
  return (
    <Image
      source={{ uri: convertPathToUri(path) }}
      style={style}
      contentFit={contentFit}
      allowDownscaling={!isFullResolution}
      // A disk cache would keep copies of deleted photos.
      cachePolicy="memory"
      // A recycled list cell would otherwise show its previous photo until this one is decoded.
      recyclingKey={path}
      accessible={accessibilityLabel !== undefined}
      accessibilityLabel={accessibilityLabel}
      onError={onError}
    />
  );
}

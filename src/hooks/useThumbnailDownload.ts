import { useEffect } from 'react';

import { requestThumbnail } from '../services/sync/downloads/thumbnails';
import { useServiceContext } from './useServiceContext';

/** Requests the photo's thumbnail from the server while it is not on the phone. */
export function useThumbnailDownload(photoId: string, thumbnailPath: string | null): void {
  const context = useServiceContext();

  useEffect(
    () => (thumbnailPath === null ? requestThumbnail(context, photoId) : undefined),
    [context, photoId, thumbnailPath],
  );
}

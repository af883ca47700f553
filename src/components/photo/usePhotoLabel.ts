import { useTranslation } from 'react-i18next';

import type { CaptureTime } from '../../domain/capture/captureTime';
import type { Photo } from '../../domain/photos/photo';
import { useFormatters } from '../../hooks/useFormatters';

/** Returns a function that names a photo for screen readers. */
export function usePhotoLabel(): (photo: CaptureTime & Pick<Photo, 'tag'>) => string {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (photo) => `${t(`folderDetail.photo.${photo.tag}`)}, ${formatDateTime(photo)}`;
}

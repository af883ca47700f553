import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PhotoThumbnail } from '../../components/PhotoThumbnail';
import type { SkippedPhoto } from '../../services/export/ExportRun';

const PAGE_SIZE = 30;

interface SkippedPhotoListProps {
  skippedPhotos: SkippedPhoto[];
  onRetry: () => void;
}

export function SkippedPhotoList({ skippedPhotos, onRetry }: SkippedPhotoListProps): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const hasFailedDownload = skippedPhotos.some(({ reason }) => reason === 'notDownloaded');

  return (
    <>
      <Banner
        icon={ImageOff}
        tone="warning"
        message={t(`export.skipped.advice.${hasFailedDownload ? 'notDownloaded' : 'unreadable'}`)}
        action={hasFailedDownload ? { label: t('common.retry'), onPress: onRetry } : undefined}
      />
      <ListCard>
        {skippedPhotos.slice(0, visibleCount).map(({ photo, reason }) => (
          <ListRow
            key={photo.id}
            leading={<PhotoThumbnail photo={photo} size={44} />}
            title={t(`export.skipped.reasons.${reason}`)}
            subtitle={photo.fileName}
          />
        ))}
        {visibleCount < skippedPhotos.length && (
          <Button
            variant="link"
            label={t('export.skipped.showMore')}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </ListCard>
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { ExportPhoto } from '../../domain/export/exportContent';
import type { ExportFormat } from '../../domain/export/exportOptions';
import { useWakeLock } from '../../hooks/useWakeLock';
import type { ExportProgress } from '../../services/export/ExportRun';
import { PhotoStack } from './PhotoStack';

interface ExportProgressViewProps {
  format: ExportFormat;
  photos: ExportPhoto[];
  progress: ExportProgress | null;
  onCancel: () => void;
}

export function ExportProgressView({
  format,
  photos,
  progress,
  onCancel,
}: ExportProgressViewProps): ReactElement {
  const { t } = useTranslation();
  const { stage = 'preparing', completedCount = 0, totalCount = photos.length } = progress ?? {};
  const title = t(`export.${format}.creating`);
  useAnnouncement(title);
  // A locked screen suspends the app, and a large export outlasts the auto-lock timeout.
  useWakeLock();

  return (
    <ScreenScrollView
      footer={
        <>
          <Button variant="neutral" label={t('common.cancel')} onPress={onCancel} />
          <DoubleTapGuard />
        </>
      }
    >
      <EmptyState
        illustration={<PhotoStack photos={photos} />}
        title={title}
        message={t('export.progress.keepOpen')}
      >
        <ProgressBar
          key={stage}
          label={title}
          fraction={completedCount / totalCount}
          height={8}
          trackColor="border"
        />
        <Text variant="caption" color="textMuted" align="center">
          {t(`export.progress.${stage}`, { completedCount, totalCount })}
        </Text>
      </EmptyState>
    </ScreenScrollView>
  );
}

import Check from 'lucide-react-native/icons/check';
import Folder from 'lucide-react-native/icons/folder';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { PhotoThumbnail } from '../../components/PhotoThumbnail';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import type { SyncActivityItem } from '../../database/syncActivityQueries';
import { useFormatters } from '../../hooks/useFormatters';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useTransferProgress } from '../../hooks/useTransferProgress';
import { canRetryJob } from './activityListItems';
import { describeJob, describeJobError } from './describeJob';

const PREVIEW_SIZE = 48;

const BADGE_PROPS = {
  queued: { tone: 'neutral' },
  running: { tone: 'primary' },
  done: { tone: 'success', icon: Check },
  failed: { tone: 'danger' },
} as const;

interface ActivityRowProps {
  job: SyncActivityItem;
  onRetry: (jobId: string) => void;
}

export const ActivityRow = memo(function ActivityRow({
  job,
  onRetry,
}: ActivityRowProps): ReactElement {
  const { photo, photoId, state } = job;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const title = job.folderName ?? t('syncActivity.item.deletedFolder');
  const errorText = describeJobError(t, formatters, job);
  const hasPhoto = photo !== null && photoId !== null;
  const hasLargeText = useHasLargeText();
  const badge = <Badge {...BADGE_PROPS[state]} label={t(`syncActivity.states.${state}`)} />;

  return (
    <ListRow
      role="group"
      aria-label={photo?.fileName ?? title}
      title={title}
      leading={
        hasPhoto ? (
          <PhotoThumbnail
            photo={{ id: photoId, thumbnailPath: photo.thumbnailPath }}
            size={PREVIEW_SIZE}
            label={t('syncActivity.item.preview')}
          />
        ) : (
          <IconTile icon={photoId === null ? Folder : Trash} tone="neutral" size={PREVIEW_SIZE} />
        )
      }
      trailing={
        canRetryJob(job) ? (
          <IconButton
            variant="soft"
            icon={RotateCw}
            label={t('syncActivity.retry')}
            onPress={() => onRetry(job.id)}
          />
        ) : (
          !hasLargeText && badge
        )
      }
    >
      {hasPhoto && job.kind === 'upload' && state === 'running' ? (
        <UploadProgress key={photoId} photoId={photoId} bytes={photo.bytes} />
      ) : (
        <Text variant="caption" color="textMuted">
          {describeJob(t, formatters, job)}
          {errorText !== null && (
            <>
              {' · '}
              <Text variant="caption" color={state === 'failed' ? 'danger' : 'warning'}>
                {errorText}
              </Text>
            </>
          )}
        </Text>
      )}
      {hasLargeText && !canRetryJob(job) && <View style={styles.badgeRow}>{badge}</View>}
    </ListRow>
  );
});

interface UploadProgressProps {
  photoId: string;
  bytes: number;
}

/** The only component of the screen that a progress event renders again. */
function UploadProgress({ photoId, bytes }: UploadProgressProps): ReactElement {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const fraction = useTransferProgress(photoId) ?? 0;

  return (
    <View style={styles.progress}>
      <Text variant="caption" color="textMuted">
        {t('syncActivity.item.transferred', {
          transferred: formatBytes(fraction * bytes),
          size: formatBytes(bytes),
        })}
      </Text>
      <ProgressBar label={t('syncActivity.item.progress')} fraction={fraction} height={4} />
    </View>
  );
}

const styles = StyleSheet.create({
  badgeRow: { flexDirection: 'row', paddingTop: 6 },
  progress: { gap: 4 },
});

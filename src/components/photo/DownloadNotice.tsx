import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Photo } from '../../domain/photos/photo';
import { useDownload } from '../../hooks/useDownload';
import { useFormatters } from '../../hooks/useFormatters';
import { useTransferProgress } from '../../hooks/useTransferProgress';
import { getDownloadErrorMessage } from '../../i18n/getDownloadErrorMessage';
import { createStyles } from '../../theme/createStyles';
import { GAP, RADII } from '../../theme/metrics';
import { COMPACT_FONT_SCALE } from '../../theme/typography';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

interface DownloadNoticeProps {
  photo: Photo;
}

/** Downloads a cloud-only photo and reports on it. Its `key` must be the photo's id. */
export function DownloadNotice({ photo }: DownloadNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const size = useFormatters().formatBytes(photo.bytes);
  const download = useDownload(photo);
  const fraction = useTransferProgress(photo.id) ?? 0;
  if (photo.syncState !== 'cloudOnly') {
    return null;
  }

  const hasFailed = download.status === 'failed';
  const message = hasFailed
    ? getDownloadErrorMessage(t, download.error)
    : t(`viewer.download.${download.status}`, { size });
  return (
    <View role="status" style={styles.notice}>
      <Icon
        icon={hasFailed ? CloudAlert : CloudDownload}
        color={hasFailed ? 'warning' : 'onMedia'}
      />
      <View style={styles.body}>
        <Text variant="caption" color="onMedia" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {message}
        </Text>
        {download.status === 'running' && (
          <ProgressBar label={message} fraction={fraction} height={4} trackColor="mediaControl" />
        )}
      </View>
      {download.status !== 'running' && (
        <Button
          variant="link"
          label={t(hasFailed ? 'common.retry' : 'viewer.download.start')}
          onPress={download.startDownload}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingHorizontal: 14,
    borderRadius: RADII.button,
    backgroundColor: colors.surface,
  },
  body: { flex: 1, gap: 6, paddingVertical: 12 },
}));

import { useMutation } from '@tanstack/react-query';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useSyncBlocker } from '../../hooks/useSyncBlocker';
import type { SyncSummary } from '../../services/sync/syncActivity';
import { GAP } from '../../theme/metrics';
import { advanceUploadBatch, getSyncStatus } from './syncStatus';

const ICON_PROPS = {
  uploading: { icon: CloudUpload, tone: 'primary' },
  syncing: { icon: RefreshCw, tone: 'primary' },
  offline: { icon: WifiOff, tone: 'warning' },
  waitingForWifi: { icon: Wifi, tone: 'warning' },
  serverUnavailable: { icon: CloudOff, tone: 'warning' },
  retrying: { icon: CloudAlert, tone: 'warning' },
  failed: { icon: CloudAlert, tone: 'danger' },
  idle: { icon: Cloud, tone: 'neutral' },
  backedUp: { icon: CloudCheck, tone: 'success' },
} as const;

/** The uploaded fraction of the current batch. It advances as each photo finishes. */
function useBatchProgress(remainingBytes: number): number {
  const [batch, setBatch] = useState({ uploadedBytes: 0, remainingBytes });
  if (batch.remainingBytes !== remainingBytes) {
    setBatch(advanceUploadBatch(batch, remainingBytes));
  }
  return remainingBytes === 0 ? 1 : batch.uploadedBytes / (batch.uploadedBytes + remainingBytes);
}

interface StatusSummaryProps {
  summary: SyncSummary;
}

export function StatusSummary({ summary }: StatusSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const { connectionStore, settingsStore } = useServiceContext();
  const { mutate: saveSettings } = useMutation({ mutationFn: settingsStore.saveSettings });
  const hasPullError = useStore(connectionStore, ({ pullError }) => pullError !== null);
  const status = getSyncStatus(summary, { blocker: useSyncBlocker(), hasPullError });
  const { photoCount: count, bytes } = summary.activeUpload;
  const fraction = useBatchProgress(bytes);

  return (
    <>
      <View style={styles.row}>
        <IconTile {...ICON_PROPS[status]} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{t(`syncActivity.status.${status}.title`, { count })}</Text>
          <Text variant="caption" color="textMuted">
            {t(`syncActivity.status.${status}.message`, { count, size: formatBytes(bytes) })}
          </Text>
        </View>
        {status === 'uploading' && (
          <Text variant="bodyStrong" color="primary">
            {t('syncActivity.percent', { percent: Math.floor(fraction * 100) })}
          </Text>
        )}
      </View>
      {status === 'uploading' && (
        <ProgressBar label={t('syncActivity.totalProgress')} fraction={fraction} />
      )}
      {status === 'waitingForWifi' && (
        <Button
          isCompact
          variant="soft"
          label={t('syncActivity.status.waitingForWifi.action')}
          onPress={() => saveSettings({ uploadOnWifiOnly: false })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  texts: { flex: 1 },
});

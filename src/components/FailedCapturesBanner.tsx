import { partition } from 'es-toolkit';
import ImageOff from 'lucide-react-native/icons/image-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { useServiceContext } from '../hooks/useServiceContext';
import { retryFailedCaptures } from '../services/capture/captureQueue';
import { Banner } from './Banner';
import { type CaptureDeletion, DeleteCapturesSheet } from './deleteSheet/DeleteCapturesSheet';

interface FailedCapturesBannerProps {
  style?: StyleProp<ViewStyle>;
}

/** Reports the shots that were taken but could not be processed. Empty when there are none. */
export function FailedCapturesBanner({ style }: FailedCapturesBannerProps): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const { captures } = useStore(context.captureStore);
  const [deletion, setDeletion] = useState<CaptureDeletion | null>(null);
  const [damagedCaptures, retryableCaptures] = partition(
    captures.filter(({ error }) => error !== null),
    ({ error }) => error?.code === 'capture_undecodable',
  );
  const isStorageFull = retryableCaptures.some(({ error }) => error?.code === 'storage_full');
  const discardAction = {
    label: t('common.delete'),
    onPress: () => setDeletion({ kind: 'unsaved', captures: retryableCaptures }),
  };

  return (
    <>
      {retryableCaptures.length > 0 && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          title={t('failedCaptures.waiting', { count: retryableCaptures.length })}
          message={t(`failedCaptures.${isStorageFull ? 'storageFull' : 'interrupted'}`)}
          action={{
            label: t('common.retry'),
            onPress: () => void retryFailedCaptures(context, 'manual'),
          }}
          destructiveAction={isStorageFull ? undefined : discardAction}
          style={style}
        />
      )}
      {damagedCaptures.length > 0 && (
        <Banner
          icon={ImageOff}
          tone="danger"
          title={t('failedCaptures.damaged', { count: damagedCaptures.length })}
          message={t('failedCaptures.damagedMessage', { count: damagedCaptures.length })}
          action={{
            label: t('common.delete'),
            onPress: () => setDeletion({ kind: 'damaged', captures: damagedCaptures }),
          }}
          style={style}
        />
      )}
      {deletion !== null && <DeleteCapturesSheet {...deletion} onClose={() => setDeletion(null)} />}
    </>
  );
}

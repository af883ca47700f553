import { useMutation } from '@tanstack/react-query';
import { partition } from 'es-toolkit';
import ImageOff from 'lucide-react-native/icons/image-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { useServiceContext } from '../hooks/useServiceContext';
import { deleteUndecodableCaptures, retryFailedCaptures } from '../services/capture/captureQueue';
import { Banner } from './Banner';
import { ConfirmSheet } from './sheets/ConfirmSheet';

interface FailedCapturesBannerProps {
  style?: StyleProp<ViewStyle>;
}

/** Reports the shots that were taken but could not be processed. Empty when there are none. */
export function FailedCapturesBanner({ style }: FailedCapturesBannerProps): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const { captures } = useStore(context.captureStore);
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => deleteUndecodableCaptures(context),
    onSuccess: () => setIsConfirming(false),
  });
  const [undecodableCodes, retryableCodes] = partition(
    captures.flatMap(({ error }) => error?.code ?? []),
    (code) => code === 'capture_undecodable',
  );
  const retryableCause = retryableCodes.includes('storage_full') ? 'storageFull' : 'interrupted';

  return (
    <>
      {retryableCodes.length > 0 && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          title={t('failedCaptures.waiting', { count: retryableCodes.length })}
          message={t(`failedCaptures.${retryableCause}`)}
          action={{
            label: t('common.retry'),
            onPress: () => void retryFailedCaptures(context, 'manual'),
          }}
          style={style}
        />
      )}
      {undecodableCodes.length > 0 && (
        <Banner
          icon={ImageOff}
          tone="danger"
          title={t('failedCaptures.damaged', { count: undecodableCodes.length })}
          message={t('failedCaptures.damagedMessage', { count: undecodableCodes.length })}
          action={{ label: t('common.delete'), onPress: () => setIsConfirming(true) }}
          style={style}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t('failedCaptures.deleteTitle', { count: undecodableCodes.length })}
          message={t('failedCaptures.deleteMessage')}
          confirmLabel={t('common.delete')}
          isDestructive
          isLoading={deletion.isPending}
          onConfirm={deletion.mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

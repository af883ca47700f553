import { useMutation } from '@tanstack/react-query';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useServiceContext } from '../../hooks/useServiceContext';
import { getDownloadErrorMessage } from '../../i18n/getDownloadErrorMessage';
import type { ExportControls } from '../../services/export/ExportRun';
import { logUnexpectedError } from '../../services/reportError';
import { useTheme } from '../../theme/useTheme';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ProgressBar } from '../ProgressBar';
import { Sheet } from '../sheets/Sheet';
import { SheetButtons } from '../sheets/SheetButtons';

const PROGRESS_DELAY_MS = 300;

interface SendSheetProps {
  /** Resolves to the paths of JPEG files in the cache directory. */
  prepareFiles: (controls: ExportControls) => Promise<string[]>;
  /** Also called when the system's share sheet has closed. */
  onClose: () => void;
}

/**
 * Prepares the files while it is mounted, then shares them. Shows only if that is slow or fails.
 * It stays mounted under the system's share sheet, so that a double tap cannot start another send.
 */
export function SendSheet({ prepareFiles, onClose }: SendSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const context = useServiceContext();
  const [isSlow, setIsSlow] = useState(false);
  const [{ completedCount, totalCount }, setProgress] = useState({
    completedCount: 0,
    totalCount: 1,
  });
  const [error, setError] = useState<unknown>(null);
  const sharing = useMutation({
    mutationFn: (paths: string[]) => context.platform.shareSheet.shareFiles(paths, 'image/jpeg'),
  });

  const sendFiles = useEffectEvent((signal: AbortSignal) => {
    prepareFiles({ signal, onProgress: setProgress })
      .then((paths) => {
        signal.throwIfAborted();
        sharing.mutate(paths, { onSettled: onClose });
      })
      .catch((cause: unknown) => {
        if (!signal.aborted) {
          logUnexpectedError(context, cause);
          setError(cause);
        }
      });
  });

  useEffect(() => {
    if (error !== null) {
      return undefined;
    }
    const controller = new AbortController();
    sendFiles(controller.signal);
    return () => controller.abort();
  }, [error]);

  useEffect(() => {
    const timeout = setTimeout(() => setIsSlow(true), PROGRESS_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  if (error !== null) {
    return (
      <Sheet title={t('viewer.send.failed')} onClose={onClose}>
        <Banner icon={TriangleAlert} tone="warning" message={getDownloadErrorMessage(t, error)} />
        <SheetButtons
          confirmLabel={t('common.retry')}
          onConfirm={() => setError(null)}
          onCancel={onClose}
        />
      </Sheet>
    );
  }
  if (!isSlow || !sharing.isIdle) {
    return null;
  }
  return (
    <Sheet
      title={t('viewer.send.preparing')}
      subtitle={t('viewer.send.progress', { position: completedCount + 1, photoCount: totalCount })}
      accessory={<ActivityIndicator aria-hidden color={colors.primary} />}
      onClose={onClose}
    >
      <ProgressBar label={t('viewer.send.preparing')} fraction={completedCount / totalCount} />
      <Button variant="neutral" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}

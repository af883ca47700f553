import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getIds } from '../../domain/records';
import { useFormatters } from '../../hooks/useFormatters';
import { useGuardedMutation } from '../../hooks/useGuardedMutation';
import { useServiceContext } from '../../hooks/useServiceContext';
import { deleteFailedCaptures } from '../../services/capture/captureQueue';
import type { QueuedCapture } from '../../stores/captureStore';
import { ConfirmSheet } from '../sheets/ConfirmSheet';

/** The sheet keeps the captures that had failed when it opened. */
export interface CaptureDeletion {
  kind: 'damaged' | 'unsaved';
  captures: QueuedCapture[];
}

interface DeleteCapturesSheetProps extends CaptureDeletion {
  onClose: () => void;
}

export function DeleteCapturesSheet({
  kind,
  captures,
  onClose,
}: DeleteCapturesSheetProps): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const { formatDateTime } = useFormatters();
  const deletion = useGuardedMutation({
    mutationFn: () => deleteFailedCaptures(context, getIds(captures)),
    onSuccess: onClose,
  });
  const count = captures.length;
  const time = formatDateTime(Math.min(...captures.map(({ takenAt }) => takenAt)));

  return (
    <ConfirmSheet
      title={t(`failedCaptures.delete.${kind}.title`, { count })}
      message={t(`failedCaptures.delete.${kind}.message`, { count, time })}
      confirmLabel={t('deleteSheet.both.confirm')}
      isDestructive
      isLoading={deletion.isPending}
      onConfirm={deletion.mutate}
      onClose={onClose}
    />
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

export interface DiscardSheetProps {
  title?: string;
  message?: string;
  onDiscard: () => void;
  onClose: () => void;
}

/** Asks before unsaved changes are dropped. The default words are about typed text. */
export function DiscardSheet({
  title,
  message,
  onDiscard,
  onClose,
}: DiscardSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={title ?? t('common.discard.title')}
      message={message ?? t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

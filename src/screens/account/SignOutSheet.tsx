import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useGuardedMutation } from '../../hooks/useGuardedMutation';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useStorageTotals } from '../../hooks/useStorageTotals';
import { signOut } from '../../services/account/session';

interface SignOutSheetProps {
  onClose: () => void;
}

export function SignOutSheet({ onClose }: SignOutSheetProps): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const pendingCount = useStorageTotals().data?.pendingUpload.photoCount ?? 0;
  const { isPending, mutate } = useGuardedMutation({ mutationFn: () => signOut(context) });

  return (
    <ConfirmSheet
      title={t('account.signOut.title')}
      message={t('account.signOut.message')}
      confirmLabel={t('account.signOut.action')}
      isLoading={isPending}
      onConfirm={mutate}
      onClose={onClose}
    >
      {pendingCount > 0 && (
        <Banner
          icon={CloudOff}
          tone="warning"
          message={t('account.signOut.pending', { count: pendingCount })}
        />
      )}
    </ConfirmSheet>
  );
}

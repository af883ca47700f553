import { compact } from 'es-toolkit';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconList } from '../../components/IconList';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import type { Account } from '../../domain/account/account';
import { formatServerUrl } from '../../domain/account/serverUrl';
import { useGuardedMutation } from '../../hooks/useGuardedMutation';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useStorageTotals } from '../../hooks/useStorageTotals';
import { confirmAccountSwitch } from '../../services/account/signIn';

interface AccountSwitchSheetProps {
  previousAccount: Account;
  nextAccount: Account;
  onCancel: () => void;
}

export function AccountSwitchSheet({
  previousAccount,
  nextAccount,
  onCancel,
}: AccountSwitchSheetProps): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const count = useStorageTotals().data?.pendingUpload.photoCount ?? 0;
  const confirmation = useGuardedMutation({ mutationFn: () => confirmAccountSwitch(context) });

  function describeAccount({ user: { email }, serverUrl }: Account): string {
    return previousAccount.serverUrl === nextAccount.serverUrl
      ? email
      : t('signIn.switch.accountOnServer', { email, address: formatServerUrl(serverUrl) });
  }

  function cancelSwitch(): void {
    // Cancelling revokes the session that a running confirmation is about to store.
    if (!confirmation.isPending) {
      onCancel();
    }
  }

  return (
    <ConfirmSheet
      title={t('signIn.switch.title')}
      message={t('signIn.switch.message', {
        previous: describeAccount(previousAccount),
        next: describeAccount(nextAccount),
      })}
      confirmLabel={t('signIn.switch.confirm')}
      isLoading={confirmation.isPending}
      onConfirm={confirmation.mutate}
      onClose={cancelSwitch}
    >
      <IconList
        items={compact([
          { icon: Smartphone, tone: 'success', text: t('signIn.switch.kept') },
          { icon: Cloud, text: t('signIn.switch.dropped') },
          count > 0 && {
            icon: CloudOff,
            tone: 'warning',
            text: t('signIn.switch.pending', { count }),
          },
        ])}
      />
    </ConfirmSheet>
  );
}

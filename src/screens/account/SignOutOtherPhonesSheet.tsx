import CloudOff from 'lucide-react-native/icons/cloud-off';
import Images from 'lucide-react-native/icons/images';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconList } from '../../components/IconList';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useGuardedMutation } from '../../hooks/useGuardedMutation';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useShowToast } from '../../hooks/useShowToast';
import { signOutOtherPhones } from '../../services/account/session';

interface SignOutOtherPhonesSheetProps {
  onClose: () => void;
}

export function SignOutOtherPhonesSheet({ onClose }: SignOutOtherPhonesSheetProps): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const showToast = useShowToast();
  const { isPending, mutate } = useGuardedMutation({
    mutationFn: () => signOutOtherPhones(context),
    onSuccess() {
      showToast(t('account.signOutOthers.done'));
      onClose();
    },
  });

  return (
    <ConfirmSheet
      title={t('account.signOutOthers.title')}
      message={t('account.signOutOthers.message')}
      confirmLabel={t('account.signOutOthers.confirm')}
      isLoading={isPending}
      onConfirm={mutate}
      onClose={onClose}
    >
      <IconList
        items={[
          { icon: CloudOff, text: t('account.signOutOthers.access') },
          { icon: Images, text: t('account.signOutOthers.kept') },
          { icon: Mail, tone: 'warning', text: t('account.signOutOthers.email') },
        ]}
      />
    </ConfirmSheet>
  );
}

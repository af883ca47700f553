import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { useGuardedMutation } from '../../hooks/useGuardedMutation';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useShowToast } from '../../hooks/useShowToast';
import { useAppNavigation } from '../../navigation/routes';
import { leaveFolder } from '../../services/sharing/team';

interface LeaveSectionProps {
  folderName: string;
  membershipId: string;
}

/** What crew see in place of the invite form and the links. */
export function LeaveSection({ folderName, membershipId }: LeaveSectionProps): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const { isPending, mutate } = useGuardedMutation({
    mutationFn: () => leaveFolder(context, membershipId),
    onSuccess() {
      setIsConfirming(false);
      showToast(t('team.leave.done', { folderName }));
      navigation.popTo('Tabs', { screen: 'Jobs' });
    },
  });

  return (
    <>
      <Banner icon={Info} message={t('team.leave.explanation')} />
      <ListCard>
        <ListRow
          icon={LogOut}
          tone="danger"
          title={t('team.leave.action')}
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      {isConfirming && (
        <ConfirmSheet
          title={t('team.leave.title', { folderName })}
          message={t('team.leave.message')}
          confirmLabel={t('team.leave.confirm')}
          isDestructive
          isLoading={isPending}
          onConfirm={mutate}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

import { compact } from 'es-toolkit';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import Unlink from 'lucide-react-native/icons/unlink';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorBanner } from '../../components/ErrorBanner';
import { IconList } from '../../components/IconList';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { Skeleton } from '../../components/Skeleton';
import type { AccountUsage } from '../../domain/account/account';
import { queryKeys } from '../../hooks/queryKeys';
import { useFormatters } from '../../hooks/useFormatters';
import { useGuardedMutation } from '../../hooks/useGuardedMutation';
import { useServerQuery } from '../../hooks/useServerQuery';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useShowToast } from '../../hooks/useShowToast';
import { deleteAccount, getAccountUsage } from '../../services/account/profile';

interface DeleteAccountSheetProps {
  onClose: () => void;
}

export function DeleteAccountSheet({ onClose }: DeleteAccountSheetProps): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const showToast = useShowToast();
  const usage = useServerQuery(queryKeys.accountUsage, getAccountUsage);
  const deletion = useGuardedMutation({
    mutationFn: () => deleteAccount(context),
    onSuccess: () => showToast(t('account.delete.done')),
  });
  // Cached counts could understate what the deletion removes.
  const hasCurrentCounts = usage.isSuccess && usage.isFetchedAfterMount;

  return (
    <ConfirmSheet
      title={t('account.delete.title')}
      message={t('account.delete.message')}
      confirmLabel={t('account.delete.action')}
      isDestructive
      isDisabled={!hasCurrentCounts}
      isLoading={deletion.isPending}
      onConfirm={deletion.mutate}
      onClose={onClose}
    >
      {hasCurrentCounts && <DeletionSummary usage={usage.data} />}
      {usage.isError && <ErrorBanner error={usage.error} onRetry={usage.refetch} />}
      {!hasCurrentCounts && !usage.isError && <Skeleton rowCount={3} rowHeight={46} />}
    </ConfirmSheet>
  );
}

interface DeletionSummaryProps {
  usage: AccountUsage;
}

function DeletionSummary({ usage }: DeletionSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { formatBytes } = useFormatters();
  const contents = t('account.delete.contents', {
    folders: t('account.folderCount', { count: usage.folderCount }),
    photos: t('common.photoCount', { count: usage.photoCount }),
    size: formatBytes(usage.bytes),
  });
  const crewPhotos = t('account.delete.crewPhotos', { count: usage.crewPhotoCount });

  return (
    <IconList
      items={compact([
        { icon: Trash, tone: 'danger', text: contents },
        usage.crewPhotoCount > 0 && { icon: Users, tone: 'danger', text: crewPhotos },
        { icon: Unlink, tone: 'danger', text: t('account.delete.access') },
        { icon: Smartphone, tone: 'success', text: t('account.delete.kept') },
      ])}
    />
  );
}

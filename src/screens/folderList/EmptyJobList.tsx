import { useMutation, useQuery } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Skeleton } from '../../components/Skeleton';
import { queryKeys } from '../../hooks/queryKeys';
import { useServerQuery } from '../../hooks/useServerQuery';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useActor } from '../../hooks/useSession';
import { listMyInvites } from '../../services/sharing/team';
import { refreshLibrary } from '../../services/sync/runSync';
import { hasPulledLibrary } from '../../services/sync/syncActivity';
import { GUTTER } from '../../theme/metrics';
import { FirstJobState } from './FirstJobState';

interface EmptyJobListProps {
  onCreate: () => void;
}

/** Until an account's first pull, an empty list does not mean that the account has no jobs. */
export function EmptyJobList({ onCreate }: EmptyJobListProps): ReactElement | null {
  const { t } = useTranslation();
  const context = useServiceContext();
  const { isSignedIn } = useActor();
  const { data: invites = [] } = useServerQuery(queryKeys.invites, listMyInvites);
  const { data: hasPulled = false } = useQuery({
    queryKey: queryKeys.hasPulledLibrary,
    queryFn: () => hasPulledLibrary(context),
  });
  const canPull = useStore(
    context.connectionStore,
    ({ connectionType, pullError }) => connectionType !== 'offline' && pullError === null,
  );
  const refresh = useMutation({ mutationFn: () => refreshLibrary(context) });

  if (!isSignedIn || (hasPulled && invites.length === 0)) {
    return <FirstJobState onCreate={onCreate} />;
  }
  if (hasPulled) {
    // The invite in the list's header is the next step.
    return null;
  }
  if (canPull) {
    return <Skeleton rowCount={5} rowHeight={88} style={styles.skeleton} />;
  }
  return (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title={t('folderList.notPulled.title')}
      message={t('folderList.notPulled.message')}
    >
      <Button
        variant="soft"
        label={t('common.retry')}
        isLoading={refresh.isPending}
        onPress={refresh.mutate}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  skeleton: { marginHorizontal: GUTTER },
});

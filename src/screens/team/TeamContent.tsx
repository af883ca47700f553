import { differenceBy } from 'es-toolkit';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ErrorBanner } from '../../components/ErrorBanner';
import { ErrorState } from '../../components/ErrorState';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton } from '../../components/Skeleton';
import { getErrorCode } from '../../domain/AppError';
import type { Folder } from '../../domain/folders/folder';
import { isFolderOwner } from '../../domain/permissions';
import { queryKeys } from '../../hooks/queryKeys';
import { useServerQuery } from '../../hooks/useServerQuery';
import { useActor } from '../../hooks/useSession';
import { useSyncBlocker } from '../../hooks/useSyncBlocker';
import type { RootParamList } from '../../navigation/routes';
import { listCrew, listMembers } from '../../services/sharing/team';
import { InviteForm } from './InviteForm';
import { LeaveSection } from './LeaveSection';
import { LinksSection } from './LinksSection';
import { MemberRow } from './MemberRow';

interface TeamContentProps extends Pick<RootParamList['Team'], 'firstSection'> {
  folder: Folder;
}

export function TeamContent({ folder, firstSection }: TeamContentProps): ReactElement {
  const { t } = useTranslation();
  const actor = useActor();
  const {
    data: members,
    error,
    refetch,
  } = useServerQuery(queryKeys.members(folder.id), (context) => listMembers(context, folder.id));
  const { data: crew = [] } = useServerQuery(queryKeys.crew, listCrew);
  const isOffline = useSyncBlocker() === 'offline';
  const offlineNotice = {
    icon: WifiOff,
    tone: 'warning',
    title: t('errors.needs_connection'),
    message: t('team.offline'),
  } as const;

  if (members === undefined) {
    if (isOffline || getErrorCode(error) === 'needs_connection') {
      return (
        <EmptyState {...offlineNotice}>
          <Button variant="soft" label={t('common.retry')} onPress={() => void refetch()} />
        </EmptyState>
      );
    }
    return error ? (
      <ErrorState error={error} onRetry={refetch} />
    ) : (
      <Skeleton rowCount={2} rowHeight={160} />
    );
  }

  const isOwner = isFolderOwner(actor, folder);
  const ownMembershipId = members.find(({ userId }) => userId === actor.userId)?.id ?? null;
  const linksSection = isOwner && <LinksSection folderId={folder.id} />;

  return (
    <>
      {isOffline && <Banner {...offlineNotice} />}
      {!isOffline && error && <ErrorBanner error={error} onRetry={refetch} />}
      {firstSection === 'links' && linksSection}
      <SectionHeader title={t('team.members.title')} />
      <ListCard>
        {members.map((member) => (
          <MemberRow
            key={member.id ?? member.userId}
            folder={folder}
            member={member}
            folderCount={crew.filter(({ email }) => email === member.email).length}
          />
        ))}
        {isOwner && (
          <InviteForm
            folderId={folder.id}
            otherCrew={differenceBy(crew, members, ({ email }) => email)}
          />
        )}
      </ListCard>
      {firstSection === 'members' && linksSection}
      {ownMembershipId !== null && (
        <LeaveSection folderName={folder.name} membershipId={ownMembershipId} />
      )}
    </>
  );
}

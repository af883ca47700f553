import FileText from 'lucide-react-native/icons/file-text';
import Link from 'lucide-react-native/icons/link';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, ActionButton } from '../../components/ActionBar';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { getFolderPath } from '../../domain/folders/folderTree';
import { canEditFolder, isFolderOwner } from '../../domain/permissions';
import { useActor } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/routes';
import type { FolderProps } from './FolderProps';

const BUTTON_COLORS = { color: 'primary', labelColor: 'text' } as const;

export function FolderActions({ tree, folder }: FolderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const actor = useActor();
  const folderId = folder.id;
  const [root = folder] = getFolderPath(tree, folderId);

  function openTeam(): void {
    navigation.navigate('Team', { folderId: root.id, firstSection: 'members' });
  }

  if (!canEditFolder(actor, folder)) {
    return (
      <ListCard>
        <ListRow icon={Users} title={t('folderDetail.actions.team')} onPress={openTeam} />
      </ListCard>
    );
  }
  return (
    <ActionBar variant="card">
      {isFolderOwner(actor, folder) ? (
        <>
          <ActionButton
            {...BUTTON_COLORS}
            icon={FileText}
            label={t('folderDetail.actions.export')}
            isDisabled={folder.photoCount === 0}
            onPress={() => navigation.navigate('Export', { folderId })}
          />
          <ActionButton
            {...BUTTON_COLORS}
            icon={Link}
            label={t('folderDetail.actions.shareLink')}
            onPress={() => navigation.navigate('Team', { folderId, firstSection: 'links' })}
          />
          <ActionButton
            {...BUTTON_COLORS}
            icon={UserPlus}
            label={t('folderDetail.actions.invite')}
            onPress={() => navigation.navigate('Team', { folderId, firstSection: 'members' })}
          />
        </>
      ) : (
        <ActionButton
          {...BUTTON_COLORS}
          icon={Users}
          label={t('folderDetail.actions.team')}
          onPress={openTeam}
        />
      )}
      <ActionButton
        {...BUTTON_COLORS}
        icon={MapPinned}
        label={t('folderDetail.actions.site')}
        onPress={() => navigation.navigate('SiteLocation', { folderId })}
      />
    </ActionBar>
  );
}

import Folders from 'lucide-react-native/icons/folders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FolderPicker } from '../../components/folderPicker/FolderPicker';
import { ListRow } from '../../components/ListRow';
import { findMoveError } from '../../domain/folders/folderPlacement';
import type { FolderTree } from '../../domain/folders/folderTree';
import { useGuardedMutation } from '../../hooks/useGuardedMutation';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useActor } from '../../hooks/useSession';
import { useShowToast } from '../../hooks/useShowToast';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { moveFolder } from '../../services/library/editFolders';
import type { FolderProps } from './FolderProps';

interface MoveFolderSheetProps extends FolderProps {
  onClose: () => void;
}

export function MoveFolderSheet({ tree, folder, onClose }: MoveFolderSheetProps): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const actor = useActor();
  const showToast = useShowToast();
  const move = useGuardedMutation({
    mutationFn: (parentId: string | null) => moveFolder(context, folder.id, parentId),
    onSuccess: () => {
      showToast(t('folderDetail.move.done'));
      onClose();
    },
  });

  function getDisabledReason(currentTree: FolderTree, parentId: string | null): string | null {
    if (!currentTree.foldersById.has(folder.id)) {
      return t('errors.folder_not_found');
    }
    if (parentId === folder.parentId) {
      return t('folders.picker.alreadyHere');
    }
    const error = findMoveError(currentTree, actor, folder.id, parentId);
    return error === null ? null : getErrorMessage(t, error);
  }

  const topLevelReason = getDisabledReason(tree, null);
  return (
    <FolderPicker
      title={t('folderDetail.move.title', { name: folder.name })}
      selectedFolderId={folder.parentId}
      header={
        <ListRow
          icon={Folders}
          title={t('folderDetail.move.topLevel')}
          subtitle={topLevelReason ?? t('folderDetail.move.topLevelHint')}
          isDisabled={topLevelReason !== null}
          trailing={null}
          onPress={() => move.mutate(null)}
        />
      }
      getDisabledReason={(parent, currentTree) => getDisabledReason(currentTree, parent.id)}
      onSelect={move.mutate}
      onClose={onClose}
    />
  );
}

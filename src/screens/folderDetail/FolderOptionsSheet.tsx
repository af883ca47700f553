import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderInput from 'lucide-react-native/icons/folder-input';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet, type SheetOption } from '../../components/sheets/OptionSheet';
import { isInArchive } from '../../domain/folders/folderArchive';
import { MAX_FOLDER_DEPTH } from '../../domain/folders/folderPlacement';
import { getDepth } from '../../domain/folders/folderTree';
import { canEditFolder, isFolderOwner } from '../../domain/permissions';
import { useActor } from '../../hooks/useSession';
import type { FolderProps } from './FolderProps';
import { useArchiveAction } from './useArchiveAction';

export type FolderCommand = 'create' | 'rename' | 'move' | 'delete';

interface FolderOptionsSheetProps extends FolderProps {
  onCommand: (command: FolderCommand) => void;
  onClose: () => void;
}

export function FolderOptionsSheet({
  tree,
  folder,
  onCommand,
  onClose,
}: FolderOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const actor = useActor();
  const runArchiveAction = useArchiveAction(folder.id);
  const archiveAction = isInArchive(tree, folder.id) ? 'restore' : 'archive';
  const canEdit = canEditFolder(actor, folder);
  const ownerRequired = t('errors.owner_required');
  const tooDeep = t('errors.folder_too_deep', { maxDepth: MAX_FOLDER_DEPTH });

  const options: SheetOption[] = [
    {
      icon: FolderPlus,
      title: t('folders.new.subfolder.title'),
      disabledReason: getDepth(tree, folder.id) < MAX_FOLDER_DEPTH ? null : tooDeep,
      onPress: () => onCommand('create'),
    },
    {
      icon: Pencil,
      title: t('folderDetail.options.rename'),
      disabledReason: canEdit ? null : ownerRequired,
      onPress: () => onCommand('rename'),
    },
    {
      icon: FolderInput,
      title: t('common.move'),
      disabledReason: isFolderOwner(actor, folder) ? null : ownerRequired,
      onPress: () => onCommand('move'),
    },
    {
      icon: archiveAction === 'archive' ? Archive : ArchiveRestore,
      title: t(`folderDetail.${archiveAction}.title`),
      subtitle: t(`folderDetail.${archiveAction}.hint`),
      onPress: () => runArchiveAction(archiveAction),
    },
    {
      icon: Trash,
      tone: 'danger',
      title: t('common.delete'),
      // Crew may still delete a shared folder's photos from their own device.
      disabledReason: canEdit || folder.photoCount > 0 ? null : ownerRequired,
      onPress: () => onCommand('delete'),
    },
  ];

  return <OptionSheet title={folder.name} options={options} onClose={onClose} />;
}

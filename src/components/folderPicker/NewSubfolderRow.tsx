import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Folder } from '../../domain/folders/folder';
import { MAX_FOLDER_DEPTH } from '../../domain/folders/folderPlacement';
import { formatFolderPath } from '../../domain/folders/folderSearch';
import { type FolderTree, getDepth } from '../../domain/folders/folderTree';
import { ListRow } from '../ListRow';
import { NewFolderSheet } from '../sheets/NewFolderSheet';

interface NewSubfolderRowProps {
  tree: FolderTree;
  selectedFolder: Folder;
  onCreated: (folderId: string) => void;
}

/** Creates a folder inside a selected job, or beside a selected subfolder, as for the next room. */
export function NewSubfolderRow({
  tree,
  selectedFolder,
  onCreated,
}: NewSubfolderRowProps): ReactElement | null {
  const { t } = useTranslation();
  const [isCreating, setIsCreating] = useState(false);
  const parentId = selectedFolder.parentId ?? selectedFolder.id;
  const parentPath = formatFolderPath(tree, parentId);

  if (getDepth(tree, parentId) >= MAX_FOLDER_DEPTH) {
    return null;
  }
  return (
    <>
      <ListRow
        icon={FolderPlus}
        title={t('folders.new.subfolder.title')}
        subtitle={parentPath}
        onPress={() => setIsCreating(true)}
      />
      {isCreating && (
        <NewFolderSheet
          parentId={parentId}
          subtitle={parentPath}
          onCreated={onCreated}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
}

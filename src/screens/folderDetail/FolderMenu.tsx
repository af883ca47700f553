import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteFolderSheet } from '../../components/deleteSheet/DeleteFolderSheet';
import { IconButton } from '../../components/IconButton';
import { NewFolderSheet } from '../../components/sheets/NewFolderSheet';
import { TextEntrySheet } from '../../components/sheets/TextEntrySheet';
import { MAX_FOLDER_NAME_LENGTH } from '../../domain/folders/folderName';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useAppNavigation } from '../../navigation/routes';
import { renameFolder } from '../../services/library/editFolders';
import { type FolderCommand, FolderOptionsSheet } from './FolderOptionsSheet';
import type { FolderProps } from './FolderProps';
import { MoveFolderSheet } from './MoveFolderSheet';

/** The options button, with the sheets that it leads to. */
export function FolderMenu({ tree, folder }: FolderProps): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const navigation = useAppNavigation();
  const [sheet, setSheet] = useState<FolderCommand | 'options' | null>(null);
  const closeSheet = (): void => setSheet(null);

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label={t('folderDetail.menu')}
        onPress={() => setSheet('options')}
      />
      {sheet === 'options' && (
        <FolderOptionsSheet tree={tree} folder={folder} onCommand={setSheet} onClose={closeSheet} />
      )}
      {sheet === 'create' && (
        <NewFolderSheet parentId={folder.id} subtitle={folder.name} onClose={closeSheet} />
      )}
      {sheet === 'rename' && (
        <TextEntrySheet
          title={t('folderDetail.renameTitle')}
          label={t('folders.name')}
          initialText={folder.name}
          maxLength={MAX_FOLDER_NAME_LENGTH}
          onSubmit={(name) => renameFolder(context, folder.id, name)}
          onClose={closeSheet}
        />
      )}
      {sheet === 'move' && <MoveFolderSheet tree={tree} folder={folder} onClose={closeSheet} />}
      {sheet === 'delete' && (
        <DeleteFolderSheet
          tree={tree}
          folder={folder}
          onRemove={navigation.goBack}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

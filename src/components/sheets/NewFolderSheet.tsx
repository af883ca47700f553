import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_FOLDER_NAME_LENGTH } from '../../domain/folders/folderName';
import { useServiceContext } from '../../hooks/useServiceContext';
import { createFolder, type NewFolder } from '../../services/library/editFolders';
import { TextEntrySheet } from './TextEntrySheet';

interface NewFolderSheetProps extends Omit<NewFolder, 'name'> {
  subtitle?: string;
  initialName?: string;
  onCreated?: (folderId: string) => void;
  onClose: () => void;
}

export function NewFolderSheet({
  parentId,
  site,
  subtitle,
  initialName,
  onCreated,
  onClose,
}: NewFolderSheetProps): ReactElement {
  const { t } = useTranslation();
  const context = useServiceContext();
  const kind = parentId === null ? 'job' : 'subfolder';

  async function submitName(name: string): Promise<void> {
    const folderId = await createFolder(context, { parentId, name, site });
    onCreated?.(folderId);
  }

  return (
    <TextEntrySheet
      title={t(`folders.new.${kind}.title`)}
      subtitle={subtitle}
      label={t('folders.name')}
      initialText={initialName}
      submitLabel={t('folders.new.submit')}
      maxLength={MAX_FOLDER_NAME_LENGTH}
      inputProps={{ placeholder: t(`folders.new.${kind}.placeholder`), autoCapitalize: 'words' }}
      onSubmit={submitName}
      onClose={onClose}
    />
  );
}

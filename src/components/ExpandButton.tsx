import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Folder } from '../domain/folders/folder';
import type { FolderRow } from '../domain/folders/folderRows';
import { IconButton } from './IconButton';

interface ExpandButtonProps {
  row: FolderRow<Folder>;
  onToggle: (folderId: string) => void;
}

export function ExpandButton({
  row: { folder, isExpandable, isExpanded },
  onToggle,
}: ExpandButtonProps): ReactElement | null {
  const { t } = useTranslation();
  if (!isExpandable) {
    return null;
  }
  return (
    <IconButton
      variant="plain"
      icon={isExpanded ? ChevronUp : ChevronDown}
      label={t('folders.subfoldersOf', { name: folder.name })}
      aria-expanded={isExpanded}
      onPress={() => onToggle(folder.id)}
    />
  );
}

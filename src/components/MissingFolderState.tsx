import FolderX from 'lucide-react-native/icons/folder-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface MissingFolderStateProps {
  onShowJobs: () => void;
}

/** For a screen whose folder was deleted, or is no longer shared with the user. */
export function MissingFolderState({ onShowJobs }: MissingFolderStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={FolderX}
      title={t('folderDetail.missing.title')}
      message={t('folderDetail.missing.message')}
    >
      <Button label={t('folderDetail.missing.action')} onPress={onShowJobs} />
    </EmptyState>
  );
}

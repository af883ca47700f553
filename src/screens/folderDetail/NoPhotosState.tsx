import Camera from 'lucide-react-native/icons/camera';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { FolderSummary } from '../../domain/folders/folderSummary';
import type { TagFilter } from '../../domain/photos/photo';

interface NoPhotosStateProps {
  folder: FolderSummary;
  tagFilter: TagFilter;
  onShowAll: () => void;
}

export function NoPhotosState({ folder, tagFilter, onShowAll }: NoPhotosStateProps): ReactElement {
  const { t } = useTranslation();
  if (tagFilter === 'all') {
    const message = t(
      folder.photoCount === 0 ? 'folderDetail.empty.export' : 'folderDetail.empty.inSubfolders',
    );
    return <EmptyState icon={Camera} title={t('folderDetail.empty.all')} message={message} />;
  }
  return (
    <EmptyState icon={Tag} title={t(`folderDetail.empty.${tagFilter}`)}>
      <Button
        variant="soft"
        isCompact
        label={t('folderDetail.empty.showAll')}
        onPress={onShowAll}
      />
    </EmptyState>
  );
}

import Camera from 'lucide-react-native/icons/camera';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import type { FolderSummary } from '../../domain/folders/folderSummary';
import { isFolderOwner } from '../../domain/permissions';
import type { TagFilter } from '../../domain/photos/photo';
import { useActor } from '../../hooks/useSession';

interface NoPhotosStateProps {
  folder: FolderSummary;
  tagFilter: TagFilter;
  onShowAll: () => void;
}

export function NoPhotosState({ folder, tagFilter, onShowAll }: NoPhotosStateProps): ReactElement {
  const { t } = useTranslation();
  const actor = useActor();
  if (tagFilter === 'all') {
    const exportHint = isFolderOwner(actor, folder) ? t('folderDetail.empty.export') : undefined;
    const message = folder.photoCount === 0 ? exportHint : t('folderDetail.empty.inSubfolders');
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

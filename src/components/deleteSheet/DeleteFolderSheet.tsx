import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type DeleteScope, isFolderKept, planFolderDeletes } from '../../domain/deleteScopes';
import type { Folder } from '../../domain/folders/folder';
import type { FolderTree } from '../../domain/folders/folderTree';
import { getIds } from '../../domain/records';
import { useGuardedMutation } from '../../hooks/useGuardedMutation';
import { useSubtreePhotos } from '../../hooks/usePhotos';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useActor } from '../../hooks/useSession';
import { useShowToast } from '../../hooks/useShowToast';
import { deleteFolder, type FolderDeletion } from '../../services/library/deleteFolder';
import { ErrorState } from '../ErrorState';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { Sheet } from '../sheets/Sheet';
import { DeleteSheet } from './DeleteSheet';
import { isAwaitingCurrentData } from './isAwaitingCurrentData';

interface DeleteFolderSheetProps {
  tree: FolderTree;
  folder: Folder;
  /** Called as a deletion starts that removes the folder itself, so that its screen can close. */
  onRemove: () => void;
  onClose: () => void;
}

export function DeleteFolderSheet({
  tree,
  folder,
  onRemove,
  onClose,
}: DeleteFolderSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const context = useServiceContext();
  const actor = useActor();
  const showToast = useShowToast();
  const photosQuery = useSubtreePhotos(folder.id);
  const { data: photos = [], error, refetch } = photosQuery;
  const plans = planFolderDeletes(folder, photos, tree, actor);
  const deletion = useGuardedMutation({
    mutationFn: (request: FolderDeletion & { successMessage: string }) =>
      deleteFolder(context, request),
    onSuccess: (_result, { successMessage }) => showToast(successMessage),
  });
  const title = t('deleteSheet.folderTitle', { name: folder.name });

  function confirmScope(scope: DeleteScope): void {
    const isKept = isFolderKept(scope, plans[scope], photos);
    const successMessage =
      isKept && scope !== 'device'
        ? t(`deleteSheet.${scope}.done`, { count: plans[scope].photos.length })
        : t(`deleteSheet.${scope}.folderDone`);
    deletion.mutate({
      folderId: folder.id,
      scope,
      confirmedPhotoIds: getIds(photos),
      successMessage,
    });
    onClose();
    if (!isKept) {
      onRemove();
    }
  }

  if (isAwaitingCurrentData(photosQuery)) {
    return null;
  }
  if (error !== null) {
    return (
      <Sheet title={title} onClose={onClose}>
        <ErrorState error={error} onRetry={refetch} />
      </Sheet>
    );
  }
  if (photos.length === 0) {
    return (
      <ConfirmSheet
        title={title}
        message={t('deleteSheet.emptyFolder')}
        confirmLabel={t('deleteSheet.emptyFolderConfirm')}
        isDestructive
        onConfirm={() => confirmScope('both')}
        onClose={onClose}
      />
    );
  }
  return (
    <DeleteSheet
      title={title}
      subtitle={t('deleteSheet.folderSubtitle', { count: photos.length })}
      target="folder"
      photos={photos}
      plans={plans}
      onConfirm={confirmScope}
      onClose={onClose}
    />
  );
}

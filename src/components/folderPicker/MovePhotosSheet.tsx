import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Folder } from '../../domain/folders/folder';
import type { FolderTree } from '../../domain/folders/folderTree';
import { canMovePhoto } from '../../domain/permissions';
import { useGuardedMutation } from '../../hooks/useGuardedMutation';
import { usePhotos } from '../../hooks/usePhotos';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useActor } from '../../hooks/useSession';
import { useShowToast } from '../../hooks/useShowToast';
import { movePhotos } from '../../services/library/editPhotos';
import { FolderPicker } from './FolderPicker';

interface MovePhotosSheetProps {
  /** Photos of one folder. */
  photoIds: string[];
  onMoved?: () => void;
  /** Also called after the move. */
  onClose: () => void;
}

export function MovePhotosSheet({
  photoIds,
  onMoved,
  onClose,
}: MovePhotosSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const context = useServiceContext();
  const actor = useActor();
  const showToast = useShowToast();
  const { data: photos = [], isPending } = usePhotos(photoIds);
  const move = useGuardedMutation({
    mutationFn: (folderId: string) => movePhotos(context, photoIds, folderId),
    onSuccess: ({ name }) => {
      showToast(t('folders.movePhotos.done', { count: photoIds.length, name }));
      onClose();
      onMoved?.();
    },
  });
  const sourceFolderId = photos[0]?.folderId;

  function getDisabledReason(target: Folder, tree: FolderTree): string | null {
    if (target.id === sourceFolderId) {
      return t('folders.picker.alreadyHere');
    }
    const source = tree.foldersById.get(sourceFolderId ?? target.id) ?? target;
    const canMove = photos.every((photo) => canMovePhoto(actor, photo, source, target));
    return canMove ? null : t('folders.movePhotos.ownPhotosOnly');
  }

  if (isPending) {
    return null;
  }
  return (
    <FolderPicker
      title={t('folders.movePhotos.title', { count: photoIds.length })}
      selectedFolderId={sourceFolderId}
      getDisabledReason={getDisabledReason}
      onSelect={move.mutate}
      onClose={onClose}
    />
  );
}

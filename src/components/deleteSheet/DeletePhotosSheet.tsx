import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type DeleteScope, planPhotoDeletes } from '../../domain/deleteScopes';
import type { Photo } from '../../domain/photos/photo';
import { getIds } from '../../domain/records';
import { useFolderTree } from '../../hooks/useFolderTree';
import { useGuardedMutation } from '../../hooks/useGuardedMutation';
import { usePhotos } from '../../hooks/usePhotos';
import { useServiceContext } from '../../hooks/useServiceContext';
import { useActor } from '../../hooks/useSession';
import { useShowToast } from '../../hooks/useShowToast';
import { deletePhotos } from '../../services/library/deletePhotos';
import { ErrorState } from '../ErrorState';
import { Sheet } from '../sheets/Sheet';
import { DeleteSheet } from './DeleteSheet';
import { isAwaitingCurrentData } from './isAwaitingCurrentData';

interface DeletePhotosSheetProps {
  photoIds: string[];
  onDeleted?: (scope: DeleteScope) => void;
  /** Also called after the deletion. */
  onClose: () => void;
}

export function DeletePhotosSheet({
  photoIds,
  onDeleted,
  onClose,
}: DeletePhotosSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const context = useServiceContext();
  const actor = useActor();
  const showToast = useShowToast();
  const { data: tree } = useFolderTree();
  const photosQuery = usePhotos(photoIds);
  const deletion = useGuardedMutation({
    mutationFn: ({ photos, scope }: { photos: Photo[]; scope: DeleteScope }) =>
      deletePhotos(context, getIds(photos), scope),
    onSuccess: (count, { scope }) => {
      showToast(t(`deleteSheet.${scope}.done`, { count }));
      onClose();
      onDeleted?.(scope);
    },
  });
  // The commit empties the query before the files are gone and the sheet closes.
  const photos =
    deletion.isPending || deletion.isSuccess ? deletion.variables.photos : photosQuery.data;
  const count = photos?.length ?? photoIds.length;
  const title = t('deleteSheet.photosTitle', { count });

  if (photosQuery.isError) {
    return (
      <Sheet title={title} onClose={onClose}>
        <ErrorState error={photosQuery.error} onRetry={photosQuery.refetch} />
      </Sheet>
    );
  }
  if (tree === undefined || photos === undefined || isAwaitingCurrentData(photosQuery)) {
    return null;
  }
  return (
    <DeleteSheet
      title={title}
      subtitle={t('deleteSheet.photosSubtitle', { count })}
      target="photos"
      photos={photos}
      plans={planPhotoDeletes(photos, tree, actor)}
      isDeleting={deletion.isPending}
      onConfirm={(scope) => deletion.mutate({ photos, scope })}
      onClose={onClose}
    />
  );
}

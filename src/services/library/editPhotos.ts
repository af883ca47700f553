import { selectFolderTree } from '../../database/folderQueries';
import { selectPhotosByIds } from '../../database/photoQueries';
import { AppError } from '../../domain/AppError';
import type { Folder } from '../../domain/folders/folder';
import { getFolder } from '../../domain/folders/folderTree';
import { canMovePhoto } from '../../domain/permissions';
import type { MarkupShape } from '../../domain/photos/markup';
import { type EditablePhotoFields, parseNote, type PhotoTag } from '../../domain/photos/photo';
import { getIds } from '../../domain/records';
import { getActor, type ServiceContext } from '../ServiceContext';
import { rewriteQueueForPhotoMove } from './correctedMoves';
import { recordPhotoEdit } from './photoChanges';

function editPhotos(
  { database, platform }: ServiceContext,
  photoIds: string[],
  changes: Partial<EditablePhotoFields>,
): Promise<void> {
  return database.runTransaction((transaction) =>
    recordPhotoEdit(transaction, photoIds, changes, platform.clock.getTime()),
  );
}

export async function tagPhotos(
  context: ServiceContext,
  photoIds: string[],
  tag: PhotoTag,
): Promise<void> {
  await editPhotos(context, photoIds, { tag });
}

export async function setPhotoNote(
  context: ServiceContext,
  photoId: string,
  input: string,
): Promise<void> {
  await editPhotos(context, [photoId], { note: parseNote(input) });
}

export async function setPhotoMarkup(
  context: ServiceContext,
  photoId: string,
  markup: MarkupShape[],
): Promise<void> {
  await editPhotos(context, [photoId], { markup });
}

/** Moves every photo or, when one of them may not be moved, none. Resolves to the target folder. */
export function movePhotos(
  context: ServiceContext,
  photoIds: string[],
  folderId: string,
): Promise<Folder> {
  return context.database.runTransaction(async (transaction) => {
    const actor = getActor(context);
    const tree = await selectFolderTree(transaction);
    const target = getFolder(tree, folderId);
    const photos = await selectPhotosByIds(transaction, photoIds);
    for (const photo of photos) {
      if (!canMovePhoto(actor, photo, getFolder(tree, photo.folderId), target)) {
        throw new AppError('uploader_required', `photoId=${photo.id} has another uploader`);
      }
    }
    await recordPhotoEdit(
      transaction,
      getIds(photos),
      { folderId },
      context.platform.clock.getTime(),
    );
    await rewriteQueueForPhotoMove(context, transaction, tree, photos);
    return target;
  });
}

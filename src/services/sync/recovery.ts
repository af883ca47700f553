import { partition } from 'es-toolkit';

import type { ApiError } from '../../api/ApiError';
import { readAppState, writeAppState } from '../../database/appStateQueries';
import { selectFolderTree } from '../../database/folderQueries';
import type { Executor } from '../../database/openDatabase';
import { updatePhotos } from '../../database/photoQueries';
import { deletePhotoJobs } from '../../database/syncJobQueries';
import { insertSyncNotice } from '../../database/syncNoticeQueries';
import { selectPendingPhotoJobs } from '../../database/syncQueueQueries';
import type { Folder } from '../../domain/folders/folder';
import { getUnusedFolderName } from '../../domain/folders/folderName';
import { getChildren } from '../../domain/folders/folderTree';
import { isPendingUpload, type Photo } from '../../domain/photos/photo';
import { getIds } from '../../domain/records';
import { queueUnderNewIds } from '../library/backUpPhotos';
import { recordNewFolder } from '../library/editFolders';
import { hasPendingCreation } from '../library/folderChanges';
import type { ServiceContext } from '../ServiceContext';
import { recordFailedAttempt } from './jobStates';

/**
 * Photos upload into a recovery folder without the user's choice, so it must be private. The phone
 * does not know the links and invites that another phone has added since the server got the folder.
 */
async function canReuseRecoveryFolder(
  { syncRuntime }: ServiceContext,
  transaction: Executor,
  { id, isRemovedOnServer, isShared }: Folder,
): Promise<boolean> {
  const isNew =
    id === syncRuntime.newRecoveryFolderId || (await hasPendingCreation(transaction, id));
  return isNew && !isShared && !isRemovedOnServer;
}

async function findOrCreateRecoveryFolder(
  context: ServiceContext,
  transaction: Executor,
): Promise<Pick<Folder, 'id' | 'name'>> {
  const roots = getChildren(await selectFolderTree(transaction), null);
  const previousId = await readAppState(transaction, 'recoveryFolderId');
  const folder = roots.find(({ id }) => id === previousId);
  if (folder !== undefined && (await canReuseRecoveryFolder(context, transaction, folder))) {
    return folder;
  }
  const name = getUnusedFolderName(roots, context.i18n.t('folders.defaultNames.recovered'));
  const id = await recordNewFolder(context, transaction, { parentId: null, name });
  await writeAppState(transaction, 'recoveryFolderId', id);
  context.syncRuntime.newRecoveryFolderId = id;
  return { id, name };
}

/** Moves photos that the server does not hold to a private folder. A `local` one stays `local`. */
export async function recoverPhotos(
  context: ServiceContext,
  transaction: Executor,
  photos: Photo[],
): Promise<void> {
  if (photos.length === 0) {
    return;
  }
  const { id: folderId, name } = await findOrCreateRecoveryFolder(context, transaction);
  const [pendingPhotos, localPhotos] = partition(photos, isPendingUpload);
  await updatePhotos(transaction, getIds(localPhotos), { folderId });
  await deletePhotoJobs(transaction, getIds(pendingPhotos));
  await queueUnderNewIds(
    context,
    transaction,
    pendingPhotos.map((photo) => ({ ...photo, folderId })),
  );
  await insertSyncNotice(transaction, {
    kind: 'photoRecovered',
    reason: null,
    name,
    count: photos.length,
  });
}

/** Handles the refusal of a new photo's record or file. */
export async function handleRefusedPhoto(
  context: ServiceContext,
  transaction: Executor,
  photo: Photo,
  error: ApiError,
): Promise<void> {
  const isPhotoInvalid = error.status === 413 || error.status === 422;
  const isSecondRefusal = photo.folderId === (await readAppState(transaction, 'recoveryFolderId'));
  if (!isPhotoInvalid && !isSecondRefusal) {
    return recoverPhotos(context, transaction, [photo]);
  }
  const jobs = await selectPendingPhotoJobs(transaction, [photo.id]);
  const uploadJob = jobs.find(({ kind }) => kind === 'upload');
  if (uploadJob !== undefined) {
    await recordFailedAttempt(context, transaction, uploadJob, error.code);
  }
}

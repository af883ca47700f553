import { ApiError } from '../../../api/ApiError';
import { fetchFolder, fetchPhoto } from '../../../api/recordApi';
import { updateFolders } from '../../../database/folderQueries';
import type { Executor } from '../../../database/openDatabase';
import { findPhoto } from '../../../database/photoQueries';
import { deleteJob, deletePhotoJobs } from '../../../database/syncJobQueries';
import { insertSyncNotice } from '../../../database/syncNoticeQueries';
import { isPendingUpload, type Photo } from '../../../domain/photos/photo';
import type { ServerRecords } from '../../../domain/sync/serverRecords';
import { isCreation, isMove, type PhotoChange, type SyncJob } from '../../../domain/sync/syncJob';
import { getApiClient } from '../../account/session';
import { queueUnderNewIds } from '../../library/backUpPhotos';
import { queueCloudDeletion } from '../../library/photoChanges';
import type { ServiceContext } from '../../ServiceContext';
import { handleRefusedPhoto } from '../recovery';
import { applyServerRecords } from './applyRecords';
import { withdrawNewContent } from './withdrawNewContent';

/** Resolves to null when the user cannot see the job's record. The next pull then decides. */
async function findServerRecord(
  context: ServiceContext,
  job: SyncJob,
): Promise<ServerRecords | null> {
  const client = getApiClient(context);
  try {
    return await (job.photoId === null
      ? fetchFolder(client, job.folderId)
      : fetchPhoto(client, job.photoId));
  } catch (error) {
    if (error instanceof ApiError && error.status === 404) {
      return null;
    }
    throw error;
  }
}

async function rollBackJob(
  context: ServiceContext,
  transaction: Executor,
  { change }: SyncJob,
  records: ServerRecords,
  error: ApiError,
): Promise<void> {
  await applyServerRecords(context, transaction, records);
  const [folder] = records.folders;
  let count = 1;
  if (change !== null && isMove(change) && folder !== undefined && folder.parentId !== null) {
    // The folder is back under a parent that the user took it out of, and that may be shared.
    count += await withdrawNewContent(context, transaction, folder.id);
  }
  const name = folder?.name ?? records.photos[0]?.fileName ?? null;
  await insertSyncNotice(transaction, { kind: 'changeUndone', reason: error.code, name, count });
}

/** Handles a refused creation or move of a photo whose file the server does not have yet. */
async function handleRefusedPlacement(
  context: ServiceContext,
  transaction: Executor,
  photo: Photo,
  change: PhotoChange,
  error: ApiError,
): Promise<void> {
  if (isMove(change)) {
    // A rollback would upload the file into the folder that the user took it out of.
    await queueCloudDeletion(transaction, [photo]);
    await queueUnderNewIds(context, transaction, [photo]);
  } else if (change.photo.folderId === photo.folderId) {
    await handleRefusedPhoto(context, transaction, photo, error);
  } else {
    // The user has since moved the photo to a folder that the server may accept.
    await deletePhotoJobs(transaction, [photo.id]);
    await queueUnderNewIds(context, transaction, [photo]);
  }
}

/** Takes a refused job out of the record queue and repairs the library. */
export async function handleRefusedJob(
  context: ServiceContext,
  job: SyncJob,
  error: ApiError,
): Promise<void> {
  const { change } = job;
  const isNewRecord = change !== null && isCreation(change);
  const serverRecord = isNewRecord ? null : await findServerRecord(context, job);

  await context.database.runTransaction(async (transaction) => {
    await deleteJob(transaction, job.id);
    if (change?.recordType === 'photo' && (isNewRecord || isMove(change))) {
      const photo = await findPhoto(transaction, change.photo.id);
      if (photo !== null && isPendingUpload(photo)) {
        return handleRefusedPlacement(context, transaction, photo, change, error);
      }
    }
    if (change?.recordType === 'folder' && isNewRecord) {
      await updateFolders(transaction, [job.folderId], { isLocalOnly: true });
    } else if (serverRecord !== null) {
      await rollBackJob(context, transaction, job, serverRecord, error);
    }
  });
}

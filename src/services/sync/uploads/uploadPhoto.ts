import { attemptAsync } from 'es-toolkit';

import { isRefusal } from '../../../api/ApiError';
import { uploadPhotoFile } from '../../../api/fileApi';
import type { Executor } from '../../../database/openDatabase';
import { findPhoto, updatePhotos } from '../../../database/photoQueries';
import { updateJobs } from '../../../database/syncJobQueries';
import { findJob } from '../../../database/syncQueueQueries';
import { AppError, getErrorCode } from '../../../domain/AppError';
import type { Photo } from '../../../domain/photos/photo';
import type { ServerPhoto } from '../../../domain/sync/serverRecords';
import type { SyncJob } from '../../../domain/sync/syncJob';
import { getApiClient } from '../../account/session';
import { findOriginal } from '../../library/photoPaths';
import type { ServiceContext } from '../../ServiceContext';
import { finishJobs, recordFailedAttempt } from '../jobStates';
import { handleRefusedPhoto } from '../recovery';
import { watchInterruption } from '../syncConditions';

async function findJobPhoto(executor: Executor, { photoId }: SyncJob): Promise<Photo | null> {
  return photoId === null ? null : findPhoto(executor, photoId);
}

/** A move, a delete or a pull takes a job out of `running`, which cancels the attempt. */
export async function isJobRunning(executor: Executor, jobId: string): Promise<boolean> {
  return (await findJob(executor, jobId))?.state === 'running';
}

async function sendFile(
  context: ServiceContext,
  job: SyncJob,
  signal: AbortSignal,
): Promise<ServerPhoto> {
  const {
    database,
    platform: { files },
    settingsStore,
    transferStore,
  } = context;
  const photo = await findJobPhoto(database.reader, job);
  const path = photo === null ? null : await findOriginal(files, photo);
  if (photo === null || path === null) {
    throw new AppError('file_missing', `photoId=${job.photoId} has no file at localPath`);
  }
  const upload = {
    photoId: photo.id,
    path,
    continuesInBackground: !settingsStore.getState().uploadOnWifiOnly,
    signal,
  };
  const serverPhoto = await transferStore.trackTransfer(photo, (onProgress) =>
    uploadPhotoFile(getApiClient(context), { ...upload, onProgress }),
  );
  if (serverPhoto.sha256 !== photo.sha256) {
    throw new AppError('server_unrecognized', `Reply does not confirm sha256=${photo.sha256}`);
  }
  return serverPhoto;
}

async function recordSuccess(
  context: ServiceContext,
  transaction: Executor,
  job: SyncJob,
  { id, cloudPath, uploadedAt }: ServerPhoto,
): Promise<void> {
  // An upload overlaps with pulls, so the editable fields of its reply can be out of date.
  await updatePhotos(transaction, [id], { cloudPath, uploadedAt });
  await finishJobs(context, transaction, [job]);
}

async function recordFailure(
  context: ServiceContext,
  transaction: Executor,
  job: SyncJob,
  error: unknown,
): Promise<void> {
  context.platform.logger.logWarning(`Upload of photoId=${job.photoId} failed`, error);
  const photo = await findJobPhoto(transaction, job);
  if (photo !== null && isRefusal(error)) {
    await handleRefusedPhoto(context, transaction, photo, error);
  } else {
    await recordFailedAttempt(context, transaction, job, getErrorCode(error) ?? 'file_missing');
  }
}

/** Makes one attempt at a `running` upload job and stores its result. */
export async function uploadPhoto(
  context: ServiceContext,
  job: SyncJob,
  signal: AbortSignal,
): Promise<void> {
  const wasInterrupted = watchInterruption(context);
  const [error, serverPhoto] = await attemptAsync(() => sendFile(context, job, signal));

  await context.database.runTransaction(async (transaction) => {
    if (!(await isJobRunning(transaction, job.id))) {
      return;
    }
    if (serverPhoto !== null) {
      await recordSuccess(context, transaction, job, serverPhoto);
    } else if (signal.aborted || (await wasInterrupted())) {
      await updateJobs(transaction, [job], { state: 'queued' });
    } else {
      await recordFailure(context, transaction, job, error);
    }
  });
}

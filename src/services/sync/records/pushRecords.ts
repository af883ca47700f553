import { ApiError, isRefusal } from '../../../api/ApiError';
import { deleteServerPhoto, putFolder, putPhoto } from '../../../api/recordApi';
import { selectPhotoRows } from '../../../database/photoQueries';
import { deleteJob } from '../../../database/syncJobQueries';
import { findDueRecordJob, findRecordQueueHead } from '../../../database/syncQueueQueries';
import type { RecordChange, SyncJob } from '../../../domain/sync/syncJob';
import { getApiClient } from '../../account/session';
import { deleteObsoleteFiles, removePhotos } from '../../library/photoRemoval';
import type { ServiceContext } from '../../ServiceContext';
import { finishJobs, recordFailedAttempt } from '../jobStates';
import { canRunJobs, watchInterruption } from '../syncConditions';
import { applyServerRecords } from './applyRecords';
import { handleRefusedJob } from './refusedJobs';

async function sendChange(
  context: ServiceContext,
  job: SyncJob,
  change: RecordChange,
): Promise<void> {
  const client = getApiClient(context);
  const records =
    change.recordType === 'folder'
      ? await putFolder(client, change)
      : await putPhoto(client, change);
  await context.database.runTransaction(async (transaction) => {
    await deleteJob(transaction, job.id);
    await applyServerRecords(context, transaction, records);
  });
}

async function sendDeletion(context: ServiceContext, job: SyncJob, photoId: string): Promise<void> {
  await deleteServerPhoto(getApiClient(context), photoId);
  await context.database.runTransaction(async (transaction) => {
    await finishJobs(context, transaction, [job]);
    const photos = await selectPhotoRows(transaction, [photoId]);
    await removePhotos(
      transaction,
      photos.filter(({ deletedAt }) => deletedAt !== null),
    );
  });
  await deleteObsoleteFiles(context);
}

async function sendJob(context: ServiceContext, job: SyncJob): Promise<void> {
  try {
    if (job.change !== null) {
      await sendChange(context, job, job.change);
    } else if (job.photoId !== null) {
      await sendDeletion(context, job, job.photoId);
    }
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
    await handleRefusedJob(context, job, error);
  }
}

/** Resolves to the error that keeps the job in the queue, or to null when it has left. */
async function pushJob(context: ServiceContext, job: SyncJob): Promise<ApiError | null> {
  const wasInterrupted = watchInterruption(context);
  try {
    await sendJob(context, job);
    context.syncRuntime.isPullRequested = true;
    return null;
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    if (error.code !== 'signed_out' && !(await wasInterrupted())) {
      await context.database.runTransaction((transaction) =>
        recordFailedAttempt(context, transaction, job, error.code),
      );
    }
    return error;
  }
}

export async function findRunnableRecordJob(context: ServiceContext): Promise<SyncJob | null> {
  const { database, platform } = context;
  return canRunJobs(context) ? findDueRecordJob(database.reader, platform.clock.getTime()) : null;
}

/** Sends the record queue in order until it is empty or its head must wait. Needs `recordMutex`. */
export async function pushRecords(context: ServiceContext): Promise<void> {
  let job = await findRunnableRecordJob(context);
  while (job !== null && (await pushJob(context, job)) === null) {
    job = await findRunnableRecordJob(context);
  }
}

/** Sends the whole record queue now, whatever its retry times and "Wi-Fi only" say, or rejects. */
export function drainRecordQueue(context: ServiceContext): Promise<void> {
  const { database, syncRuntime } = context;
  return syncRuntime.recordMutex.runExclusive(async () => {
    let job = await findRecordQueueHead(database.reader);
    while (job !== null) {
      const error = await pushJob(context, job);
      if (error !== null) {
        throw error;
      }
      job = await findRecordQueueHead(database.reader);
    }
  });
}

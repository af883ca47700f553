import type { Mutex } from 'async-mutex';

import type { Executor } from '../../../database/openDatabase';
import { updateJobs } from '../../../database/syncJobQueries';
import { findDueUploadJob, selectRunningJobs } from '../../../database/syncQueueQueries';
import type { SyncJob } from '../../../domain/sync/syncJob';
import type { ServiceContext } from '../../ServiceContext';
import { canRunJobs } from '../syncConditions';
import { isJobRunning, uploadPhoto } from './uploadPhoto';

async function findRunnableUploadJob(
  context: ServiceContext,
  executor: Executor,
): Promise<SyncJob | null> {
  if (!canRunJobs(context)) {
    return null;
  }
  const activeJobIds = [...context.syncRuntime.uploadControllersByJobId.keys()];
  return findDueUploadJob(executor, context.platform.clock.getTime(), activeJobIds);
}

async function uploadNextPhoto(context: ServiceContext): Promise<void> {
  const { uploadControllersByJobId } = context.syncRuntime;
  const controller = new AbortController();
  // Assigned inside the transaction, so that `finally` also runs for it when the commit fails.
  let job = null as SyncJob | null;
  try {
    await context.database.runTransaction(async (transaction) => {
      job = await findRunnableUploadJob(context, transaction);
      if (job !== null) {
        uploadControllersByJobId.set(job.id, controller);
        await updateJobs(transaction, [job], { state: 'running', nextAttemptAt: 0 });
      }
    });
    if (job !== null) {
      await uploadPhoto(context, job, controller.signal);
    }
  } finally {
    if (job !== null) {
      uploadControllersByJobId.delete(job.id);
    }
  }
}

/** Uploads one photo after another until none can start. `mutex` is one of `uploadMutexes`. */
export function runUploadWorker(context: ServiceContext, mutex: Mutex): Promise<void> {
  return mutex.runExclusive(async () => {
    while ((await findRunnableUploadJob(context, context.database.reader)) !== null) {
      await uploadNextPhoto(context);
    }
  });
}

/** Aborts the uploads of moved and deleted photos, and every upload while the jobs must wait. */
export async function abortObsoleteUploads(context: ServiceContext): Promise<void> {
  for (const [jobId, controller] of [...context.syncRuntime.uploadControllersByJobId]) {
    if (!canRunJobs(context) || !(await isJobRunning(context.database.reader, jobId))) {
      controller.abort();
    }
  }
}

async function selectInterruptedJobs(
  { syncRuntime }: ServiceContext,
  executor: Executor,
): Promise<SyncJob[]> {
  const jobs = await selectRunningJobs(executor);
  return jobs.filter(({ id }) => !syncRuntime.uploadControllersByJobId.has(id));
}

/** Requeues the jobs that a killed process, or a failed commit, left in `running`. */
export async function requeueInterruptedUploads(context: ServiceContext): Promise<void> {
  const { database } = context;
  if ((await selectInterruptedJobs(context, database.reader)).length > 0) {
    await database.runTransaction(async (transaction) => {
      const jobs = await selectInterruptedJobs(context, transaction);
      await updateJobs(transaction, jobs, { state: 'queued' });
    });
  }
}

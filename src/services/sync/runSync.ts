import { AppError } from '../../domain/AppError';
import { restoreSession } from '../account/session';
import type { ServiceContext } from '../ServiceContext';
import { downloadThumbnails } from './downloads/thumbnails';
import { findRunnableRecordJob } from './records/pushRecords';
import { syncRecords } from './records/syncRecords';
import { retryTransientFailures } from './retryJobs';
import { getSyncBlocker, refreshConnectionType } from './syncConditions';
import { requeueInterruptedUploads, runUploadWorker } from './uploads/uploadQueue';

/** Reads again what can change while the app is not running, and requests a pull. */
export async function prepareSync(context: ServiceContext): Promise<void> {
  await restoreSession(context);
  await refreshConnectionType(context);
  context.syncRuntime.isPullRequested = true;
  context.syncRuntime.isBusinessSyncRequested = true;
  context.syncRuntime.failedThumbnailIds.clear();
}

/** Does all the work that is due, and resolves when none is left. */
export async function runSync(context: ServiceContext): Promise<void> {
  await prepareSync(context);
  await requeueInterruptedUploads(context);
  do {
    await syncRecords(context);
    await Promise.all(
      context.syncRuntime.uploadMutexes.map((mutex) => runUploadWorker(context, mutex)),
    );
  } while ((await findRunnableRecordJob(context)) !== null);
  await downloadThumbnails(context);
}

/** Stops waiting when `signal` aborts. Running uploads are left to finish, which iOS allows. */
export async function runSyncUntilAborted(
  context: ServiceContext,
  signal: AbortSignal,
): Promise<void> {
  if (!signal.aborted) {
    const abort = new Promise((resolve) => signal.addEventListener('abort', resolve));
    await retryTransientFailures(context);
    await Promise.race([runSync(context), abort]);
  }
}

/** Pull-to-refresh. Resolves after the pull, without waiting for files. Signed out, does nothing. */
export async function refreshLibrary(context: ServiceContext): Promise<void> {
  await prepareSync(context);
  const blocker = getSyncBlocker(context);
  if (blocker === 'signedOut') {
    return;
  }
  if (blocker === 'offline') {
    throw new AppError('needs_connection', 'connectionType is offline');
  }
  await retryTransientFailures(context);
  await syncRecords(context);
  const { pullError } = context.connectionStore.getState();
  if (pullError !== null) {
    throw pullError;
  }
}

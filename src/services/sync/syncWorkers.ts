import { clamp, noop } from 'es-toolkit';

import { findNextRetryTime } from '../../database/syncQueueQueries';
import { runBusinessWorker } from '../business/syncBusinessDetails';
import type { ServiceContext } from '../ServiceContext';
import { createCoalescedTask } from './coalescedTask';
import { downloadThumbnails } from './downloads/thumbnails';
import { syncRecords } from './records/syncRecords';
import { canCallServer } from './syncConditions';
import { showSyncNotices } from './syncNotices';
import {
  abortObsoleteUploads,
  requeueInterruptedUploads,
  runUploadWorker,
} from './uploads/uploadQueue';

// A failed pull, thumbnail or commit has no retry time of its own.
const MAX_IDLE_TIME_MS = 30_000;

/**
 * Returns the function that makes every worker look for work. A worker that finds none only reads,
 * so the function can run after each commit, the workers' own included.
 */
export function createSyncWorkers(context: ServiceContext): () => void {
  const {
    database,
    platform: { clock, logger },
    syncRuntime,
  } = context;
  let cancelTimer = noop;
  let lastWakeTime = 0;

  async function scheduleNextWake(): Promise<void> {
    cancelTimer();
    if (canCallServer(context)) {
      const retryTime = (await findNextRetryTime(database.reader, lastWakeTime)) ?? Infinity;
      const delayMs = clamp(retryTime - clock.getTime(), 0, MAX_IDLE_TIME_MS);
      cancelTimer = clock.startTimer(retryFailedWork, delayMs);
    }
  }

  const workers = [
    () => abortObsoleteUploads(context),
    () => requeueInterruptedUploads(context),
    () => syncRecords(context),
    ...syncRuntime.uploadMutexes.map((mutex) => () => runUploadWorker(context, mutex)),
    () => downloadThumbnails(context),
    () => runBusinessWorker(context),
    () => showSyncNotices(context),
    scheduleNextWake,
  ].map((task) => createCoalescedTask(logger, task));

  function wakeWorkers(): void {
    lastWakeTime = clock.getTime();
    workers.forEach((wakeWorker) => wakeWorker());
  }

  function retryFailedWork(): void {
    syncRuntime.failedThumbnailIds.clear();
    wakeWorkers();
  }

  return wakeWorkers;
}

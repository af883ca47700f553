import { millisecondsInDay } from 'date-fns/constants';

import { deleteDiscardedFolders } from '../../database/folderQueries';
import { deleteOldDoneJobs } from '../../database/syncJobQueries';
import { refreshProfile } from '../account/profile';
import type { ServiceContext } from '../ServiceContext';
import { createCoalescedTask } from './coalescedTask';
import { deletePartialDownloads } from './downloads/downloadFile';
import { startLiveUpdates } from './liveUpdates';
import { retryTransientFailures } from './retryJobs';
import { prepareSync, runSyncUntilAborted } from './runSync';
import { canCallServer, subscribeToSyncBlocker } from './syncConditions';
import { createSyncWorkers } from './syncWorkers';

const DONE_JOB_LIFETIME_MS = 7 * millisecondsInDay;
const MAX_DONE_JOB_COUNT = 500;

function cleanUpQueue(context: ServiceContext): Promise<void> {
  const finishedBefore = context.platform.clock.getTime() - DONE_JOB_LIFETIME_MS;
  return context.database.runTransaction(async (transaction) => {
    await deleteOldDoneJobs(transaction, finishedBefore, MAX_DONE_JOB_COUNT);
    await deleteDiscardedFolders(transaction);
  });
}

/** Connects the sync workers to everything that can give them work. Never rejects. */
export async function startSync(context: ServiceContext): Promise<void> {
  const { connectionStore, database, platform, syncRuntime } = context;
  const { appLifecycle, backgroundTasks, files, logger, network } = platform;
  await deletePartialDownloads(files).catch((error: unknown) =>
    logger.logWarning('Could not delete partial downloads', error),
  );

  const wakeWorkers = createSyncWorkers(context);
  const startCleanUp = createCoalescedTask(logger, () => cleanUpQueue(context));
  const updateProfile = createCoalescedTask(logger, () => refreshProfile(context));
  const resumeSync = createCoalescedTask(logger, async () => {
    await prepareSync(context);
    wakeWorkers();
    if (canCallServer(context)) {
      await retryTransientFailures(context);
      updateProfile();
    }
  });

  function requestPull(): void {
    syncRuntime.isPullRequested = true;
    wakeWorkers();
  }

  database.subscribeToCommits(wakeWorkers);
  syncRuntime.thumbnailRequests.subscribe(wakeWorkers);
  subscribeToSyncBlocker(context, resumeSync);
  network.subscribe(connectionStore.setConnectionType);
  connectionStore.subscribe(({ connectionType }, previousState) => {
    if (connectionType !== previousState.connectionType) {
      resumeSync();
    }
  });
  appLifecycle.subscribe((isInForeground) => {
    if (isInForeground) {
      startCleanUp();
      resumeSync();
    }
  });
  startLiveUpdates(context, { onChange: requestPull, onReconnect: resumeSync });
  backgroundTasks
    .schedulePeriodicTask((signal) => runSyncUntilAborted(context, signal))
    .catch((error: unknown) => logger.logWarning('Background refresh is unavailable', error));
  startCleanUp();
  resumeSync();
}

import { ApiError } from '../../../api/ApiError';
import type { ServiceContext } from '../../ServiceContext';
import { releaseOriginals } from '../storage/releaseOriginals';
import { verifyLibraryIfDue } from '../storage/verifyPhotos';
import { canCallServer } from '../syncConditions';
import { pullChanges } from './pullChanges';
import { pushRecords } from './pushRecords';

async function readServerState(context: ServiceContext): Promise<void> {
  const { connectionStore, platform, syncRuntime } = context;
  try {
    if (syncRuntime.isPullRequested) {
      // Cleared first, so that a request during this pull causes another.
      syncRuntime.isPullRequested = false;
      await pullChanges(context);
      connectionStore.setState({ pullError: null, lastPulledAt: platform.clock.getTime() });
      await verifyLibraryIfDue(context);
    }
    await releaseOriginals(context);
  } catch (error) {
    syncRuntime.isPullRequested = true;
    if (!(error instanceof ApiError)) {
      throw error;
    }
    connectionStore.setState({ pullError: error });
  }
}

/** Pushes the record queue, then pulls if a pull is requested. A push requests one. */
export function syncRecords(context: ServiceContext): Promise<void> {
  return context.syncRuntime.recordMutex.runExclusive(async () => {
    try {
      await pushRecords(context);
      if (canCallServer(context)) {
        await readServerState(context);
      }
    } finally {
      context.syncRuntime.newRecoveryFolderId = null;
    }
  });
}

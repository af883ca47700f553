import { writeAppState } from '../../database/appStateQueries';
import { findFolder } from '../../database/folderQueries';
import { selectPendingFolderJobs } from '../../database/syncQueueQueries';
import { queueFolderCreation } from '../library/folderChanges';
import type { ServiceContext } from '../ServiceContext';
import { drainRecordQueue } from '../sync/pushRecords';

/** False for a local-only folder, and for one whose creation is still queued. */
export async function isFolderOnServer(
  { database }: ServiceContext,
  folderId: string,
): Promise<boolean> {
  const folder = await findFolder(database.reader, folderId);
  const jobs = await selectPendingFolderJobs(database.reader, [folderId]);
  return !folder?.isLocalOnly && !jobs.some(({ change }) => change?.changedFields.length === 0);
}

/** Brings the server up to date before a share, so that nothing already moved out is shared. */
export async function publishFolder(context: ServiceContext, folderId: string): Promise<void> {
  await context.database.runTransaction(async (transaction) => {
    await queueFolderCreation(transaction, folderId);
    // The shared folder may be the recovery folder, which is reused only while it is private.
    await writeAppState(transaction, 'recoveryFolderId', null);
  });
  await drainRecordQueue(context);
}

import { writeAppState } from '../../database/appStateQueries';
import { findFolder } from '../../database/folderQueries';
import { selectLastUndoSequence } from '../../database/syncNoticeQueries';
import { AppError } from '../../domain/AppError';
import { hasPendingCreation, queueFolderCreation } from '../library/folderChanges';
import type { ServiceContext } from '../ServiceContext';
import { drainRecordQueue } from '../sync/records/pushRecords';

/** False for a local-only folder, and for one whose creation is still queued. */
export async function isFolderOnServer(
  { database }: ServiceContext,
  folderId: string,
): Promise<boolean> {
  const folder = await findFolder(database.reader, folderId);
  return !folder?.isLocalOnly && !(await hasPendingCreation(database.reader, folderId));
}

/** Brings the server up to date before a share, so that nothing already moved out is shared. */
export async function publishFolder(context: ServiceContext, folderId: string): Promise<void> {
  const { database } = context;
  const previousUndoSequence = await selectLastUndoSequence(database.reader);
  await database.runTransaction(async (transaction) => {
    await queueFolderCreation(transaction, folderId);
    // The shared folder may be the recovery folder, which is reused only while it is private.
    await writeAppState(transaction, 'recoveryFolderId', null);
  });
  await drainRecordQueue(context);
  // The rollback of a refused move can return a photo or a folder to the subtree.
  if ((await selectLastUndoSequence(database.reader)) > previousUndoSequence) {
    throw new AppError(
      'change_undone',
      `A job was rolled back before sharing folderId=${folderId}`,
    );
  }
}

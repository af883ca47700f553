import { selectFolderTree, updateFolders } from '../../database/folderQueries';
import { getFolderPath } from '../../domain/folders/folderTree';
import { getIds } from '../../domain/records';
import type { ServiceContext } from '../ServiceContext';

// The archive belongs to this phone, so neither function queues a sync job.

export function archiveFolder(
  { database, platform }: ServiceContext,
  folderId: string,
): Promise<void> {
  return database.runTransaction((transaction) =>
    updateFolders(transaction, [folderId], { archivedAt: platform.clock.getTime() }),
  );
}

/** Also restores the folder's ancestors, which would otherwise keep it out of the list. */
export function restoreFolder({ database }: ServiceContext, folderId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const path = getFolderPath(await selectFolderTree(transaction), folderId);
    await updateFolders(transaction, getIds(path), { archivedAt: null });
  });
}

import { applyFolderEdit, findFolder, updateFolders } from '../../database/folderQueries';
import type { Executor } from '../../database/openDatabase';
import { insertSyncJobs, type NewSyncJob } from '../../database/syncJobQueries';
import { selectPendingFolderJobs } from '../../database/syncQueueQueries';
import type { EditableFolderFields, Folder } from '../../domain/folders/folder';
import { isCreation } from '../../domain/sync/syncJob';

type FolderField = keyof EditableFolderFields;

export function buildFolderJob(folder: Folder, changedFields: FolderField[]): NewSyncJob {
  return {
    kind: 'metadata',
    photoId: null,
    folderId: folder.id,
    change: { recordType: 'folder', folder, changedFields },
  };
}

/** Queues the creation of a local-only folder, after that of its local-only ancestors. */
export async function queueFolderCreation(
  transaction: Executor,
  folderId: string | null,
): Promise<void> {
  const folder = folderId === null ? null : await findFolder(transaction, folderId);
  if (folder?.isLocalOnly) {
    await updateFolders(transaction, [folder.id], { isLocalOnly: false });
    await queueFolderCreation(transaction, folder.parentId);
    await insertSyncJobs(transaction, [buildFolderJob(folder, [])]);
  }
}

export async function hasPendingCreation(executor: Executor, folderId: string): Promise<boolean> {
  const jobs = await selectPendingFolderJobs(executor, [folderId]);
  return jobs.some(({ change }) => isCreation(change));
}

/** `folders` lists parents first. The server ignores the creation of a folder that it has. */
export function queueFolderRecreation(transaction: Executor, folders: Folder[]): Promise<void> {
  return insertSyncJobs(
    transaction,
    folders.map((folder) => buildFolderJob(folder, [])),
  );
}

/** Writes the edit and, unless the folder is local-only, its sync job. */
export async function recordFolderEdit(
  transaction: Executor,
  folderId: string,
  changes: Partial<EditableFolderFields>,
  now: number,
): Promise<void> {
  const changedFields = Object.keys(changes) as FolderField[];
  const editedFolders = await applyFolderEdit(transaction, folderId, changes, now);
  const jobs = editedFolders
    .filter((folder) => !folder.isLocalOnly)
    .map((folder) => buildFolderJob(folder, changedFields));
  await insertSyncJobs(transaction, jobs);
}

import { and, eq, getTableColumns, isNotNull, isNull } from 'drizzle-orm';

import type { EditableFolderFields, Folder } from '../domain/folders/folder';
import { buildFolderTree, type FolderTree } from '../domain/folders/folderTree';
import { isOneOf, selectRows, upsertRows } from './bulk';
import { getEditTime } from './editTime';
import type { Executor } from './openDatabase';
import { folders } from './schema';

export async function selectFolders(executor: Executor): Promise<Folder[]> {
  const query = executor.select().from(folders).where(isNull(folders.deletedAt));
  return selectRows(executor, getTableColumns(folders), query);
}

export async function selectFolderTree(executor: Executor): Promise<FolderTree> {
  return buildFolderTree(await selectFolders(executor));
}

export async function findFolder(executor: Executor, folderId: string): Promise<Folder | null> {
  const [folder] = await executor.select().from(folders).where(eq(folders.id, folderId));
  return folder?.deletedAt === null ? folder : null;
}

export async function insertFolder(executor: Executor, folder: Folder): Promise<void> {
  await executor.insert(folders).values(folder);
}

/** Leaves `updatedAt` as it is. */
export async function updateFolders(
  executor: Executor,
  folderIds: string[],
  values: Partial<Folder>,
): Promise<void> {
  await executor.update(folders).set(values).where(isOneOf(folders.id, folderIds));
}

/** Advances `updatedAt` and returns the edited rows. */
export async function applyFolderEdit(
  executor: Executor,
  folderId: string,
  changes: Partial<EditableFolderFields>,
  now: number,
): Promise<Folder[]> {
  return executor
    .update(folders)
    .set({ ...changes, updatedAt: getEditTime(folders.updatedAt, now) })
    .where(eq(folders.id, folderId))
    .returning();
}

/** Includes the folders whose deletion waits for the server. */
export async function selectFolderRows(executor: Executor, folderIds: string[]): Promise<Folder[]> {
  return executor.select().from(folders).where(isOneOf(folders.id, folderIds));
}

export async function selectRemovedFolders(executor: Executor): Promise<Folder[]> {
  return executor.select().from(folders).where(eq(folders.isRemovedOnServer, true));
}

/** Inserts or replaces whole rows. */
export function saveFolders(executor: Executor, rows: Folder[]): Promise<void> {
  return upsertRows(executor, folders, rows, () => ({}));
}

export async function deleteFolderRows(executor: Executor, folderIds: string[]): Promise<void> {
  await executor.delete(folders).where(isOneOf(folders.id, folderIds));
}

/** No pull confirms the deletion of a local-only folder. */
export async function deleteDiscardedFolders(executor: Executor): Promise<void> {
  await executor
    .delete(folders)
    .where(and(eq(folders.isLocalOnly, true), isNotNull(folders.deletedAt)));
}

import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';

import { isInArchive } from '../domain/folders/folderArchive';
import { formatFolderPath } from '../domain/folders/folderSearch';
import type { FolderSummary } from '../domain/folders/folderSummary';
import { type FolderTree, getFolderPath } from '../domain/folders/folderTree';

/** "12 photos · Shared · Archived" */
export function describeFolder(t: TFunction, tree: FolderTree, folder: FolderSummary): string {
  return compact([
    t('common.photoCount', { count: folder.photoCount }),
    getFolderPath(tree, folder.id).some(({ isShared }) => isShared) && t('folders.shared'),
    isInArchive(tree, folder.id) && t('folders.archived'),
  ]).join(' · ');
}

/** Starts with the parent's path, for a folder that is listed outside its tree. */
export function describeFolderWithPath(
  t: TFunction,
  tree: FolderTree,
  folder: FolderSummary,
): string {
  const parentPath = folder.parentId && formatFolderPath(tree, folder.parentId);
  return compact([parentPath, describeFolder(t, tree, folder)]).join(' · ');
}

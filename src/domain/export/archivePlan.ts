import { groupBy } from 'es-toolkit';

import { getChildren } from '../folders/folderTree';
import type { Photo } from '../photos/photo';
import { createNameAllocator } from './entryNames';
import type { ExportContent } from './exportContent';

export interface ArchiveEntry<Item extends Photo = Photo> {
  path: string;
  photo: Item;
}

/** Every path is relative to the root of the archive. */
interface ArchivePlan<Item extends Photo> {
  /** Each parent before its children, empty directories included. */
  directoryPaths: string[];
  entries: ArchiveEntry<Item>[];
  evidenceListPath: string;
}

export function planArchive<Item extends Photo>(
  { root, tree, photos }: ExportContent<Item>,
  evidenceListName: string,
): ArchivePlan<Item> {
  const photosByFolderId = groupBy(photos, ({ folderId }) => folderId);
  const directoryPaths: string[] = [];
  const entries: ArchiveEntry<Item>[] = [];

  function addFolder(folderId: string, directoryPath: string): void {
    const names = createNameAllocator();
    directoryPaths.push(directoryPath);
    for (const photo of photosByFolderId[folderId] ?? []) {
      entries.push({ path: `${directoryPath}/${names.allocateFileName(photo.fileName)}`, photo });
    }
    for (const child of getChildren(tree, folderId)) {
      addFolder(child.id, `${directoryPath}/${names.allocateDirectoryName(child.name)}`);
    }
  }

  const rootNames = createNameAllocator();
  addFolder(root.id, rootNames.allocateDirectoryName(root.name));
  return {
    directoryPaths,
    entries,
    evidenceListPath: rootNames.allocateFileName(evidenceListName),
  };
}

import type { Photo } from '../../domain/photos/photo';
import type { FileSystem } from '../../platform/FileSystem';

export const CAPTURES_DIRECTORY = 'captures';
const ORIGINALS_DIRECTORY = 'photos';
const THUMBNAILS_DIRECTORY = 'thumbnails';

/** A photo can get a new id while its files stay, so `fileId` need not be the photo's id. */
export function getOriginalPath(fileId: string): string {
  return `${ORIGINALS_DIRECTORY}/${fileId}.jpg`;
}

export function getThumbnailPath(fileId: string): string {
  return `${THUMBNAILS_DIRECTORY}/${fileId}.jpg`;
}

export function resolvePath(files: FileSystem, relativePath: string): string {
  return `${files.documentDirectory}/${relativePath}`;
}

/** Resolves to the absolute path of the photo's original, or to null when that is not on disk. */
export async function findOriginal(
  files: FileSystem,
  { localPath }: Photo,
): Promise<string | null> {
  const path = localPath === null ? null : resolvePath(files, localPath);
  return path !== null && (await files.exists(path)) ? path : null;
}

export async function createPhotoDirectories(files: FileSystem): Promise<void> {
  await files.createDirectory(resolvePath(files, CAPTURES_DIRECTORY));
  await files.createDirectory(resolvePath(files, ORIGINALS_DIRECTORY));
  await files.createDirectory(resolvePath(files, THUMBNAILS_DIRECTORY));
}

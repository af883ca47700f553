import { v4 as createUuid } from 'uuid';

import { downloadPhotoFile, type PhotoDownload } from '../../../api/fileApi';
import { AppError } from '../../../domain/AppError';
import type { FileSystem } from '../../../platform/FileSystem';
import { getApiClient } from '../../account/session';
import { getOriginalPath, getThumbnailPath, resolvePath } from '../../library/photoPaths';
import type { ServiceContext } from '../../ServiceContext';

function getDownloadDirectory(files: FileSystem): string {
  return `${files.cacheDirectory}/downloads`;
}

/** Deletes the partial files of a killed process. */
export function deletePartialDownloads(files: FileSystem): Promise<void> {
  return files.deletePath(getDownloadDirectory(files));
}

/** Downloads and checks a file, then moves it into the library. Resolves to its relative path. */
export async function downloadFile(
  context: ServiceContext,
  download: PhotoDownload,
  isFileValid: (path: string) => Promise<boolean>,
): Promise<string> {
  const { files } = context.platform;
  // The photo's previous path can still be listed in obsolete_files.
  const fileId = createUuid();
  const temporaryPath = `${getDownloadDirectory(files)}/${fileId}.jpg`;
  const path = download.size === 'original' ? getOriginalPath(fileId) : getThumbnailPath(fileId);
  await files.createDirectory(getDownloadDirectory(files));
  try {
    await downloadPhotoFile(getApiClient(context), download, temporaryPath);
    if (!(await isFileValid(temporaryPath))) {
      throw new AppError('download_damaged', `Download of photoId=${download.photoId} is invalid`);
    }
    await files.moveFile(temporaryPath, resolvePath(files, path));
    return path;
  } finally {
    await files.deletePath(temporaryPath);
  }
}

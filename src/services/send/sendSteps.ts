import { AppError } from '../../domain/AppError';
import type { Photo } from '../../domain/photo';
import { createWorkingDirectory, publishExport } from '../export/exportFiles';
import { assertFreeSpace } from '../export/freeSpace';
import { resolvePath } from '../library/photoPaths';
import type { ServiceContext } from '../ServiceContext';
import { downloadOriginal } from '../sync/downloadOriginal';

/** Resolves to the original's absolute path, after downloading a cloud-only photo. */
export async function requireOriginal(
  context: ServiceContext,
  photo: Photo,
  signal: AbortSignal,
): Promise<string> {
  const { files } = context.platform;
  const path = resolvePath(files, await downloadOriginal(context, photo.id, signal));
  if (!(await files.exists(path))) {
    throw new AppError('file_missing', `photoId=${photo.id} has no file at path=${path}`);
  }
  return path;
}

/**
 * `writeFiles` fills a directory and resolves to the file names. Resolves to their paths for the
 * share sheet. A failure leaves no file.
 */
export async function createSharedFiles(
  { platform }: ServiceContext,
  requiredBytes: number,
  writeFiles: (directory: string) => Promise<string[]>,
): Promise<string[]> {
  await assertFreeSpace(platform.files, requiredBytes);
  const directory = await createWorkingDirectory(platform);
  try {
    const fileNames = await writeFiles(directory);
    return await Promise.all(
      fileNames.map((fileName) => publishExport(platform, `${directory}/${fileName}`, fileName)),
    );
  } catch (error) {
    // Reports a disk that has filled since the first check.
    await assertFreeSpace(platform.files);
    throw error;
  } finally {
    await platform.files.deletePath(directory);
  }
}

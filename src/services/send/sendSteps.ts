import type { Photo } from '../../domain/photos/photo';
import { assertFreeSpace, publishExport, runInWorkingDirectory } from '../export/exportFiles';
import { resolvePath } from '../library/photoPaths';
import type { ServiceContext } from '../ServiceContext';
import { downloadOriginal } from '../sync/downloads/downloadOriginal';

/** Resolves to the original's absolute path, after downloading a cloud-only photo. */
export async function requireOriginal(
  context: ServiceContext,
  photo: Photo,
  signal: AbortSignal,
): Promise<string> {
  return resolvePath(context.platform.files, await downloadOriginal(context, photo.id, signal));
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
  return runInWorkingDirectory(platform, async (directory) => {
    const fileNames = await writeFiles(directory);
    return Promise.all(
      fileNames.map((fileName) => publishExport(platform, `${directory}/${fileName}`, fileName)),
    );
  });
}

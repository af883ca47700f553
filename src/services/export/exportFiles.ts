import { v4 as createUuid } from 'uuid';

import { AppError } from '../../domain/AppError';
import type { FileSystem } from '../../platform/FileSystem';
import type { Platform } from '../../platform/Platform';
import { getMissingBytes } from '../library/freeSpace';

const WORKING_DIRECTORY = 'export-work';
const FINISHED_DIRECTORY = 'exports';

// A background task can launch the app while another app is still reading a shared file.
const MIN_RETENTION_MS = 60 * 60_000;

export async function assertFreeSpace(files: FileSystem, requiredBytes = 0): Promise<void> {
  const missingBytes = await getMissingBytes(files, requiredBytes);
  if (missingBytes > 0) {
    throw new AppError(
      'export_storage_full',
      `requiredBytes=${requiredBytes} exceeds the free space by missingBytes=${missingBytes}`,
      { megabytes: Math.ceil(missingBytes / 1e6) },
    );
  }
}

/** Passes `work` a new directory, and deletes that directory when `work` has settled. */
export async function runInWorkingDirectory<Result>(
  { files }: Platform,
  work: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = `${files.cacheDirectory}/${WORKING_DIRECTORY}/${createUuid()}`;
  await files.createDirectory(directory);
  try {
    return await work(directory);
  } catch (error) {
    if (!(error instanceof AppError)) {
      // Each library reports a full disk in its own way, so the free space decides.
      await assertFreeSpace(files);
    }
    throw error;
  } finally {
    await files.deletePath(directory);
  }
}

/** Gives the file the name that its recipient will see, and resolves to its new path. */
export async function publishExport(
  { files, clock }: Platform,
  sourcePath: string,
  fileName: string,
): Promise<string> {
  const directoryName = `${clock.getTime()}_${createUuid()}`;
  const directory = `${files.cacheDirectory}/${FINISHED_DIRECTORY}/${directoryName}`;
  await files.createDirectory(directory);
  await files.moveFile(sourcePath, `${directory}/${fileName}`);
  return `${directory}/${fileName}`;
}

/** Runs at launch. Also deletes what an export left when the app was killed. */
export async function deleteOldExports({ files, clock, logger }: Platform): Promise<void> {
  const directory = `${files.cacheDirectory}/${FINISHED_DIRECTORY}`;
  try {
    await files.deletePath(`${files.cacheDirectory}/${WORKING_DIRECTORY}`);
    const names = (await files.exists(directory)) ? await files.listDirectory(directory) : [];
    for (const name of names) {
      const createdAt = Number.parseInt(name, 10);
      if (clock.getTime() - createdAt >= MIN_RETENTION_MS) {
        await files.deletePath(`${directory}/${name}`);
      }
    }
  } catch (error) {
    logger.logWarning('Could not delete old exports', error);
  }
}

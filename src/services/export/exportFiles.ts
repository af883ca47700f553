import { v4 as createUuid } from 'uuid';

import type { Platform } from '../../platform/Platform';

const WORKING_DIRECTORY = 'export-work';
const FINISHED_DIRECTORY = 'exports';

// A background task can launch the app while another app is still reading a shared file.
const MIN_RETENTION_MS = 60 * 60_000;

export async function createWorkingDirectory({ files }: Platform): Promise<string> {
  const directory = `${files.cacheDirectory}/${WORKING_DIRECTORY}/${createUuid()}`;
  await files.createDirectory(directory);
  return directory;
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

import { AppError } from '../../domain/AppError';
import { getMissingBytes } from '../library/freeSpace';
import type { ServiceContext } from '../ServiceContext';

// The camera, the file system and SQLite each report a full disk differently on each platform,
// so the free space decides.
async function isStorageLow({ platform }: ServiceContext): Promise<boolean> {
  try {
    return (await getMissingBytes(platform.files, 0)) > 0;
  } catch (error) {
    platform.logger.logWarning('Could not read the free space', error);
    return false;
  }
}

/** Logs `cause` and converts it to an error that the user can act on. */
export async function diagnoseCaptureError(
  context: ServiceContext,
  captureId: string,
  cause: unknown,
): Promise<AppError> {
  const message = `Could not save captureId=${captureId}`;
  context.platform.logger.logWarning(message, cause);
  if (cause instanceof AppError) {
    return cause;
  }
  return new AppError((await isStorageLow(context)) ? 'storage_full' : 'capture_failed', message);
}

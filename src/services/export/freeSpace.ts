import { AppError } from '../../domain/AppError';
import type { FileSystem } from '../../platform/FileSystem';

// An export must leave room for the camera and the database.
const RESERVED_BYTES = 50_000_000;

export async function assertFreeSpace(files: FileSystem, requiredBytes = 0): Promise<void> {
  const freeBytes = await files.getFreeBytes();
  const missingBytes = requiredBytes + RESERVED_BYTES - freeBytes;
  if (missingBytes > 0) {
    throw new AppError(
      'export_storage_full',
      `freeBytes=${freeBytes} is too few for requiredBytes=${requiredBytes}`,
      { megabytes: Math.ceil(missingBytes / 1e6) },
    );
  }
}

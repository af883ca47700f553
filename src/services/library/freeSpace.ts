import type { FileSystem } from '../../platform/FileSystem';

// Downloads and exports leave this much free for the camera and the database.
const RESERVED_BYTES = 50_000_000;

/** How much more free space writing `requiredBytes` needs. Resolves to 0 when there is enough. */
export async function getMissingBytes(files: FileSystem, requiredBytes: number): Promise<number> {
  return Math.max(0, requiredBytes + RESERVED_BYTES - (await files.getFreeBytes()));
}

import type { Capture } from '../../domain/capture/capture';
import type { FileSystem } from '../../platform/FileSystem';
import { CAPTURES_DIRECTORY, resolvePath } from '../library/photoPaths';

const RAW_FILE_NAME = /^(\d+)_([\da-f-]+)\.jpg$/;

/** What a raw file's name holds, so that the capture time survives without the capture's row. */
export type RawFile = Pick<Capture, 'id' | 'takenAt'>;

export function resolveRawPath(files: FileSystem, { id, takenAt }: RawFile): string {
  return resolvePath(files, `${CAPTURES_DIRECTORY}/${takenAt}_${id}.jpg`);
}

/** Oldest first. */
export async function listRawFiles(files: FileSystem): Promise<RawFile[]> {
  const fileNames = await files.listDirectory(resolvePath(files, CAPTURES_DIRECTORY));
  return fileNames.sort().flatMap((fileName) => {
    const [, takenAt, id] = RAW_FILE_NAME.exec(fileName) ?? [];
    return id === undefined ? [] : { id, takenAt: Number(takenAt) };
  });
}

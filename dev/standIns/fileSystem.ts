import type { FileSystem, FileWriter } from '../../src/platform/FileSystem';
import { createDiskFullError } from './Disk';
import type { StandInContext } from './StandInContext';

const FREE_BYTES = 32_000_000_000;

export function createFileSystem(context: StandInContext): FileSystem {
  const { disk, state, runCall } = context;

  return {
    documentDirectory: `${disk.storageRoot}/Documents`,
    cacheDirectory: `${disk.storageRoot}/Caches`,
    createDirectory: (path) => runCall(() => disk.createDirectory(path)),
    listDirectory: (path) =>
      runCall(() =>
        disk
          .listDescendants(path)
          .map(([relativePath]) => relativePath)
          .filter((relativePath) => !relativePath.includes('/')),
      ),
    exists: (path) => runCall(() => disk.findEntry(path) !== undefined),
    readFile: (path) => runCall(() => disk.readFile(path).slice()),
    writeFile: (path, bytes) => runCall(() => disk.writeFile(path, bytes)),
    createFileWriter: (path) => createFileWriter(context, path),
    copyFile: (sourcePath, targetPath) =>
      runCall(() => {
        disk.assertAbsent(targetPath);
        return disk.writeFile(targetPath, disk.readFile(sourcePath));
      }),
    moveFile: (sourcePath, targetPath) => runCall(() => disk.moveFile(sourcePath, targetPath)),
    deletePath: (path) => runCall(() => disk.deletePath(path)),
    getFileSize: (path) => runCall(() => disk.readFile(path).length),
    computeSha256: (path) => runCall(() => computeSha256(disk.readFile(path))),
    getFreeBytes: () => runCall(() => (state.getState().isDiskFull ? 0 : FREE_BYTES)),
  };
}

/** The file exists from the start, and stays empty unless the writer is closed. */
function createFileWriter({ disk, state, runCall }: StandInContext, path: string): FileWriter {
  disk.assertWritable(path);
  const fileCreation = runCall(() => disk.writeFile(path, new Uint8Array()));
  const chunks: Uint8Array[] = [];

  return {
    writeBytes: (bytes) => {
      if (state.getState().isDiskFull) {
        throw createDiskFullError(path);
      }
      chunks.push(new Uint8Array(bytes));
    },
    close: async () => {
      await fileCreation;
      await runCall(() => disk.writeFile(path, concatenateChunks(chunks)));
    },
  };
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

async function computeSha256(bytes: Uint8Array): Promise<string> {
  const digest = await crypto.subtle.digest('SHA-256', bytes.slice());
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

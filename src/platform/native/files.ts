import * as RNFS from '@dr.pogodin/react-native-fs';
import { File } from 'expo-file-system';

import type { FileSystem, FileWriter } from '../FileSystem';
import { convertPathToUri } from './fileUri';

function createFileWriter(path: string): FileWriter {
  const file = new File(convertPathToUri(path));
  file.create({ overwrite: true });
  const handle = file.open();
  return {
    writeBytes: (bytes) => handle.writeBytes(bytes),
    close: async () => handle.close(),
  };
}

// On Android, `File.write` ignores a short write, so a full disk would truncate the file silently.
async function writeFile(path: string, bytes: Uint8Array): Promise<void> {
  const writer = createFileWriter(path);
  try {
    writer.writeBytes(bytes);
  } finally {
    await writer.close();
  }
}

// Bytes go through expo-file-system, because react-native-fs passes them as Base64.
export const files: FileSystem = {
  documentDirectory: RNFS.DocumentDirectoryPath,
  cacheDirectory: RNFS.CachesDirectoryPath,
  createDirectory: (path) => RNFS.mkdir(path),
  listDirectory: (path) => RNFS.readdir(path),
  exists: (path) => RNFS.exists(path),
  readFile: async (path) => new File(convertPathToUri(path)).bytes(),
  writeFile,
  createFileWriter,
  copyFile: (sourcePath, targetPath) => RNFS.copyFile(sourcePath, targetPath),
  moveFile: (sourcePath, targetPath) => RNFS.moveFile(sourcePath, targetPath),
  getFileSize: async (path) => (await RNFS.stat(path)).size,
  computeSha256: (path) => RNFS.hash(path, 'sha256'),
  getFreeBytes: async () => (await RNFS.getFSInfo()).freeSpace,

  async deletePath(path) {
    if (await RNFS.exists(path)) {
      await RNFS.unlink(path);
    }
  },
};

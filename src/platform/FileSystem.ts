export interface FileWriter {
  writeBytes: (bytes: Uint8Array) => void;
  close: () => Promise<void>;
}

/** The app's private storage. Every path is absolute and has no URI scheme. */
export interface FileSystem {
  /** Can change between launches, so stored paths are relative to it. */
  documentDirectory: string;
  /** The system may empty it. Only files in it can be passed to the share sheet. */
  cacheDirectory: string;
  /** Creates missing parents; an existing directory is not an error. */
  createDirectory: (path: string) => Promise<void>;
  /** Resolves to the names of the directory's direct children. */
  listDirectory: (path: string) => Promise<string[]>;
  exists: (path: string) => Promise<boolean>;
  readFile: (path: string) => Promise<Uint8Array>;
  /** Replaces an existing file. A failure can leave a partial file. */
  writeFile: (path: string, bytes: Uint8Array) => Promise<void>;
  createFileWriter: (path: string) => FileWriter;
  /** `targetPath` must not exist. */
  copyFile: (sourcePath: string, targetPath: string) => Promise<void>;
  /** `targetPath` must not exist. */
  moveFile: (sourcePath: string, targetPath: string) => Promise<void>;
  /** Deletes a file or a whole directory; a missing path is not an error. */
  deletePath: (path: string) => Promise<void>;
  getFileSize: (path: string) => Promise<number>;
  /** Resolves to lower-case hexadecimal. */
  computeSha256: (path: string) => Promise<string>;
  getFreeBytes: () => Promise<number>;
}

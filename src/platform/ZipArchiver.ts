interface ZipRequest {
  /** Its children become the archive's top-level entries. */
  sourceDirectory: string;
  /** Must not exist. */
  targetPath: string;
  signal: AbortSignal;
  /** `fraction` is 0 to 1. */
  onProgress: (fraction: number) => void;
}

export interface ZipArchiver {
  /** Stores the files without compression. A failure can leave a partial archive. */
  zipDirectory: (request: ZipRequest) => Promise<void>;
}

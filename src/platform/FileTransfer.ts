export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  /** The absolute path that an upload reads or a download writes. */
  path: string;
  signal: AbortSignal;
  onProgress: (transferredBytes: number) => void;
}

interface UploadRequest extends TransferRequest {
  /** A background upload cannot be stopped when the device leaves Wi-Fi. */
  continuesInBackground: boolean;
}

/**
 * Streams files between disk and network. A call resolves for every HTTP status, and rejects on a
 * network error or when `signal` aborts.
 */
export interface FileTransfer {
  /** Sends the file as the raw body of a PUT. */
  uploadFile: (request: UploadRequest) => Promise<{ status: number; body: string }>;
  /** Sends the file as the `file` field of a multipart PUT. */
  uploadMultipart: (request: TransferRequest) => Promise<{ status: number; body: string }>;
  /** A failed download can leave a partial file. */
  downloadFile: (request: TransferRequest) => Promise<{ status: number }>;
}

import { File, UploadType, type UploadOptions, type UploadResult } from 'expo-file-system';

import type { FileTransfer, TransferRequest } from '../FileTransfer';
import { convertPathToUri } from './fileUri';

const HTTP_OK = 200;
// A download rejects on a status outside 2xx, with the status in the message only. Android writes
// the colon and iOS does not.
const DOWNLOAD_STATUS_PATTERN = /response has status:? (\d{3})/;

async function putFile(
  { url, headers, path, signal, onProgress }: TransferRequest,
  options: UploadOptions,
): Promise<UploadResult> {
  return new File(convertPathToUri(path)).upload(url, {
    ...options,
    httpMethod: 'PUT',
    headers,
    signal,
    onProgress: ({ bytesSent }) => onProgress(bytesSent),
  });
}

export const fileTransfer: FileTransfer = {
  uploadFile: (request) =>
    putFile(request, {
      uploadType: UploadType.BINARY_CONTENT,
      sessionType: request.continuesInBackground ? 'background' : 'foreground',
    }),

  uploadMultipart: (request) =>
    putFile(request, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      sessionType: 'foreground',
    }),

  async downloadFile({ url, headers, path, signal, onProgress }) {
    try {
      await File.downloadFileAsync(url, new File(convertPathToUri(path)), {
        headers,
        signal,
        idempotent: true,
        onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
      });
      return { status: HTTP_OK };
    } catch (error) {
      const match = DOWNLOAD_STATUS_PATTERN.exec(String(error));
      if (match === null) {
        throw error;
      }
      return { status: Number(match[1]) };
    }
  },
};

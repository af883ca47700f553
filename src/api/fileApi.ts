import { attempt } from 'es-toolkit';

import type { ServerPhoto } from '../domain/serverRecords';
import { type ApiClient, readJsonReply } from './ApiClient';
import { ApiError } from './ApiError';
import { convertPhotoResponse } from './recordConversion';
import { runTransfer, type TransferControls } from './runTransfer';

interface PhotoUpload extends TransferControls {
  photoId: string;
  path: string;
  continuesInBackground: boolean;
}

export interface PhotoDownload extends Partial<TransferControls> {
  photoId: string;
  size: 'original' | 'thumbnail';
}

/** Reads the reply of `FileTransfer.uploadFile` or `FileTransfer.uploadMultipart`. */
export function readUploadReply<Body>(
  client: ApiClient,
  { status, body }: { status: number; body: string },
): Promise<Body> {
  const [, data] = attempt((): unknown => JSON.parse(body));
  return readJsonReply(client, { status, data });
}

export async function uploadPhotoFile(
  client: ApiClient,
  upload: PhotoUpload,
): Promise<ServerPhoto> {
  const { photoId, path, continuesInBackground } = upload;
  const reply = await runTransfer(client.platform, upload, (controls) =>
    client.platform.fileTransfer.uploadFile({
      ...controls,
      url: `${client.serverUrl}/photos/${photoId}/file`,
      headers: { ...client.headers, 'Content-Type': 'image/jpeg' },
      path,
      continuesInBackground,
    }),
  );
  return convertPhotoResponse(await readUploadReply(client, reply));
}

export async function downloadPhotoFile(
  { platform, serverUrl, headers }: ApiClient,
  download: PhotoDownload,
  path: string,
): Promise<void> {
  const query = download.size === 'original' ? '' : `?size=${download.size}`;
  const url = `${serverUrl}/photos/${download.photoId}/file${query}`;
  const { status } = await runTransfer(platform, download, (controls) =>
    platform.fileTransfer.downloadFile({ ...controls, url, headers, path }),
  );
  // A download reports no error body, so a 401 is left for the next pull to confirm.
  if (status !== 200) {
    const message = `Download of photoId=${download.photoId} got status=${status}`;
    throw new ApiError(status === 404 ? 'photo_not_found' : 'server_error', message, status);
  }
}

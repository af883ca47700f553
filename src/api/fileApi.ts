import { attempt } from 'es-toolkit';

import type { ServerPhoto } from '../domain/sync/serverRecords';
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

/** `url` is relative to the server, and `path` is the file to write. */
export async function downloadServerFile(
  { platform, serverUrl, headers }: ApiClient,
  { url, path, ...transfer }: { url: string; path: string } & Partial<TransferControls>,
): Promise<void> {
  const { status } = await runTransfer(platform, transfer, (controls) =>
    platform.fileTransfer.downloadFile({ ...controls, url: serverUrl + url, headers, path }),
  );
  // A download reports no error body, so a 401 is left for the next pull to confirm.
  if (status !== 200) {
    const message = `Download of url=${url} got status=${status}`;
    throw new ApiError(status === 404 ? 'photo_not_found' : 'server_error', message, status);
  }
}

export function downloadPhotoFile(
  client: ApiClient,
  { photoId, size, ...transfer }: PhotoDownload,
  path: string,
): Promise<void> {
  const query = size === 'original' ? '' : `?size=${size}`;
  return downloadServerFile(client, { ...transfer, url: `/photos/${photoId}/file${query}`, path });
}

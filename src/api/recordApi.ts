import type { ServerRecords, SyncPage } from '../domain/sync/serverRecords';
import type { FolderChange, PhotoChange } from '../domain/sync/syncJob';
import { type ApiClient, requestJson, requestNoContent, type Schemas } from './ApiClient';
import {
  buildFolderRequest,
  buildPhotoRequest,
  convertFolderResponse,
  convertPhotoResponse,
} from './recordConversion';

export const MAX_VERIFIED_PHOTO_COUNT = 1000;

function wrapFolder(response: Schemas['FolderResponse']): ServerRecords {
  return { folders: [convertFolderResponse(response)], photos: [] };
}

function wrapPhoto(response: Schemas['PhotoResponse']): ServerRecords {
  return { folders: [], photos: [convertPhotoResponse(response)] };
}

export async function fetchFolder(client: ApiClient, folderId: string): Promise<ServerRecords> {
  return wrapFolder(await requestJson(client, { method: 'GET', url: `/folders/${folderId}` }));
}

export async function putFolder(client: ApiClient, change: FolderChange): Promise<ServerRecords> {
  const url = `/folders/${change.folder.id}`;
  const data = buildFolderRequest(change);
  return wrapFolder(await requestJson(client, { method: 'PUT', url, data }));
}

export async function fetchPhoto(client: ApiClient, photoId: string): Promise<ServerRecords> {
  return wrapPhoto(await requestJson(client, { method: 'GET', url: `/photos/${photoId}` }));
}

export async function putPhoto(client: ApiClient, change: PhotoChange): Promise<ServerRecords> {
  const url = `/photos/${change.photo.id}`;
  const data = buildPhotoRequest(change);
  return wrapPhoto(await requestJson(client, { method: 'PUT', url, data }));
}

export function deleteServerPhoto(client: ApiClient, photoId: string): Promise<void> {
  return requestNoContent(client, { method: 'DELETE', url: `/photos/${photoId}/file` });
}

/** Resolves to the SHA-256, by photo id, of each file that is on the server's disk. */
export async function fetchStoredHashes(
  client: ApiClient,
  photoIds: string[],
): Promise<Map<string, string>> {
  const { storedPhotos } = await requestJson<Schemas['VerifyPhotosResponse']>(client, {
    method: 'POST',
    url: '/photos/verify',
    data: { photoIds } satisfies Schemas['VerifyPhotosRequest'],
  });
  return new Map(storedPhotos.map(({ id, sha256 }) => [id, sha256]));
}

/** A null `since` starts at the beginning of the user's change log. */
export async function fetchSyncPage(client: ApiClient, since: string | null): Promise<SyncPage> {
  const page = await requestJson<Schemas['SyncResponse']>(client, {
    method: 'GET',
    url: '/sync',
    params: { since },
  });
  return {
    ...page,
    folders: page.folders.map(convertFolderResponse),
    photos: page.photos.map(convertPhotoResponse),
  };
}

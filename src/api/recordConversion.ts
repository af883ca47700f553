import { pick } from 'es-toolkit';

import type { ServerFolder, ServerPhoto } from '../domain/sync/serverRecords';
import type { FolderChange, PhotoChange } from '../domain/sync/syncJob';
import type { Schemas } from './ApiClient';
import { formatTimestamp, parseNullableTimestamp } from './timestamps';

export function convertFolderResponse(response: Schemas['FolderResponse']): ServerFolder {
  const { depth, ...fields } = response;
  return {
    ...fields,
    hiddenAncestorCount: fields.parentId === null ? depth - 1 : 0,
    createdAt: Date.parse(fields.createdAt),
    updatedAt: Date.parse(fields.updatedAt),
    deletedAt: parseNullableTimestamp(fields.deletedAt),
  };
}

export function convertPhotoResponse(response: Schemas['PhotoResponse']): ServerPhoto {
  return {
    ...response,
    takenAt: Date.parse(response.takenAt),
    uploadedAt: parseNullableTimestamp(response.uploadedAt),
    updatedAt: Date.parse(response.updatedAt),
  };
}

export function buildFolderRequest({
  folder,
  changedFields,
}: FolderChange): Schemas['FolderRequest'] {
  return {
    ...pick(folder, ['parentId', 'name', 'siteLat', 'siteLng', 'siteRadiusM']),
    createdAt: formatTimestamp(folder.createdAt),
    updatedAt: formatTimestamp(folder.updatedAt),
    deletedAt: folder.deletedAt === null ? null : formatTimestamp(folder.deletedAt),
    changedFields,
  };
}

export function buildPhotoRequest({ photo, changedFields }: PhotoChange): Schemas['PhotoRequest'] {
  return {
    ...pick(photo, ['folderId', 'tag', 'note', 'pairedPhotoId', 'markup']),
    ...pick(photo, ['utcOffsetMinutes', 'lat', 'lng', 'accuracyM', 'watermarked']),
    ...pick(photo, ['fileName', 'width', 'height', 'bytes', 'sha256']),
    takenAt: formatTimestamp(photo.takenAt),
    updatedAt: formatTimestamp(photo.updatedAt),
    changedFields,
  };
}

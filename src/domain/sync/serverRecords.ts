import { pick } from 'es-toolkit';

import type { EditableFolderFields, Folder } from '../folders/folder';
import type { EditablePhotoFields, Photo } from '../photos/photo';

export type ServerFolder = Omit<
  Folder,
  'isLocalOnly' | 'isRemovedOnServer' | 'lastUsedAt' | 'archivedAt'
>;
export type ServerPhoto = Omit<Photo, 'localPath' | 'thumbnailPath' | 'syncState' | 'deletedAt'>;

export interface ServerRecords {
  folders: ServerFolder[];
  photos: ServerPhoto[];
}

export interface SyncPage extends ServerRecords {
  removedFolderIds: string[];
  removedPhotoIds: string[];
  nextSince: string;
  hasMore: boolean;
}

/** `updatedAt` never goes back while an edit waits, so that the next edit is stamped after it. */
function keepPendingEdits<Entity extends { updatedAt: number }>(
  merged: Entity,
  local: Entity | undefined,
  pendingFields: (keyof Entity)[],
): Entity {
  if (local === undefined || pendingFields.length === 0) {
    return merged;
  }
  const updatedAt = Math.max(merged.updatedAt, local.updatedAt);
  return { ...merged, ...pick(local, pendingFields), updatedAt };
}

/** The server's values replace the phone's, except for the fields that have a waiting edit. */
export function mergeFolder(
  server: ServerFolder,
  local: Folder | undefined,
  pendingFields: (keyof EditableFolderFields)[],
): Folder {
  const merged: Folder = {
    ...server,
    isLocalOnly: false,
    isRemovedOnServer: false,
    lastUsedAt: local?.lastUsedAt ?? null,
    archivedAt: local?.archivedAt ?? null,
  };
  return keepPendingEdits(merged, local, pendingFields);
}

/** True when an upload's reply was lost, or when the server refused a "Cloud only" delete. */
export function isNewlyStored(server: ServerPhoto, local: Photo | undefined): boolean {
  return server.uploadedAt !== null && local?.uploadedAt === null;
}

export function mergePhoto(
  server: ServerPhoto,
  local: Photo | undefined,
  pendingFields: (keyof EditablePhotoFields)[],
): Photo {
  const merged: Photo = {
    localPath: local?.localPath ?? null,
    thumbnailPath: local?.thumbnailPath ?? null,
    syncState: isNewlyStored(server, local) ? 'synced' : (local?.syncState ?? 'cloudOnly'),
    deletedAt: null,
    ...server,
  };
  return keepPendingEdits(merged, local, pendingFields);
}

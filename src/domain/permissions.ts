import type { Actor } from './account/account';
import type { Folder } from './folders/folder';
import type { Photo } from './photos/photo';

// The server enforces these rules. The app applies them to explain a refusal while offline.

export function isFolderOwner(actor: Actor, { ownerId }: Pick<Folder, 'ownerId'>): boolean {
  return ownerId === null || ownerId === actor.userId;
}

export function isUploader(actor: Actor, { uploaderId }: Pick<Photo, 'uploaderId'>): boolean {
  return uploaderId === null || uploaderId === actor.userId;
}

/** Covers the name, the site and deletion. Crew see a shared folder as a root. */
export function canEditFolder(actor: Actor, folder: Folder): boolean {
  return isFolderOwner(actor, folder) || (folder.parentId !== null && !folder.isShared);
}

/** Covers moving the photo out of `folder` and deleting it from the cloud. */
export function canRemovePhoto(
  actor: Actor,
  photo: Pick<Photo, 'uploaderId'>,
  folder: Pick<Folder, 'ownerId'>,
): boolean {
  return isFolderOwner(actor, folder) || isUploader(actor, photo);
}

/** Another person's photo moves only between folders that the user owns. */
export function canMovePhoto(
  actor: Actor,
  photo: Pick<Photo, 'uploaderId'>,
  source: Pick<Folder, 'ownerId'>,
  target: Pick<Folder, 'ownerId'>,
): boolean {
  return canRemovePhoto(actor, photo, source) && canRemovePhoto(actor, photo, target);
}

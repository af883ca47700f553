import assert from 'node:assert/strict';

import type { DeleteScope } from '../../src/domain/deleteScopes';
import type { Folder } from '../../src/domain/folders/folder';
import type { Photo } from '../../src/domain/photos/photo';
import { type Placement, PlacementLog } from './PlacementLog';

/** One press of the shutter. Recovery and "Back up" give it new photo ids. */
export interface Shot {
  photographerEmail: string;
  /** False when the app was killed before the shutter returned. */
  isAcknowledged: boolean;
  /** Null until the photo is first seen. */
  sha256: string | null;
  /** The folders that it has been put in. */
  folderIds: Set<string | null>;
  /** The users on whose phones it has been seen. */
  holderEmails: Set<string>;
  deleteScopes: Set<DeleteScope>;
}

interface FolderHistory {
  parentIds: Set<string | null>;
  /** The owner, and whoever has accepted an invite. */
  viewerEmails: Set<string>;
  isCreatedByUser: boolean;
  /** For a recovery folder, the number of shots when it got its first link. */
  shotCountAtLink: number | null;
}

/**
 * What the users have asked for. It predicts no conflict's winner, so it holds for every order in
 * which the phones reach the server.
 */
export class LibraryModel {
  /** A shot's index is written to its UTC offset, which is in both its record and its JPEG. */
  readonly shots: Shot[] = [];
  readonly emailsByUserId = new Map<string | null, string>();
  readonly placementLog = new PlacementLog();
  private readonly historiesByFolderId = new Map<string | null, FolderHistory>();

  getShot({ utcOffsetMinutes }: Pick<Photo, 'utcOffsetMinutes'>): Shot {
    const shot = this.shots[utcOffsetMinutes];
    assert(shot, `No shot has index=${utcOffsetMinutes}`);
    return shot;
  }

  getFolderHistory(folderId: string | null): FolderHistory {
    const history = this.historiesByFolderId.get(folderId) ?? {
      parentIds: new Set(),
      viewerEmails: new Set(),
      isCreatedByUser: false,
      shotCountAtLink: null,
    };
    this.historiesByFolderId.set(folderId, history);
    return history;
  }

  /** Learns owners, holders and hashes, and what the app has put in the folders that it created itself. */
  recordLibrary(email: string, folders: Folder[], photos: Photo[]): void {
    for (const { id, ownerId, parentId } of folders) {
      const history = this.getFolderHistory(id);
      history.viewerEmails.add(this.emailsByUserId.get(ownerId) ?? '');
      if (!history.isCreatedByUser || !this.getFolderHistory(parentId).isCreatedByUser) {
        history.parentIds.add(parentId);
      }
    }
    for (const photo of photos) {
      const shot = this.getShot(photo);
      shot.sha256 ??= photo.sha256;
      shot.holderEmails.add(email);
      if (!this.getFolderHistory(photo.folderId).isCreatedByUser) {
        shot.folderIds.add(photo.folderId);
      }
    }
  }

  recordRecoveryFolderLink(folderId: string): void {
    this.getFolderHistory(folderId).shotCountAtLink ??= this.shots.length;
  }

  /** Without a user's choice, a record goes only to a folder that the app made and nobody shared. */
  canAppChoose({ recordKey, parentId }: Placement): boolean {
    const { isCreatedByUser, shotCountAtLink } = this.getFolderHistory(parentId);
    const isShotAfterLink =
      typeof recordKey === 'number' && recordKey >= (shotCountAtLink ?? Infinity);
    return !isCreatedByUser && !isShotAfterLink;
  }

  wasSharedWith(shot: Shot, email: string): boolean {
    // Iterating a Set also visits the ancestors that the loop adds.
    const folderIds = new Set(shot.folderIds);
    for (const folderId of folderIds) {
      const { parentIds, viewerEmails } = this.getFolderHistory(folderId);
      if (viewerEmails.has(email)) {
        return true;
      }
      parentIds.forEach((parentId) => folderIds.add(parentId));
    }
    return shot.photographerEmail === email;
  }
}

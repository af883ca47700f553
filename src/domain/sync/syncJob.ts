import type { ErrorCode } from '../AppError';
import type { EditableFolderFields, Folder } from '../folders/folder';
import type { EditablePhotoFields, Photo } from '../photos/photo';

export type SyncJobKind = 'upload' | 'metadata' | 'deleteCloud';
export type SyncJobState = 'queued' | 'running' | 'done' | 'failed';

/**
 * A record as it was when it changed, so that the server replays the phone's history in order.
 * An empty `changedFields` creates the record.
 */
export type RecordChange = FolderChange | PhotoChange;

export interface FolderChange {
  recordType: 'folder';
  folder: Folder;
  changedFields: (keyof EditableFolderFields)[];
}

export interface PhotoChange {
  recordType: 'photo';
  photo: Photo;
  changedFields: (keyof EditablePhotoFields)[];
}

export interface SyncJob {
  /** The position in the queue. */
  sequence: number;
  id: string;
  kind: SyncJobKind;
  /** Null for a folder's metadata job. */
  photoId: string | null;
  /** The folder itself, or the photo's folder when the job was queued. */
  folderId: string;
  /** Set for metadata jobs only. */
  change: RecordChange | null;
  state: SyncJobState;
  attempts: number;
  lastError: ErrorCode | null;
  nextAttemptAt: number;
  finishedAt: number | null;
}

export interface MetadataJob extends SyncJob {
  change: RecordChange;
}

export function isMetadataJob(job: SyncJob): job is MetadataJob {
  return job.change !== null;
}

export function getUploadPhotoIds(jobs: SyncJob[]): string[] {
  return jobs.flatMap(({ kind, photoId }) =>
    kind === 'upload' && photoId !== null ? photoId : [],
  );
}

export function isCreation({ changedFields }: RecordChange): boolean {
  return changedFields.length === 0;
}

export function isMove(change: RecordChange): boolean {
  return change.recordType === 'folder'
    ? change.changedFields.includes('parentId')
    : change.changedFields.includes('folderId');
}

export function isMoveInto(change: RecordChange, folderIds: string[]): boolean {
  const targetId = change.recordType === 'folder' ? change.folder.parentId : change.photo.folderId;
  return isMove(change) && targetId !== null && folderIds.includes(targetId);
}

export function isFolderDeletion(change: RecordChange): boolean {
  return change.recordType === 'folder' && change.changedFields.includes('deletedAt');
}

export function replaceParentId(change: RecordChange, parentId: string): RecordChange {
  return change.recordType === 'folder'
    ? { ...change, folder: { ...change.folder, parentId } }
    : { ...change, photo: { ...change.photo, folderId: parentId } };
}

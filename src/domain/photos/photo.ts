import type { Coordinates } from '../location/position';
import { assertMaxLength, normalizeText } from '../text';
import type { MarkupShape } from './markup';

export const MAX_NOTE_LENGTH = 500;

export const PHOTO_TAGS = ['before', 'after', 'none'] as const;
export type PhotoTag = (typeof PHOTO_TAGS)[number];
export type TagFilter = PhotoTag | 'all';

export type SyncState = 'local' | 'queued' | 'uploading' | 'synced' | 'failed' | 'cloudOnly';

/** The states in which a photo has an unfinished upload job. */
export const PENDING_UPLOAD_STATES: SyncState[] = ['queued', 'uploading', 'failed'];

/** The states in which the phone has the only copy. */
export const NOT_BACKED_UP_STATES: SyncState[] = ['local', ...PENDING_UPLOAD_STATES];

/** The fields that can change after capture and that sync with last-write-wins. */
export interface EditablePhotoFields {
  folderId: string;
  tag: PhotoTag;
  note: string;
  /** On an After photo, the Before photo that it matches. */
  pairedPhotoId: string | null;
  markup: MarkupShape[];
}

export interface Photo extends EditablePhotoFields {
  id: string;
  fileName: string;
  /** Relative to the document directory; null while the original is not on this phone. */
  localPath: string | null;
  /** Relative to the document directory; null until a pulled photo's thumbnail is downloaded. */
  thumbnailPath: string | null;
  cloudPath: string | null;
  takenAt: number;
  /** The offset where the photo was taken, in which `takenAt` is always shown. */
  utcOffsetMinutes: number;
  lat: number | null;
  lng: number | null;
  accuracyM: number | null;
  watermarked: boolean;
  width: number;
  height: number;
  bytes: number;
  sha256: string;
  /** Null until the first sign-in. */
  uploaderId: string | null;
  uploaderName: string | null;
  uploadedAt: number | null;
  syncState: SyncState;
  updatedAt: number;
  /** Hides the photo while the server has yet to confirm its deletion. */
  deletedAt: number | null;
}

export function parseNote(input: string): string {
  const note = normalizeText(input);
  assertMaxLength(note, MAX_NOTE_LENGTH, 'note_too_long');
  return note;
}

export function getPhotoCoordinates({ lat, lng }: Photo): Coordinates | null {
  return lat === null || lng === null ? null : { lat, lng };
}

export function isStoredOnServer({ syncState }: Pick<Photo, 'syncState'>): boolean {
  return syncState === 'synced' || syncState === 'cloudOnly';
}

export function isPendingUpload({ syncState }: Pick<Photo, 'syncState'>): boolean {
  return PENDING_UPLOAD_STATES.includes(syncState);
}

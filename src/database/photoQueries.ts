import { and, asc, eq, getTableColumns, isNull, type SQL } from 'drizzle-orm';
import { chunk, omit, pick } from 'es-toolkit';

import type { ExportPhoto } from '../domain/export/exportContent';
import { GUIDE_PHOTO_FIELDS, type GuidePhoto } from '../domain/photos/pairs';
import type { EditablePhotoFields, Photo, PhotoTag } from '../domain/photos/photo';
import { getSearchKey } from '../domain/searchText';
import { isOneOf, MAX_ROWS_PER_INSERT, selectRows, upsertRows } from './bulk';
import { getEditTime } from './editTime';
import type { Executor } from './openDatabase';
import { photos } from './schema';

export const PHOTO_COLUMNS = omit(getTableColumns(photos), ['noteSearchKey']);
const OLDEST_FIRST = [asc(photos.takenAt), asc(photos.id)];

/** Excludes the photos whose deletion waits for the server. */
export const IS_PHOTO_VISIBLE = isNull(photos.deletedAt);

/** Oldest first. */
async function selectVisiblePhotos(executor: Executor, ...conditions: SQL[]): Promise<Photo[]> {
  const query = executor
    .select(PHOTO_COLUMNS)
    .from(photos)
    .where(and(...conditions, IS_PHOTO_VISIBLE))
    .orderBy(...OLDEST_FIRST);
  return selectRows(executor, PHOTO_COLUMNS, query);
}

export function selectPhotosByIds(executor: Executor, photoIds: string[]): Promise<Photo[]> {
  return selectVisiblePhotos(executor, isOneOf(photos.id, photoIds));
}

export async function findPhoto(executor: Executor, photoId: string): Promise<Photo | null> {
  const [photo] = await selectPhotosByIds(executor, [photoId]);
  return photo ?? null;
}

/** The rows of `selectPhotosInFolders` with a third of the columns. */
export async function selectExportPhotos(
  executor: Executor,
  folderIds: string[],
): Promise<ExportPhoto[]> {
  const { id, folderId, tag, pairedPhotoId, bytes, localPath, thumbnailPath, watermarked, lat } =
    photos;
  return executor
    .select({ id, folderId, tag, pairedPhotoId, bytes, localPath, thumbnailPath, watermarked, lat })
    .from(photos)
    .where(and(isOneOf(folderId, folderIds), IS_PHOTO_VISIBLE))
    .orderBy(...OLDEST_FIRST);
}

export function selectPhotosInFolders(executor: Executor, folderIds: string[]): Promise<Photo[]> {
  return selectVisiblePhotos(executor, isOneOf(photos.folderId, folderIds));
}

export function selectPhotosByTag(
  executor: Executor,
  folderId: string,
  tag: PhotoTag,
): Promise<Photo[]> {
  return selectVisiblePhotos(executor, eq(photos.folderId, folderId), eq(photos.tag, tag));
}

/** The folder's Before photos, oldest first. */
export function selectBeforePhotos(executor: Executor, folderId: string): Promise<GuidePhoto[]> {
  const columns = pick(PHOTO_COLUMNS, GUIDE_PHOTO_FIELDS);
  const query = executor
    .select(columns)
    .from(photos)
    .where(and(eq(photos.folderId, folderId), eq(photos.tag, 'before'), IS_PHOTO_VISIBLE))
    .orderBy(...OLDEST_FIRST);
  return selectRows(executor, columns, query);
}

export function selectPhotosPairedWith(executor: Executor, photoIds: string[]): Promise<Photo[]> {
  return selectVisiblePhotos(executor, isOneOf(photos.pairedPhotoId, photoIds));
}

/** Includes the photos whose deletion waits for the server. */
export async function selectPhotoRows(executor: Executor, photoIds: string[]): Promise<Photo[]> {
  return executor.select(PHOTO_COLUMNS).from(photos).where(isOneOf(photos.id, photoIds));
}

function derivePhotoValues({ note }: Photo): { noteSearchKey: string } {
  // Most photos have no note, and normalising text is a native call.
  return { noteSearchKey: note === '' ? '' : getSearchKey(note) };
}

/** Inserts or replaces whole rows. */
export function savePhotos(executor: Executor, rows: Photo[]): Promise<void> {
  return upsertRows(executor, photos, rows, derivePhotoValues);
}

export async function insertPhotos(executor: Executor, newPhotos: Photo[]): Promise<void> {
  for (const batch of chunk(newPhotos, MAX_ROWS_PER_INSERT)) {
    const rows = batch.map((photo) => ({ ...photo, ...derivePhotoValues(photo) }));
    await executor.insert(photos).values(rows);
  }
}

/** Leaves `updatedAt` as it is. */
export async function updatePhotos(
  executor: Executor,
  photoIds: string[],
  values: Partial<Omit<Photo, 'note'>>,
): Promise<void> {
  await executor.update(photos).set(values).where(isOneOf(photos.id, photoIds));
}

/** Advances `updatedAt` and returns the edited rows. */
export async function applyPhotoEdit(
  executor: Executor,
  photoIds: string[],
  changes: Partial<EditablePhotoFields>,
  now: number,
): Promise<Photo[]> {
  const noteSearchKey = changes.note === undefined ? undefined : getSearchKey(changes.note);
  return executor
    .update(photos)
    .set({ ...changes, noteSearchKey, updatedAt: getEditTime(photos.updatedAt, now) })
    .where(and(isOneOf(photos.id, photoIds), IS_PHOTO_VISIBLE))
    .returning(PHOTO_COLUMNS);
}

export async function deletePhotoRows(executor: Executor, photoIds: string[]): Promise<void> {
  await executor.delete(photos).where(isOneOf(photos.id, photoIds));
}

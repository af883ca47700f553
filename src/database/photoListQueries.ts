import { and, count, desc, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { PhotoTotals } from '../domain/folders/folderSummary';
import { type Photo, type TagFilter } from '../domain/photos/photo';
import type { PhotoEntry } from '../domain/photos/photoSequence';
import { getSearchTerms } from '../domain/searchText';
import { selectRows } from './bulk';
import type { Executor } from './openDatabase';
import { IS_PHOTO_VISIBLE, PHOTO_COLUMNS } from './photoQueries';
import { photoCounts, photos } from './schema';

/** The photos directly in one folder, newest first. */
export interface PhotoList {
  folderId: string;
  tagFilter: TagFilter;
}

/** The last photo of the previous page. */
export type PhotoCursor = Pick<Photo, 'takenAt' | 'id'>;

const NEWEST_FIRST = [desc(photos.takenAt), desc(photos.id)];

function isInList({ folderId, tagFilter }: PhotoList): SQL | undefined {
  const hasTag = tagFilter === 'all' ? undefined : eq(photos.tag, tagFilter);
  return and(eq(photos.folderId, folderId), hasTag, IS_PHOTO_VISIBLE);
}

async function selectNewestPhotos(
  executor: Executor,
  condition: SQL | undefined,
  cursor: PhotoCursor | null,
  pageSize: number,
): Promise<Photo[]> {
  const isAfterCursor =
    cursor === null
      ? undefined
      : sql`(${photos.takenAt}, ${photos.id}) < (${cursor.takenAt}, ${cursor.id})`;
  return executor
    .select(PHOTO_COLUMNS)
    .from(photos)
    .where(and(condition, isAfterCursor))
    .orderBy(...NEWEST_FIRST)
    .limit(pageSize);
}

export function selectPhotoPage(
  executor: Executor,
  list: PhotoList,
  cursor: PhotoCursor | null,
  pageSize: number,
): Promise<Photo[]> {
  return selectNewestPhotos(executor, isInList(list), cursor, pageSize);
}

/** The photos of every folder whose note contains `query`, newest first. */
export function selectPhotosByNote(
  executor: Executor,
  query: string,
  cursor: PhotoCursor | null,
  pageSize: number,
): Promise<Photo[]> {
  // The literal '' lets SQLite use the partial index. Unlike LIKE, instr has no wildcards.
  const { noteSearchKey } = photos;
  const hasMatch = and(
    sql`${noteSearchKey} <> ''`,
    ...getSearchTerms(query).map((term) => sql`instr(${noteSearchKey}, ${term}) > 0`),
  );
  return selectNewestPhotos(executor, and(hasMatch, IS_PHOTO_VISIBLE), cursor, pageSize);
}

/** `day` is `yyyy-MM-dd` where each photo was taken. Without it, every day is included. */
export async function selectPhotoIds(
  executor: Executor,
  list: PhotoList,
  day?: string,
): Promise<string[]> {
  const captureDay = sql`date(${photos.takenAt} / 1000 + ${photos.utcOffsetMinutes} * 60, 'unixepoch')`;
  const rows = await executor
    .select({ id: photos.id })
    .from(photos)
    .where(and(isInList(list), day === undefined ? undefined : eq(captureDay, day)))
    .orderBy(...NEWEST_FIRST);
  return rows.map(({ id }) => id);
}

export async function selectPhotoEntries(
  executor: Executor,
  folderId: string,
): Promise<PhotoEntry[]> {
  const { id, takenAt, tag, syncState } = photos;
  return executor
    .select({ id, takenAt, tag, syncState })
    .from(photos)
    .where(isInList({ folderId, tagFilter: 'all' }))
    .orderBy(...NEWEST_FIRST);
}

export async function countPhotosByTag(
  executor: Executor,
  folderId: string,
): Promise<Record<TagFilter, number>> {
  const rows = await executor
    .select({ tag: photos.tag, photoCount: count() })
    .from(photos)
    .where(isInList({ folderId, tagFilter: 'all' }))
    .groupBy(photos.tag);
  const counts = { all: 0, before: 0, after: 0, none: 0 };
  for (const { tag, photoCount } of rows) {
    counts[tag] = photoCount;
    counts.all += photoCount;
  }
  return counts;
}

/** The totals of each folder's own photos. A folder without photos has no entry. */
export async function selectPhotoTotalsByFolder(
  executor: Executor,
): Promise<Map<string, PhotoTotals>> {
  // A subquery on `photos` shadows the outer query's, and reads one entry of photos_by_folder.
  const coverRowId = executor
    .select({ rowId: sql`rowid` })
    .from(photos)
    .where(and(eq(photos.folderId, photoCounts.folderId), IS_PHOTO_VISIBLE))
    .orderBy(...NEWEST_FIRST)
    .limit(1);
  const columns = {
    ...getTableColumns(photoCounts),
    ...pick(PHOTO_COLUMNS, ['id', 'thumbnailPath', 'takenAt', 'utcOffsetMinutes']),
  };
  const query = executor
    .select(columns)
    .from(photoCounts)
    .innerJoin(photos, sql`${photos}.rowid = ${coverRowId}`);
  const totalsByFolderId = new Map<string, PhotoTotals>();
  for (const row of await selectRows(executor, columns, query)) {
    const { photoCount, pendingUploadCount, id, thumbnailPath, takenAt, utcOffsetMinutes } = row;
    const cover = { id, thumbnailPath, takenAt, utcOffsetMinutes };
    totalsByFolderId.set(row.folderId, { photoCount, pendingUploadCount, cover });
  }
  return totalsByFolderId;
}

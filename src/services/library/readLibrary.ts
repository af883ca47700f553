import { selectFolders, selectFolderTree } from '../../database/folderQueries';
import {
  countPhotosByTag,
  type PhotoCursor,
  type PhotoList,
  selectPhotoEntries,
  selectPhotoIds,
  selectPhotoPage,
  selectPhotosByNote,
  selectPhotoTotalsByFolder,
} from '../../database/photoListQueries';
import {
  selectExportPhotos,
  selectPhotosByIds,
  selectPhotosInFolders,
} from '../../database/photoQueries';
import type { ExportPhoto } from '../../domain/export/exportContent';
import { type FolderSummary, summarizeFolders } from '../../domain/folders/folderSummary';
import { getSubtree } from '../../domain/folders/folderTree';
import type { Photo, TagFilter } from '../../domain/photos/photo';
import type { PhotoEntry } from '../../domain/photos/photoSequence';
import { getIds } from '../../domain/records';
import type { ServiceContext } from '../ServiceContext';

const PHOTO_PAGE_SIZE = 120;

export interface PhotoPage {
  photos: Photo[];
  /** Null on the last page. */
  nextCursor: PhotoCursor | null;
}

function buildPhotoPage(photos: Photo[]): PhotoPage {
  return { photos, nextCursor: photos[PHOTO_PAGE_SIZE - 1] ?? null };
}

export async function listFolderSummaries({ database }: ServiceContext): Promise<FolderSummary[]> {
  const folders = await selectFolders(database.reader);
  return summarizeFolders(folders, await selectPhotoTotalsByFolder(database.reader));
}

export async function getPhotoPage(
  { database }: ServiceContext,
  list: PhotoList,
  cursor: PhotoCursor | null,
): Promise<PhotoPage> {
  return buildPhotoPage(await selectPhotoPage(database.reader, list, cursor, PHOTO_PAGE_SIZE));
}

export async function searchNotes(
  { database }: ServiceContext,
  query: string,
  cursor: PhotoCursor | null,
): Promise<PhotoPage> {
  return buildPhotoPage(await selectPhotosByNote(database.reader, query, cursor, PHOTO_PAGE_SIZE));
}

export async function findNewestPhoto(
  { database }: ServiceContext,
  folderId: string,
): Promise<Photo | null> {
  const [photo] = await selectPhotoPage(database.reader, { folderId, tagFilter: 'all' }, null, 1);
  return photo ?? null;
}

export function listPhotoIds(
  { database }: ServiceContext,
  list: PhotoList,
  day?: string,
): Promise<string[]> {
  return selectPhotoIds(database.reader, list, day);
}

export function listPhotoEntries(
  { database }: ServiceContext,
  folderId: string,
): Promise<PhotoEntry[]> {
  return selectPhotoEntries(database.reader, folderId);
}

export function getTagCounts(
  { database }: ServiceContext,
  folderId: string,
): Promise<Record<TagFilter, number>> {
  return countPhotosByTag(database.reader, folderId);
}

/** Oldest first. An id without a visible photo is left out. */
export function getPhotos({ database }: ServiceContext, photoIds: string[]): Promise<Photo[]> {
  return selectPhotosByIds(database.reader, photoIds);
}

/** The photos of the folder and its descendants, oldest first. */
export async function listSubtreePhotos(
  { database }: ServiceContext,
  folderId: string,
): Promise<Photo[]> {
  const tree = await selectFolderTree(database.reader);
  return selectPhotosInFolders(database.reader, getIds(getSubtree(tree, folderId)));
}

export function listExportPhotos(
  { database }: ServiceContext,
  folderIds: string[],
): Promise<ExportPhoto[]> {
  return selectExportPhotos(database.reader, folderIds);
}

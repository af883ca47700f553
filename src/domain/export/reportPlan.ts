import { chunk, groupBy } from 'es-toolkit';

import { getFolderPath, getSubtree } from '../folders/folderTree';
import type { Size } from '../geometry';
import { excludePairedPhotos } from '../photos/pairs';
import type { Photo } from '../photos/photo';
import type { ExportContent, ExportPhoto } from './exportContent';
import type { ExportOptions } from './exportOptions';
import { findReportPairs } from './reportPairs';

const A4_SIZE = { width: 595.28, height: 841.89 };
const LETTER_SIZE = { width: 612, height: 792 };
const LETTER_COUNTRY_CODES = ['US', 'CA'];

export interface ReportEntry<Item = Photo> {
  photo: Item;
  /** Counts from 1 through the whole report. */
  photoNumber: number;
}

export interface PhotoPagePlan<Item = Photo> {
  /** From the exported folder down to the folder of this page. */
  folderNames: string[];
  entries: ReportEntry<Item>[];
}

export interface ReportPlan<Item = Photo> {
  /** The pages after the title page. */
  photoPages: PhotoPagePlan<Item>[];
  pairCount: number;
}

/**
 * Each folder starts a new page with its pairs, so a pair is never split when a page holds 2 or 4
 * photos. A pair whose photos are in two folders goes with its After photo.
 */
export function planReport<Item extends ExportPhoto>(
  { root, tree, photos }: ExportContent<Item>,
  { photosPerPage, pairsPhotos }: Pick<ExportOptions, 'photosPerPage' | 'pairsPhotos'>,
): ReportPlan<Item> {
  const pairs = pairsPhotos ? findReportPairs(photos) : [];
  const unpairedPhotos = excludePairedPhotos(photos, pairs);
  const pairsByFolderId = groupBy(pairs, ({ after }) => after.folderId);
  const unpairedByFolderId = groupBy(unpairedPhotos, ({ folderId }) => folderId);

  const photoPages: PhotoPagePlan<Item>[] = [];
  let nextNumber = 1;
  for (const { id } of getSubtree(tree, root.id)) {
    const folderNames = getFolderPath(tree, id).map(({ name }) => name);
    const folderEntries = (pairsByFolderId[id] ?? [])
      .flatMap(({ before, after }) => [before, after])
      .concat(unpairedByFolderId[id] ?? [])
      .map((photo, index) => ({ photo, photoNumber: nextNumber + index }));
    nextNumber += folderEntries.length;
    for (const entries of chunk(folderEntries, photosPerPage)) {
      photoPages.push({ folderNames, entries });
    }
  }
  return { photoPages, pairCount: pairs.length };
}

/** The newest After photo, because a cover shows finished work, or else the newest photo. */
export function selectCoverPhoto<Item extends Photo>(photos: Item[]): Item | undefined {
  return photos.filter(({ tag }) => tag === 'after').at(-1) ?? photos.at(-1);
}

/** In points. */
export function getPaperSize(countryCode: string): Size {
  return LETTER_COUNTRY_CODES.includes(countryCode) ? LETTER_SIZE : A4_SIZE;
}

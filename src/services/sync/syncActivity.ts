import { readAppState } from '../../database/appStateQueries';
import { measurePhotosInStates, type PhotoVolume } from '../../database/photoStorageQueries';
import {
  countDelayedJobs,
  countSyncActivityItems,
  countUnfinishedJobs,
  selectSyncActivityPage,
  type SyncActivityFilter,
  type SyncActivityItem,
} from '../../database/syncActivityQueries';
import type { ServiceContext } from '../ServiceContext';

const PAGE_SIZE = 50;

export interface SyncActivityPage {
  items: SyncActivityItem[];
  /** Null on the last page. */
  nextOffset: number | null;
}

export interface SyncSummary {
  itemCounts: Record<SyncActivityFilter, number>;
  /** The photos that are queued or uploading. */
  activeUpload: PhotoVolume;
  /** The photos that have no job until the user chooses "Back up". */
  localPhotoCount: number;
  /** Also counts the edits that the list leaves out. */
  unfinishedJobCount: number;
  delayedJobCount: number;
}

export async function getSyncActivityPage(
  { database }: ServiceContext,
  filter: SyncActivityFilter,
  offset: number,
): Promise<SyncActivityPage> {
  const items = await selectSyncActivityPage(database.reader, filter, offset, PAGE_SIZE);
  return { items, nextOffset: items.length === PAGE_SIZE ? offset + PAGE_SIZE : null };
}

export async function getSyncSummary({ database }: ServiceContext): Promise<SyncSummary> {
  return {
    itemCounts: await countSyncActivityItems(database.reader),
    activeUpload: await measurePhotosInStates(database.reader, ['queued', 'uploading']),
    localPhotoCount: (await measurePhotosInStates(database.reader, ['local'])).photoCount,
    unfinishedJobCount: await countUnfinishedJobs(database.reader),
    delayedJobCount: await countDelayedJobs(database.reader),
  };
}

/** False until this phone receives the first page of the current account's records. */
export async function hasPulledLibrary({ database }: ServiceContext): Promise<boolean> {
  return (await readAppState(database.reader, 'syncCursor')) !== null;
}

import { millisecondsInDay } from 'date-fns/constants';
import { sumBy } from 'es-toolkit';

import {
  markReleasablePhotos,
  measureReleasablePhotos,
  type PhotoVolume,
  selectStorageTotals,
  type StorageTotals,
} from '../../../database/photoStorageQueries';
import type { ServiceContext } from '../../ServiceContext';
import { pullChanges } from '../records/pullChanges';
import { releaseOriginals } from './releaseOriginals';

function getAgeLimit({ platform }: ServiceContext, minAgeDays: number): number {
  return platform.clock.getTime() - minAgeDays * millisecondsInDay;
}

export function getStorageTotals({ database }: ServiceContext): Promise<StorageTotals> {
  return selectStorageTotals(database.reader);
}

/** What `freeUpSpace` would remove from the phone. */
export function getFreeableSpace(
  context: ServiceContext,
  minAgeDays: number,
): Promise<PhotoVolume> {
  return measureReleasablePhotos(context.database.reader, getAgeLimit(context, minAgeDays));
}

/** "This device only" for the synced photos older than `minAgeDays`. Resolves to what it freed. */
export function freeUpSpace(context: ServiceContext, minAgeDays: number): Promise<PhotoVolume> {
  return context.syncRuntime.recordMutex.runExclusive(async () => {
    // Without a connection this rejects before anything has changed.
    await pullChanges(context);
    await context.database.runTransaction((transaction) =>
      markReleasablePhotos(transaction, getAgeLimit(context, minAgeDays)),
    );
    const photos = await releaseOriginals(context);
    return { photoCount: photos.length, bytes: sumBy(photos, ({ bytes }) => bytes) };
  });
}

import type { StorageTotals } from '../../database/photoStorageQueries';

export const STORAGE_CATEGORIES = ['backedUp', 'notBackedUp', 'cloudOnly'] as const;

type StorageCategory = (typeof STORAGE_CATEGORIES)[number];

/** In bytes. `backedUp` and `notBackedUp` add up to what is on the phone. */
export function getStorageBreakdown({
  onDevice,
  notBackedUp,
  cloudOnly,
}: StorageTotals): Record<StorageCategory, number> {
  return {
    backedUp: onDevice.bytes - notBackedUp.bytes,
    notBackedUp: notBackedUp.bytes,
    cloudOnly: cloudOnly.bytes,
  };
}

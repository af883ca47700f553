import { useStore } from 'zustand';

import { useServiceContext } from './useServiceContext';

/** From 0 to 1 while the photo's original uploads or downloads, otherwise null. */
export function useTransferProgress(photoId: string): number | null {
  return useStore(useServiceContext().transferStore, (progress) => progress[photoId] ?? null);
}

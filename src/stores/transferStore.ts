import { omit } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Photo } from '../domain/photos/photo';

/** From 0 to 1, by photo id, for each running upload or download of an original. */
type TransferProgress = Record<string, number>;

export interface TransferStore extends StoreApi<TransferProgress> {
  /** Publishes the progress that `transfer` reports, until it settles. */
  trackTransfer: <Result>(
    photo: Pick<Photo, 'id' | 'bytes'>,
    transfer: (onProgress: (transferredBytes: number) => void) => Promise<Result>,
  ) => Promise<Result>;
}

export function createTransferStore(): TransferStore {
  const store = createStore<TransferProgress>(() => ({}));

  return {
    ...store,
    async trackTransfer({ id, bytes }, transfer) {
      store.setState({ [id]: 0 });
      try {
        return await transfer((transferredBytes) => {
          // Progress events are throttled, so one can arrive after the transfer has settled.
          if (id in store.getState()) {
            store.setState({ [id]: Math.min(1, transferredBytes / bytes) });
          }
        });
      } finally {
        store.setState((progress) => omit(progress, [id]), true);
      }
    },
  };
}

import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

const CONCURRENT_UPLOAD_COUNT = 2;

/** The sync engine's state in this process. Everything durable is in the database. */
export interface SyncRuntime {
  /** Held for each pull and record request, so that an older reply never overwrites a newer one. */
  recordMutex: Mutex;
  isPullRequested: boolean;
  isBusinessSyncRequested: boolean;
  /** The recovery folder that has been created since `syncRecords` last ended. */
  newRecoveryFolderId: string | null;
  /** One for each upload worker. */
  uploadMutexes: Mutex[];
  uploadControllersByJobId: Map<string, AbortController>;
  thumbnailMutex: Mutex;
  /** One entry for each placeholder on screen, so an id can occur twice. */
  thumbnailRequests: StoreApi<{ id: string }[]>;
  /** Skipped until the next retry timer, reconnect or refresh. */
  failedThumbnailIds: Set<string>;
}

export function createSyncRuntime(): SyncRuntime {
  return {
    recordMutex: new Mutex(),
    isPullRequested: false,
    isBusinessSyncRequested: false,
    newRecoveryFolderId: null,
    uploadMutexes: Array.from({ length: CONCURRENT_UPLOAD_COUNT }, () => new Mutex()),
    uploadControllersByJobId: new Map(),
    thumbnailMutex: new Mutex(),
    thumbnailRequests: createStore<{ id: string }[]>(() => []),
    failedThumbnailIds: new Set(),
  };
}

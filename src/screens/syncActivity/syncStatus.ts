import type { SyncSummary } from '../../services/sync/syncActivity';
import type { SyncBlocker } from '../../services/sync/syncConditions';

export type SyncStatus =
  | 'uploading'
  | 'syncing'
  | 'offline'
  | 'waitingForWifi'
  | 'serverUnavailable'
  | 'retrying'
  | 'failed'
  | 'idle'
  | 'backedUp';

interface SyncConditions {
  blocker: SyncBlocker | null;
  hasPullError: boolean;
}

export function getSyncStatus(
  { itemCounts, activeUpload, localPhotoCount, unfinishedJobCount, delayedJobCount }: SyncSummary,
  { blocker, hasPullError }: SyncConditions,
): SyncStatus {
  if (unfinishedJobCount === 0) {
    return localPhotoCount === 0 ? 'backedUp' : 'idle';
  }
  if (unfinishedJobCount === itemCounts.failed) {
    return 'failed';
  }
  if (blocker === 'offline' || blocker === 'waitingForWifi') {
    return blocker;
  }
  if (hasPullError && itemCounts.running === 0) {
    return 'serverUnavailable';
  }
  if (delayedJobCount > 0 && itemCounts.running === 0) {
    return 'retrying';
  }
  return activeUpload.photoCount > 0 ? 'uploading' : 'syncing';
}

/** The uploads since the queue was last empty. */
export interface UploadBatch {
  uploadedBytes: number;
  remainingBytes: number;
}

export function advanceUploadBatch(batch: UploadBatch, remainingBytes: number): UploadBatch {
  const finishedBytes = Math.max(0, batch.remainingBytes - remainingBytes);
  const uploadedBytes = remainingBytes === 0 ? 0 : batch.uploadedBytes + finishedBytes;
  return { uploadedBytes, remainingBytes };
}

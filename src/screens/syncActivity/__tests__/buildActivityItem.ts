import { randomUUID } from 'node:crypto';

import { buildPhoto } from '../../../../dev/testing/builders';
import type { SyncActivityItem } from '../../../database/syncActivityQueries';

export function buildActivityItem(overrides: Partial<SyncActivityItem> = {}): SyncActivityItem {
  const photo = buildPhoto();
  return {
    id: randomUUID(),
    kind: 'upload',
    state: 'queued',
    photoId: photo.id,
    photo,
    folderName: 'Kitchen Refit',
    attempts: 0,
    lastError: null,
    nextAttemptAt: 0,
    finishedAt: null,
    ...overrides,
  };
}

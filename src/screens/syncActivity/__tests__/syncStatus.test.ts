import type { SyncSummary } from '../../../services/sync/syncActivity';
import { advanceUploadBatch, getSyncStatus } from '../syncStatus';

const ONLINE = { blocker: null, hasPullError: false };
const OFFLINE = { blocker: 'offline', hasPullError: false } as const;
const SERVER_DOWN = { blocker: null, hasPullError: true };

function buildSummary({
  queued = 0,
  running = 0,
  failed = 0,
  edits = 0,
  local = 0,
  delayed = 0,
}): SyncSummary {
  const all = queued + running + failed;
  return {
    itemCounts: { all, queued, running, failed, done: 0 },
    activeUpload: { photoCount: queued + running, bytes: queued + running },
    localPhotoCount: local,
    unfinishedJobCount: all + edits,
    delayedJobCount: delayed,
  };
}

describe('getSyncStatus', () => {
  it.each([
    ['backedUp', {}, ONLINE],
    ['backedUp', {}, OFFLINE],
    ['idle', { local: 1 }, ONLINE],
    ['syncing', { edits: 1 }, ONLINE],
    ['uploading', { queued: 1, failed: 1 }, ONLINE],
    ['uploading', { running: 1 }, SERVER_DOWN],
    ['uploading', { queued: 1, delayed: 1, running: 1 }, ONLINE],
    ['retrying', { queued: 1, delayed: 1 }, ONLINE],
    ['failed', { failed: 1 }, ONLINE],
    ['offline', { edits: 1 }, OFFLINE],
    ['waitingForWifi', { queued: 1 }, { ...ONLINE, blocker: 'waitingForWifi' } as const],
    ['serverUnavailable', { queued: 1 }, SERVER_DOWN],
  ])('is %s for counts=%j and conditions=%j', (expected, counts, conditions) => {
    expect(getSyncStatus(buildSummary(counts), conditions)).toBe(expected);
  });
});

describe('advanceUploadBatch', () => {
  const batch = { uploadedBytes: 100, remainingBytes: 300 };

  it('counts the bytes that left the queue as uploaded', () => {
    expect(advanceUploadBatch(batch, 50)).toEqual({ uploadedBytes: 350, remainingBytes: 50 });
  });

  it('keeps the uploaded bytes when a photo joins the queue', () => {
    expect(advanceUploadBatch(batch, 400)).toEqual({ uploadedBytes: 100, remainingBytes: 400 });
  });

  it('resets when the queue is empty', () => {
    expect(advanceUploadBatch(batch, 0)).toEqual({ uploadedBytes: 0, remainingBytes: 0 });
  });
});

import {
  captureTestPhoto,
  pressShutter,
  waitForCaptureQueue,
} from '../../../../dev/testing/captureTestPhoto';
import { createTestDevice } from '../../../../dev/testing/createTestDevice';
import { writeAppState } from '../../../database/appStateQueries';
import { selectCaptures } from '../../../database/captureQueries';
import { findFolder } from '../../../database/folderQueries';
import { photos, syncJobs } from '../../../database/schema';
import { selectSyncNoticeTotals } from '../../../database/syncNoticeQueries';
import { deleteFolder } from '../../library/deleteFolder';
import { createFolder } from '../../library/editFolders';
import { getOriginalPath, resolvePath } from '../../library/photoPaths';
import { createServiceContext } from '../../ServiceContext';
import { deleteFailedCaptures, retryFailedCaptures, startCaptureQueue } from '../captureQueue';

let device;
let context;
let folderId;

async function installApp() {
  device = createTestDevice();
  await relaunchApp();
  folderId = await createFolder(context, { parentId: null, name: 'Kitchen Refit' });
}

async function relaunchApp(options = {}) {
  context = await createServiceContext(device.relaunchApp(options));
  await startCaptureQueue(context);
  await waitForCaptureQueue(context);
}

/** Presses the shutter, runs `interrupt` before processing starts, then lets the queue run. */
async function captureAround(interrupt) {
  await context.captureStore.mutex.runExclusive(async () => {
    await pressShutter(device, context, { folderId });
    await interrupt();
  });
  await waitForCaptureQueue(context);
}

const selectRows = (table) => context.database.reader.select().from(table);
const listCaptureIds = () => context.captureStore.getState().captures.map(({ id }) => id);
const listErrorCodes = () =>
  context.captureStore.getState().captures.map(({ error }) => error?.code);
const listDirectories = () => device.listFiles().map((path) => path.split('/').at(-2));

beforeEach(installApp);

describe('a killed app', () => {
  it('shows the photo at the next launch, with the facts of the shutter', async () => {
    jest.spyOn(device.platform.clock, 'getTime').mockReturnValue(1_700_000_000_000);
    await context.captureStore.mutex.acquire();
    const id = await pressShutter(device, context, { folderId, tag: 'after' });

    await relaunchApp({ storageRoot: '/data/updated' });

    expect(await selectRows(photos)).toMatchObject([
      { id, folderId, tag: 'after', takenAt: 1_700_000_000_000, watermarked: true },
    ]);
  });

  /** Resolves to true once the app has been killed at the start of its n-th storage call. */
  function killAtStorageCall(callNumber) {
    const { files, sqlConnection } = device.platform;
    const fileMethods = ['moveFile', 'readFile', 'writeFile', 'computeSha256', 'deletePath'];
    const methods = [[sqlConnection, 'execute'], ...fileMethods.map((name) => [files, name])];
    let callCount = 0;
    return new Promise((resolve) => {
      for (const [target, name] of methods) {
        const callOriginal = target[name];
        target[name] = (...parameters) => {
          callCount += 1;
          if (callCount === callNumber) {
            device.killApp();
            resolve(true);
          }
          return callOriginal(...parameters);
        };
      }
    });
  }

  it('loses and duplicates nothing, whichever storage call the kill interrupts', async () => {
    const outcomes = new Set();
    for (let callNumber = 1, wasKilled = true; wasKilled; callNumber += 1) {
      await installApp();
      device.relaunchApp();
      const kill = killAtStorageCall(callNumber);
      const capture = createServiceContext(device.platform)
        .then((killedContext) => captureTestPhoto(device, killedContext, { folderId }))
        .then(() => false);
      wasKilled = await Promise.race([kill, capture]);
      const wasFileStored = listDirectories().some((directory) => directory !== 'tmp');

      await relaunchApp();

      const uploads = (await selectRows(syncJobs)).filter(({ kind }) => kind === 'upload');
      const savedPhotos = await selectRows(photos);
      expect(savedPhotos).toHaveLength(wasFileStored ? 1 : 0);
      expect(uploads).toHaveLength(savedPhotos[0]?.syncState === 'queued' ? 1 : 0);
      expect(listDirectories().filter((directory) => directory !== 'tmp')).toEqual(
        wasFileStored ? ['photos', 'thumbnails'] : [],
      );
      expect(await selectCaptures(context.database.reader)).toEqual([]);
      outcomes.add(savedPhotos[0]?.syncState ?? 'notTaken');
    }

    expect(outcomes).toEqual(new Set(['notTaken', 'local', 'queued']));
  });
});

describe('a file that crashes the decoder', () => {
  async function crashAtLaunch() {
    const platform = device.relaunchApp();
    const crash = new Promise((resolve) => {
      platform.imageProcessor.runSkiaTask = () => new Promise(() => resolve(device.killApp()));
    });
    await startCaptureQueue(await createServiceContext(platform));
    await crash;
  }

  beforeEach(async () => {
    await context.captureStore.mutex.acquire();
    await pressShutter(device, context, { folderId });
    await crashAtLaunch();
    await crashAtLaunch();
    await relaunchApp();
  });

  it('is kept, but not decoded, at the launch after the second crash', () => {
    expect(listErrorCodes()).toEqual(['capture_failed']);
    expect(listDirectories()).toEqual(['captures']);
  });

  it('is not decoded when the app returns to the foreground', async () => {
    device.state.setState({ isInForeground: false });
    device.state.setState({ isInForeground: true });
    await waitForCaptureQueue(context);

    expect(listErrorCodes()).toEqual(['capture_failed']);
  });

  it('is decoded when the user retries it', async () => {
    await retryFailedCaptures(context, 'manual');

    expect(await selectRows(photos)).toMatchObject([{ folderId }]);
  });

  it('is deleted on request, with the file that an attempt had written', async () => {
    const { files } = context.platform;
    const [id] = listCaptureIds();
    await files.writeFile(resolvePath(files, getOriginalPath(id)), Uint8Array.of(0xff));

    await deleteFailedCaptures(context, [id]);

    expect(await selectCaptures(context.database.reader)).toEqual([]);
    expect(device.listFiles()).toEqual([]);
  });

  it('is not deleted once a retry has saved it', async () => {
    const captureIds = listCaptureIds();
    void retryFailedCaptures(context, 'manual');

    await deleteFailedCaptures(context, captureIds);

    expect(listDirectories()).toEqual(['photos', 'thumbnails']);
  });
});

describe('a full disk', () => {
  it('refuses the third shot and leaves two photos and no partial file or row', async () => {
    await captureTestPhoto(device, context, { folderId });
    await captureTestPhoto(device, context, { folderId });
    device.state.setState({ isDiskFull: true });

    await expect(pressShutter(device, context, { folderId })).rejects.toMatchObject({
      code: 'storage_full',
    });

    expect(await selectRows(photos)).toHaveLength(2);
    expect(await selectCaptures(context.database.reader)).toEqual([]);
    expect(listDirectories()).toEqual(['photos', 'photos', 'thumbnails', 'thumbnails']);
  });

  it('keeps only the raw file of a capture that it could not process', async () => {
    await captureAround(() => device.state.setState({ isDiskFull: true }));

    expect(listErrorCodes()).toEqual(['storage_full']);
    expect(listDirectories()).toEqual(['captures']);
    expect(await selectRows(photos)).toEqual([]);
  });

  it('processes that capture when the user returns from freeing space', async () => {
    await captureAround(() => device.state.setState({ isDiskFull: true, isInForeground: false }));

    device.state.setState({ isDiskFull: false, isInForeground: true });
    await waitForCaptureQueue(context);

    expect(await selectRows(photos)).toMatchObject([{ folderId }]);
    expect(listErrorCodes()).toEqual([]);
  });

  it('keeps that capture when another one is deleted', async () => {
    await captureAround(() => device.state.setState({ isDiskFull: true }));

    await deleteFailedCaptures(context, ['another-capture']);

    expect(listDirectories()).toEqual(['captures']);
  });

  it('recovers a shot whose row could not be written', async () => {
    jest.spyOn(context.database, 'runTransaction').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    const id = await pressShutter(device, context, { folderId });

    await retryFailedCaptures(context, 'manual');

    expect(await selectRows(photos)).toMatchObject([{ id, syncState: 'local' }]);
  });
});

describe('an undecodable JPEG', () => {
  beforeEach(async () => {
    const { cameraScene } = device.state.getState();
    device.state.setState({ cameraScene: Uint8Array.of(0xff, 0xd8, 0x00) });
    await captureAround(() => device.state.setState({ cameraScene }));
  });

  it('does not block the next photo', async () => {
    expect(await captureTestPhoto(device, context, { folderId })).toMatchObject({ folderId });
  });

  it('is kept and reported again after each restart', async () => {
    await relaunchApp();
    await relaunchApp();

    expect(listErrorCodes()).toEqual(['capture_undecodable']);
    expect(listDirectories()).toEqual(['captures']);
  });

  it('is deleted on request', async () => {
    await deleteFailedCaptures(context, listCaptureIds());

    expect(listErrorCodes()).toEqual([]);
    expect(device.listFiles()).toEqual([]);
  });
});

describe('a change between the shutter and processing', () => {
  function storeAccount(userId) {
    const account = { serverUrl: 'https://example.com', user: { id: userId, displayName: userId } };
    return context.database.runTransaction((transaction) =>
      writeAppState(transaction, 'account', account),
    );
  }

  async function expectRecoveredPhoto() {
    const [photo] = await selectRows(photos);
    expect(photo.syncState).toBe('local');
    expect(await findFolder(context.database.reader, photo.folderId)).toMatchObject({
      name: 'Recovered photos',
    });
    expect((await selectRows(syncJobs)).filter(({ photoId }) => photoId !== null)).toEqual([]);
  }

  it('keeps the photo on the phone when its folder was deleted', async () => {
    await captureAround(() =>
      deleteFolder(context, { folderId, scope: 'both', confirmedPhotoIds: [] }),
    );

    await expectRecoveredPhoto();
  });

  it('tells the user where a recovered photo is', async () => {
    await captureAround(() =>
      deleteFolder(context, { folderId, scope: 'both', confirmedPhotoIds: [] }),
    );

    expect(await selectSyncNoticeTotals(context.database.reader)).toMatchObject([
      { kind: 'photoRecovered', name: 'Recovered photos', count: 1 },
    ]);
  });

  it("does not queue one account's photo for the next account", async () => {
    await storeAccount('sam');

    await captureAround(() => storeAccount('dana'));

    await expectRecoveredPhoto();
  });

  it('queues the photo for the first account that signs in', async () => {
    await captureAround(() => storeAccount('sam'));

    expect(await selectRows(photos)).toMatchObject([
      { folderId, syncState: 'queued', uploaderId: 'sam' },
    ]);
  });
});

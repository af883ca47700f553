import { createHash } from 'node:crypto';

import {
  captureTestPhoto,
  pressShutter,
  waitForCaptureQueue,
} from '../../../../dev/testing/captureTestPhoto';
import { createTestDevice } from '../../../../dev/testing/createTestDevice';
import { syncJobs } from '../../../database/schema';
import { createFolder, setFolderSite } from '../../library/editFolders';
import { resolvePath } from '../../library/photoPaths';
import { getPhotos, listFolderSummaries } from '../../library/readLibrary';
import { createServiceContext } from '../../ServiceContext';
import { getFolderChoice, saveFolderChoice } from '../folderChoice';

let device;
let context;

beforeEach(async () => {
  device = createTestDevice();
  context = await createServiceContext(device.platform);
});

function setClock(isoTime, utcOffsetMinutes) {
  jest.spyOn(device.platform.clock, 'getTime').mockReturnValue(Date.parse(isoTime));
  device.state.setState({ utcOffsetMinutes });
}

it('saves the photo with its folder, tag, position and size', async () => {
  const folderId = await createFolder(context, { parentId: null, name: 'Kitchen Refit' });

  expect(await captureTestPhoto(device, context, { folderId, tag: 'before' })).toMatchObject({
    folderId,
    fileName: expect.stringMatching(/^JOB_\d{8}_\d{6}_[0-9A-Z]{4}\.jpg$/),
    tag: 'before',
    lat: 51.45431,
    lng: -2.58792,
    accuracyM: 6,
    width: 300,
    height: 400,
    syncState: 'queued',
  });
});

it('records the size and SHA-256 of the saved file', async () => {
  const photo = await captureTestPhoto(device, context);

  const bytes = device.readFile(`Documents/${photo.localPath}`);
  expect(photo.bytes).toBe(bytes.length);
  expect(photo.sha256).toBe(createHash('sha256').update(bytes).digest('hex'));
});

it('queues the upload', async () => {
  const photo = await captureTestPhoto(device, context);

  expect(await context.database.reader.select().from(syncJobs)).toContainEqual(
    expect.objectContaining({ kind: 'upload', photoId: photo.id }),
  );
});

it('leaves only the original and its thumbnail, in private storage', async () => {
  const { localPath, thumbnailPath } = await captureTestPhoto(device, context);

  expect(device.listFiles()).toEqual([`Documents/${localPath}`, `Documents/${thumbnailPath}`]);
});

it('is ready for the next shot while processing is unfinished', async () => {
  jest.spyOn(device.platform.imageProcessor, 'runSkiaTask').mockReturnValue(new Promise(jest.fn()));

  await pressShutter(device, context);
  await pressShutter(device, context);

  expect(device.listFiles().filter((path) => path.includes('/captures/'))).toHaveLength(2);
});

it('keeps a first burst of 20 in one new "Unsorted" folder', async () => {
  await Promise.all(Array.from({ length: 20 }, () => pressShutter(device, context)));
  await waitForCaptureQueue(context);

  expect(await listFolderSummaries(context)).toMatchObject([{ name: 'Unsorted', photoCount: 20 }]);
});

it('stores no coordinates from a 3-hour-old position', async () => {
  const position = { lat: 1, lng: 2, accuracyM: 2, timestamp: Date.now() - 3 * 3_600_000 };

  const photo = await captureTestPhoto(device, context, { position });

  expect(photo).toMatchObject({ lat: null, lng: null, accuracyM: null });
});

it('keeps the coordinates in the record when the watermark is off', async () => {
  device.state.setState({ coordinates: { lat: 0, lng: -0.31789 } });

  const photo = await captureTestPhoto(device, context, { watermarked: false });

  expect(photo).toMatchObject({ lat: 0, lng: -0.31789, watermarked: false });
});

it('keeps the capture order when the clocks go back', async () => {
  setClock('2026-11-01T05:30:00Z', -240);
  const firstPhoto = await captureTestPhoto(device, context);
  setClock('2026-11-01T06:10:00Z', -300);
  const secondPhoto = await captureTestPhoto(device, context);

  expect(await getPhotos(context, [secondPhoto.id, firstPhoto.id])).toMatchObject([
    { fileName: expect.stringContaining('20261101_013000') },
    { fileName: expect.stringContaining('20261101_011000') },
  ]);
});

it('finds the photo after the storage root has changed', async () => {
  const { id } = await captureTestPhoto(device, context);

  const platform = device.relaunchApp({ storageRoot: '/data/updated' });
  const [photo] = await getPhotos(await createServiceContext(platform), [id]);

  const { files } = platform;
  expect(await files.computeSha256(resolvePath(files, photo.localPath))).toBe(photo.sha256);
});

describe('the folder chosen in the camera', () => {
  let folderId;

  beforeEach(async () => {
    folderId = await createFolder(context, { parentId: null, name: 'Kitchen Refit' });
    await saveFolderChoice(context, folderId, { lat: 1, lng: 2, accuracyM: 5, timestamp: 0 });
  });

  it('survives a restart', async () => {
    const restartedContext = await createServiceContext(device.relaunchApp());

    expect(await getFolderChoice(restartedContext)).toMatchObject({ folderId });
  });

  it('ends when a site location is saved', async () => {
    await setFolderSite(context, folderId, { lat: 3, lng: 4, radiusM: 150 });

    expect(await getFolderChoice(context)).toBeNull();
  });
});

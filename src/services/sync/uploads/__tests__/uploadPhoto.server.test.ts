import { millisecondsInDay } from 'date-fns/constants';

import {
  addFolder,
  addPhoto,
  createSignedInPhone,
  deleteOriginalFile,
  getUser,
  launchApp,
  listOriginalFiles,
  listPhotos,
  listSyncItems,
  syncPhones,
} from '../../../../../dev/testing/testPhone';
import { waitUntil } from '../../../../../dev/testing/waitUntil';
import { getAccountUsage } from '../../../account/profile';
import { deletePhotos } from '../../../library/deletePhotos';
import { resolvePath } from '../../../library/photoPaths';
import { retryAllJobs, retryJob } from '../../retryJobs';
import { refreshLibrary } from '../../runSync';

const CAPTIVE_PORTAL_PAGE = '<html>Accept the terms to continue</html>';

function spyOnUploads(phone) {
  return jest.spyOn(phone.context.platform.fileTransfer, 'uploadFile');
}

async function switchToCellular({ device }) {
  device.state.setState({ connectionType: 'cellular' });
  throw new Error('Connection reset');
}

async function rewriteOriginal({ context, device }, photo, transformBytes) {
  const { files } = context.platform;
  const bytes = device.readFile(`Documents/${photo.localPath}`);
  await files.writeFile(resolvePath(files, photo.localPath), transformBytes(bytes.slice()));
}

it('queues photos offline and uploads them after reconnecting', async () => {
  const phone = await createSignedInPhone();
  const folderId = await addFolder(phone, 'Basement');
  phone.device.state.setState({ connectionType: 'offline' });
  const { thumbnailPath, bytes } = await addPhoto(phone, folderId);
  await syncPhones(phone);
  expect(await listSyncItems(phone)).toMatchObject([
    { state: 'queued', attempts: 0, folderName: 'Basement', photo: { thumbnailPath, bytes } },
  ]);

  phone.device.state.setState({ connectionType: 'wifi' });
  await syncPhones(phone);

  expect(await listSyncItems(phone)).toMatchObject([{ state: 'done' }]);
  expect(await listPhotos(phone)).toMatchObject([
    { syncState: 'synced', uploadedAt: expect.any(Number) },
  ]);
});

it.each([
  ['0 bytes', () => new Uint8Array()],
  ['half its bytes', (bytes) => bytes.slice(0, bytes.length / 2)],
  ['a wrong SHA-256', (bytes) => bytes.fill(1, 1000, 1010)],
])('keeps a file with %s unsynced and on the phone', async (_, transformBytes) => {
  const phone = await createSignedInPhone();
  const photo = await addPhoto(phone);
  await rewriteOriginal(phone, photo, transformBytes);

  await syncPhones(phone);

  expect(await listSyncItems(phone)).toMatchObject([
    { state: 'failed', lastError: 'file_damaged' },
  ]);
  expect(await deletePhotos(phone.context, [photo.id], 'device')).toBe(0);
  expect(listOriginalFiles(phone)).toHaveLength(1);
});

it('fails the photo whose file is missing, by name, and uploads the others', async () => {
  const phone = await createSignedInPhone();
  await addPhoto(phone);
  const photo = await addPhoto(phone);
  await addPhoto(phone);
  await deleteOriginalFile(phone, photo);

  await syncPhones(phone);

  expect(await listSyncItems(phone)).toMatchObject([
    { state: 'failed', lastError: 'file_missing', photo: { fileName: photo.fileName } },
    { state: 'done' },
    { state: 'done' },
  ]);
});

it('stores one photo when the reply is lost and the app restarts', async () => {
  const phone = await createSignedInPhone();
  const { id, bytes } = await addPhoto(phone);
  const { uploadFile } = phone.context.platform.fileTransfer;
  spyOnUploads(phone).mockImplementation(async (request) => {
    await uploadFile(request);
    throw new Error('Connection reset');
  });
  await syncPhones(phone);

  await launchApp(phone);

  await waitUntil(async () =>
    expect(await listSyncItems(phone)).toMatchObject([{ state: 'done' }]),
  );
  expect(await listPhotos(phone)).toMatchObject([{ id, syncState: 'synced' }]);
  expect(await getAccountUsage(phone.context)).toMatchObject({ photoCount: 1, bytes });
});

it.each([
  [200, CAPTIVE_PORTAL_PAGE],
  [200, '{"portal": true}'],
  [401, CAPTIVE_PORTAL_PAGE],
  [404, CAPTIVE_PORTAL_PAGE],
])('retries an upload that a captive portal answers with %i and %s', async (status, body) => {
  const phone = await createSignedInPhone();
  const { id } = await addPhoto(phone);
  spyOnUploads(phone).mockResolvedValueOnce({ status, body });
  await syncPhones(phone);
  expect(await listSyncItems(phone)).toMatchObject([
    { state: 'queued', lastError: 'server_unrecognized' },
  ]);

  phone.device.state.setState({ clockOffsetMs: 30_000 });
  await syncPhones(phone);

  expect(await listPhotos(phone)).toMatchObject([{ id, syncState: 'synced' }]);
});

it('doubles the retry delay from 30 s to 30 min, and fails the eighth attempt', async () => {
  const phone = await createSignedInPhone();
  await addPhoto(phone);
  spyOnUploads(phone).mockResolvedValue({ status: 502, body: 'Bad gateway' });
  let now = Date.now();
  jest.spyOn(phone.context.platform.clock, 'getTime').mockImplementation(() => now);
  const delaysInSeconds = [];

  for (let attempt = 1; attempt < 8; attempt += 1) {
    await syncPhones(phone);
    const [{ nextAttemptAt }] = await listSyncItems(phone);
    delaysInSeconds.push((nextAttemptAt - now) / 1000);
    now = nextAttemptAt;
  }
  await syncPhones(phone);

  expect(delaysInSeconds).toEqual([30, 60, 120, 240, 480, 960, 1800]);
  expect(await listSyncItems(phone)).toMatchObject([{ state: 'failed', attempts: 8 }]);
  expect(await listPhotos(phone)).toMatchObject([{ syncState: 'failed' }]);
});

it('counts no attempt for an upload that a switch to cellular cuts off', async () => {
  const phone = await createSignedInPhone();
  await addPhoto(phone);
  spyOnUploads(phone).mockImplementationOnce(() => switchToCellular(phone));

  await syncPhones(phone);

  expect(await listSyncItems(phone)).toMatchObject([{ state: 'done', attempts: 0 }]);
});

it('repeats at once a record request that a switch to cellular cuts off', async () => {
  const phone = await createSignedInPhone();
  await addPhoto(phone);
  jest
    .spyOn(phone.context.platform.network, 'httpAdapter')
    .mockImplementationOnce(() => switchToCellular(phone));

  await syncPhones(phone);

  expect(await listSyncItems(phone)).toMatchObject([{ state: 'done' }]);
});

it('retries at once when the clock has been set back', async () => {
  const phone = await createSignedInPhone();
  await addPhoto(phone);
  spyOnUploads(phone).mockResolvedValueOnce({ status: 502, body: '' });
  await syncPhones(phone);

  phone.device.state.setState({ clockOffsetMs: -millisecondsInDay });
  await syncPhones(phone);

  expect(await listSyncItems(phone)).toMatchObject([{ state: 'done' }]);
});

it('retries only the chosen job', async () => {
  const phone = await createSignedInPhone();
  await addPhoto(phone);
  await addPhoto(phone);
  const uploads = spyOnUploads(phone).mockResolvedValue({ status: 413, body: '' });
  await syncPhones(phone);
  uploads.mockRestore();
  const [chosenItem, otherItem] = await listSyncItems(phone);

  await retryJob(phone.context, chosenItem.id);
  await syncPhones(phone);

  expect(await listSyncItems(phone)).toMatchObject([
    { id: otherItem.id, state: 'failed', lastError: 'photo_too_large' },
    { id: chosenItem.id, state: 'done', lastError: null },
  ]);
});

it('creates a refused record again when its upload is retried', async () => {
  const phone = await createSignedInPhone();
  const folderId = await addFolder(phone);
  await syncPhones(phone);
  const { id } = await addPhoto(phone, folderId);
  jest
    .spyOn(phone.context.platform.network, 'httpAdapter')
    .mockResolvedValueOnce({ status: 413, data: { code: 'photo_too_large', detail: '' } });
  await syncPhones(phone);
  expect(await listPhotos(phone)).toMatchObject([{ syncState: 'failed' }]);

  await retryAllJobs(phone.context);
  await syncPhones(phone);

  expect(await listPhotos(phone)).toMatchObject([{ id, folderId, syncState: 'synced' }]);
});

it('keeps a photo that was deleted elsewhere before its upload was confirmed', async () => {
  const phone = await createSignedInPhone();
  const secondPhone = await createSignedInPhone(getUser(phone).email);
  const photo = await addPhoto(phone);
  const { uploadFile } = phone.context.platform.fileTransfer;
  spyOnUploads(phone).mockImplementationOnce(async (request) => {
    const reply = await uploadFile(request);
    await syncPhones(secondPhone);
    await deletePhotos(secondPhone.context, [photo.id], 'both');
    await syncPhones(secondPhone);
    await refreshLibrary(phone.context);
    return reply;
  });

  await syncPhones(phone, secondPhone);

  const [keptPhoto] = await listPhotos(phone);
  expect(keptPhoto).toMatchObject({ fileName: photo.fileName, syncState: 'synced' });
  expect(await listPhotos(secondPhone)).toMatchObject([{ id: keptPhoto.id }]);
});

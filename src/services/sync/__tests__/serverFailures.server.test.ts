import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { setServerFaults } from '../../../../dev/devServerClient';
import { signInByMail } from '../../../../dev/signInByMail';
import { spawnTestServer } from '../../../../dev/testing/spawnTestServer';
import {
  addFolder,
  addPhoto,
  createSignedInPhone,
  createTestEmail,
  getUser,
  listOriginalFiles,
  listPhotos,
  listSyncItems,
  shareFolder,
  syncPhones,
} from '../../../../dev/testing/testPhone';
import { confirmAccountSwitch } from '../../account/signIn';
import { deletePhotos } from '../../library/deletePhotos';
import { downloadOriginal } from '../downloads/downloadOriginal';
import { retryAllJobs } from '../retryJobs';
import { freeUpSpace } from '../storage/storage';

// These failures affect every client, so this file has a server of its own.
let server;
let temporaryDirectory;
let phone;
let photo;

beforeAll(async () => {
  temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'jobroll-test-'));
  server = await spawnTestServer({ TMPDIR: temporaryDirectory, LOG_LEVEL: 'ERROR' });
});

afterAll(async () => {
  await server.stop();
  await rm(temporaryDirectory, { recursive: true });
});

beforeEach(async () => {
  phone = await createSignedInPhone(createTestEmail(), server.url);
  photo = await addPhoto(phone);
});

async function findServerOriginal(photoId) {
  const relativePaths = await readdir(temporaryDirectory, { recursive: true });
  const match = relativePaths.find(
    (entry) => entry.includes('originals') && entry.includes(photoId.replaceAll('-', '')),
  );
  return match && path.join(temporaryDirectory, match);
}

async function emptyServerDatabase() {
  await server.stop();
  server = await spawnTestServer({
    TMPDIR: temporaryDirectory,
    JOBROLL_SERVER_PORT: new URL(server.url).port,
  });
}

async function downloadCrewPhoto() {
  const crew = await createSignedInPhone(createTestEmail(), server.url);
  const folderId = await addFolder(phone);
  await shareFolder(phone, crew, folderId);
  const { id } = await addPhoto(crew, folderId);
  await syncPhones(crew, phone);
  await downloadOriginal(phone.context, id, new AbortController().signal);
  return id;
}

it("stores a photo on the retry after the server's write failed", async () => {
  await setServerFaults(server.url, { shouldFail: true, delayMs: 0 });
  await syncPhones(phone);
  await setServerFaults(server.url, { shouldFail: false, delayMs: 0 });
  expect(await listSyncItems(phone)).toMatchObject([
    { attempts: 1, lastError: 'server_storage_full' },
  ]);

  await retryAllJobs(phone.context);
  await syncPhones(phone);

  expect(await listPhotos(phone)).toMatchObject([{ syncState: 'synced' }]);
  expect(await findServerOriginal(photo.id)).toBeDefined();
});

it('uploads a file that the server has lost, instead of deleting it from the phone', async () => {
  await syncPhones(phone);
  await rm(await findServerOriginal(photo.id));

  await deletePhotos(phone.context, [photo.id], 'device');
  await syncPhones(phone);

  expect(listOriginalFiles(phone)).toHaveLength(1);
  expect(await listPhotos(phone)).toMatchObject([{ id: photo.id, syncState: 'synced' }]);
  expect(await findServerOriginal(photo.id)).toBeDefined();
});

it("does not free the last copy of a crew member's photo", async () => {
  const crewPhotoId = await downloadCrewPhoto();
  await rm(await findServerOriginal(crewPhotoId));

  expect(await freeUpSpace(phone.context, 0)).toMatchObject({ photoCount: 1 });

  expect(await listPhotos(phone)).toMatchObject([
    { id: photo.id, syncState: 'cloudOnly' },
    { id: crewPhotoId, syncState: 'local' },
  ]);
  expect(listOriginalFiles(phone)).toHaveLength(1);
});

it("keeps every photo on the phone when the server's database is emptied", async () => {
  const { email } = getUser(phone);
  await downloadCrewPhoto();
  await emptyServerDatabase();

  await deletePhotos(phone.context, [photo.id], 'device');
  await syncPhones(phone);
  await signInByMail(phone.context, server.url, email);
  await confirmAccountSwitch(phone.context);
  await syncPhones(phone);

  expect(await listPhotos(phone)).toMatchObject([{ syncState: 'local' }, { syncState: 'local' }]);
  expect(listOriginalFiles(phone)).toHaveLength(2);
});

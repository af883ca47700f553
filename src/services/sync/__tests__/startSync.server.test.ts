import { millisecondsInDay } from 'date-fns/constants';

import {
  addFolder,
  addPhoto,
  createSignedInPhone,
  getUser,
  launchApp,
  listFolders,
  listPhotos,
  listSyncItems,
  shareFolder,
  syncPhones,
} from '../../../../dev/testing/testPhone';
import { waitUntil } from '../../../../dev/testing/waitUntil';
import { getAccountUsage } from '../../account/profile';
import { deletePhotos } from '../../library/deletePhotos';
import { movePhotos } from '../../library/editPhotos';
import { runBackgroundSync } from '../runBackgroundSync';
import { installManualClock, pauseUploads } from './networkFaults';

async function createRunningPhone(email?) {
  const phone = await createSignedInPhone(email);
  await launchApp(phone);
  return phone;
}

function waitForItems(phone, expectedItems) {
  return waitUntil(async () => expect(await listSyncItems(phone)).toMatchObject(expectedItems));
}

it('shows a new photo on a second phone without a refresh', async () => {
  const phone = await createRunningPhone();
  const secondPhone = await createRunningPhone(getUser(phone).email);

  const { id } = await addPhoto(phone);

  await waitUntil(async () =>
    expect(await listPhotos(secondPhone)).toMatchObject([
      { id, syncState: 'cloudOnly', thumbnailPath: expect.any(String) },
    ]),
  );
});

it('uploads by itself when the connection returns', async () => {
  const phone = await createRunningPhone();
  phone.device.state.setState({ connectionType: 'offline' });
  await addPhoto(phone);

  phone.device.state.setState({ connectionType: 'cellular' });

  await waitForItems(phone, [{ state: 'done', attempts: 0 }]);
});

it('runs two uploads at a time', async () => {
  const phone = await createRunningPhone();
  const uploads = pauseUploads(phone);
  await addPhoto(phone);
  await addPhoto(phone);
  await addPhoto(phone);
  await waitUntil(() => expect(uploads).toHaveLength(2));
  await waitForItems(phone, [{ state: 'running' }, { state: 'running' }, { state: 'queued' }]);

  uploads[0].resume();

  await waitForItems(phone, [{ state: 'running' }, { state: 'running' }, { state: 'done' }]);
});

it('publishes the progress of an upload until it ends', async () => {
  const phone = await createRunningPhone();
  const uploads = pauseUploads(phone);
  const { id, bytes } = await addPhoto(phone);
  await waitUntil(() => expect(uploads).toHaveLength(1));

  uploads[0].onProgress(bytes / 2);
  expect(phone.context.transferStore.getState()).toEqual({ [id]: 0.5 });

  uploads[0].resume();
  await waitUntil(() => expect(phone.context.transferStore.getState()).toEqual({}));
});

it('completes an upload that sends 3 MB at 50 kB/s', async () => {
  const phone = await createRunningPhone();
  const advanceClock = installManualClock(phone);
  const uploads = pauseUploads(phone);
  await addPhoto(phone);
  await waitUntil(() => expect(uploads).toHaveLength(1));

  for (let sentBytes = 50_000; sentBytes <= 3_000_000; sentBytes += 50_000) {
    advanceClock(1000);
    uploads[0].onProgress(sentBytes);
  }
  uploads[0].resume();

  await waitForItems(phone, [{ state: 'done', attempts: 0 }]);
});

it('retries an upload 30 s after it has made no progress for 30 s', async () => {
  const phone = await createRunningPhone();
  const advanceClock = installManualClock(phone);
  const uploads = pauseUploads(phone);
  await addPhoto(phone);
  await waitUntil(() => expect(uploads).toHaveLength(1));

  advanceClock(30_000);
  await waitForItems(phone, [{ state: 'queued', attempts: 1, lastError: 'needs_connection' }]);
  advanceClock(30_000);

  await waitUntil(() => {
    advanceClock(0);
    expect(uploads).toHaveLength(2);
  });
});

it('stops uploading without counting an attempt when Wi-Fi is required and lost', async () => {
  const phone = await createRunningPhone();
  await phone.context.settingsStore.saveSettings({ uploadOnWifiOnly: true });
  const uploads = pauseUploads(phone);
  await addPhoto(phone);
  await waitUntil(() => expect(uploads).toMatchObject([{ continuesInBackground: false }]));

  phone.device.state.setState({ connectionType: 'cellular' });

  await waitForItems(phone, [{ state: 'queued', attempts: 0 }]);
  await syncPhones(phone);
  expect(uploads).toHaveLength(1);
});

it('starts the waiting uploads when "Wi-Fi only" is turned off', async () => {
  const phone = await createRunningPhone();
  await phone.context.settingsStore.saveSettings({ uploadOnWifiOnly: true });
  phone.device.state.setState({ connectionType: 'cellular' });
  await addPhoto(phone);

  await phone.context.settingsStore.saveSettings({ uploadOnWifiOnly: false });

  await waitForItems(phone, [{ state: 'done' }]);
});

it('does not show crew a photo that is moved out during its upload', async () => {
  const owner = await createRunningPhone();
  const crew = await createSignedInPhone();
  const sharedId = await addFolder(owner, 'Shared');
  const privateId = await addFolder(owner, 'Private');
  await shareFolder(owner, crew, sharedId);
  const uploads = pauseUploads(owner);
  const photo = await addPhoto(owner, sharedId);
  await waitUntil(() => expect(uploads).toHaveLength(1));

  await movePhotos(owner.context, [photo.id], privateId);
  await waitUntil(() => expect(uploads).toHaveLength(2));
  uploads[1].resume();
  await syncPhones(owner, crew);

  expect(uploads[0].signal.aborted).toBe(true);
  expect(await listPhotos(owner)).toMatchObject([{ folderId: privateId, syncState: 'synced' }]);
  expect(await listPhotos(crew)).toEqual([]);
});

it('aborts the upload of a deleted photo', async () => {
  const phone = await createRunningPhone();
  const uploads = pauseUploads(phone);
  const photo = await addPhoto(phone);
  await waitUntil(() => expect(uploads).toHaveLength(1));

  await deletePhotos(phone.context, [photo.id], 'both');

  await waitForItems(phone, [{ kind: 'deleteCloud', state: 'done', photo: null }]);
  expect(uploads[0].signal.aborted).toBe(true);
});

it('repeats an upload that a kill interrupted', async () => {
  const phone = await createRunningPhone();
  pauseUploads(phone);
  await addPhoto(phone);
  await waitForItems(phone, [{ state: 'running' }]);

  await launchApp(phone);

  await waitForItems(phone, [{ state: 'done' }]);
});

it('repeats an upload whose result could not be stored', async () => {
  const phone = await createRunningPhone();
  const { database, syncRuntime } = phone.context;
  const uploads = pauseUploads(phone);
  await addPhoto(phone);
  await waitUntil(() => expect(uploads).toHaveLength(1));
  const commits = jest
    .spyOn(database, 'runTransaction')
    .mockRejectedValue(new Error('SQLITE_FULL'));
  syncRuntime.uploadControllersByJobId.forEach((controller) => controller.abort());
  await waitUntil(() => expect(syncRuntime.uploadControllersByJobId.size).toBe(0));

  commits.mockRestore();
  await addFolder(phone);

  await waitUntil(() => expect(uploads).toHaveLength(2));
});

it('uploads from the headless task of a process that has no UI', async () => {
  const phone = await createSignedInPhone();
  const secondPhone = await createSignedInPhone(getUser(phone).email);
  await addPhoto(phone);
  phone.device.state.setState({ isInForeground: false });

  await runBackgroundSync(phone.device.relaunchApp(), new AbortController().signal);

  expect(await getAccountUsage(secondPhone.context)).toMatchObject({ photoCount: 1 });
});

it('pulls in the periodic background task', async () => {
  const phone = await createRunningPhone();
  phone.device.state.setState({ isInForeground: false });
  const secondPhone = await createSignedInPhone(getUser(phone).email);
  const id = await addFolder(secondPhone);
  await syncPhones(secondPhone);

  await phone.device.runBackgroundTasks(new AbortController().signal);

  expect(await listFolders(phone)).toMatchObject([{ id }]);
});

it('ends the background task on time and leaves its upload running', async () => {
  const phone = await createRunningPhone();
  const uploads = pauseUploads(phone);
  await addPhoto(phone);
  const controller = new AbortController();
  const task = phone.device.runBackgroundTasks(controller.signal);
  await waitUntil(() => expect(uploads).toHaveLength(1));

  controller.abort();
  await task;

  expect(uploads[0].signal.aborted).toBe(false);
});

it('forgets done jobs after a week', async () => {
  const phone = await createSignedInPhone();
  await addPhoto(phone);
  await syncPhones(phone);
  phone.device.state.setState({ clockOffsetMs: 8 * millisecondsInDay });

  await launchApp(phone);

  await waitForItems(phone, []);
});

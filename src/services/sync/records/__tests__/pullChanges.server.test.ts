import {
  addFolder,
  addPhoto,
  createSignedInPhone,
  getUser,
  listFolders,
  listPhotos,
  listSyncItems,
  restartServices,
  syncPhones,
} from '../../../../../dev/testing/testPhone';
import { deleteFolder } from '../../../library/deleteFolder';
import { moveFolder } from '../../../library/editFolders';
import { movePhotos, setPhotoNote, tagPhotos } from '../../../library/editPhotos';
import { interceptRequests } from '../../__tests__/networkFaults';
import { refreshLibrary } from '../../runSync';

const HOUR_MS = 3_600_000;
const EMPTY_PAGE = { folders: [], photos: [], removedPhotoIds: [], nextSince: '' };

let phone;
let secondPhone;

beforeEach(async () => {
  phone = await createSignedInPhone();
  secondPhone = await createSignedInPhone(getUser(phone).email);
});

it('receives a photo that was taken before the last pull and pushed after it', async () => {
  secondPhone.device.state.setState({ clockOffsetMs: -2 * HOUR_MS });
  const { id } = await addPhoto(secondPhone);
  await addFolder(phone);
  await syncPhones(phone);

  await syncPhones(secondPhone, phone);

  expect(await listPhotos(phone)).toMatchObject([{ id }]);
});

it('brings every field of a photo to a new phone', async () => {
  const { id } = await addPhoto(phone);
  await setPhotoNote(phone.context, id, 'Baño "2" 厨房 👍\n123');

  await syncPhones(phone, secondPhone);

  const [photo] = await listPhotos(phone);
  expect(photo.note).toBe('Baño "2" 厨房 👍\n123');
  expect(await listPhotos(secondPhone)).toEqual([
    { ...photo, syncState: 'cloudOnly', localPath: null, thumbnailPath: expect.any(String) },
  ]);
});

it('keeps the edit of a phone whose clock is an hour slow', async () => {
  const { id } = await addPhoto(phone);
  await setPhotoNote(phone.context, id, 'First');
  await syncPhones(phone, secondPhone);
  secondPhone.device.state.setState({ clockOffsetMs: -HOUR_MS });

  await setPhotoNote(secondPhone.context, id, 'Second');
  await syncPhones(secondPhone, phone);

  expect(await listPhotos(phone)).toMatchObject([{ note: 'Second' }]);
});

it("merges one phone's tag with another's note", async () => {
  const { id } = await addPhoto(phone);
  await syncPhones(phone, secondPhone);

  await tagPhotos(phone.context, [id], 'before');
  await setPhotoNote(secondPhone.context, id, 'Damp');
  await syncPhones(secondPhone, phone);

  expect(await listPhotos(phone)).toMatchObject([{ tag: 'before', note: 'Damp' }]);
});

it('leaves a field with a waiting edit as it is', async () => {
  const { id } = await addPhoto(phone);
  await syncPhones(phone, secondPhone);
  await phone.context.settingsStore.saveSettings({ uploadOnWifiOnly: true });
  phone.device.state.setState({ connectionType: 'cellular' });

  await setPhotoNote(phone.context, id, 'Not sent yet');
  await tagPhotos(secondPhone.context, [id], 'after');
  await syncPhones(secondPhone, phone);

  expect(await listPhotos(phone)).toMatchObject([{ tag: 'after', note: 'Not sent yet' }]);
});

it('numbers a folder name that two phones chose', async () => {
  await addFolder(phone, 'Deck');
  await addFolder(secondPhone, 'deck');

  await syncPhones(phone, secondPhone);

  const names = (await listFolders(secondPhone)).map(({ name }) => name);
  expect(names.sort()).toEqual(['Deck', 'deck (2)']);
});

it('undoes a move that would make a cycle with the move of another phone', async () => {
  const firstId = await addFolder(phone, 'First');
  const secondId = await addFolder(phone, 'Second');
  await syncPhones(phone, secondPhone);

  await moveFolder(phone.context, secondId, firstId);
  await moveFolder(secondPhone.context, firstId, secondId);
  await syncPhones(phone, secondPhone);

  expect(await listFolders(secondPhone)).toMatchObject([
    { id: firstId, parentId: null },
    { id: secondId, parentId: firstId },
  ]);
});

it('undoes the move of a synced photo into a folder that has been deleted', async () => {
  const photo = await addPhoto(phone);
  const folderId = await addFolder(phone);
  await syncPhones(phone, secondPhone);

  await deleteFolder(secondPhone.context, { folderId, scope: 'both', confirmedPhotoIds: [] });
  await movePhotos(phone.context, [photo.id], folderId);
  await syncPhones(secondPhone, phone);

  expect(await listPhotos(phone)).toMatchObject([{ id: photo.id, folderId: photo.folderId }]);
  expect(await listFolders(phone)).toHaveLength(1);
});

it('continues from the stored cursor after a restart', async () => {
  await addFolder(phone);
  await syncPhones(phone);
  await restartServices(phone);
  const handleCommit = jest.fn();
  phone.context.database.subscribeToCommits(handleCommit);

  await syncPhones(phone);

  expect(handleCommit).not.toHaveBeenCalled();
});

it('acts on a removed folder only after the last page, also over a restart', async () => {
  const { id, folderId } = await addPhoto(phone);
  await syncPhones(phone, secondPhone);
  const newFolderId = await addFolder(secondPhone);
  await movePhotos(secondPhone.context, [id], newFolderId);
  await deleteFolder(secondPhone.context, { folderId, scope: 'both', confirmedPhotoIds: [] });
  interceptRequests(phone, () => Promise.reject(new Error('No signal'))).mockResolvedValueOnce({
    status: 200,
    data: { ...EMPTY_PAGE, removedFolderIds: [folderId], hasMore: true },
  });
  await syncPhones(secondPhone, phone);
  expect(await listPhotos(phone)).toMatchObject([{ id, folderId }]);

  await restartServices(phone);
  await syncPhones(phone);

  expect(await listFolders(phone)).toMatchObject([{ id: newFolderId }]);
  expect(await listPhotos(phone)).toMatchObject([{ id, syncState: 'synced' }]);
});

it('holds back later jobs while the first one cannot be sent', async () => {
  await addPhoto(phone, await addFolder(phone, 'Deck'));
  interceptRequests(phone, async ({ url }, sendRequest) =>
    url.startsWith('/folders') ? { status: 503, data: '' } : sendRequest(),
  );

  await syncPhones(phone);

  expect(await listSyncItems(phone)).toMatchObject([
    { kind: 'metadata', folderName: 'Deck', attempts: 1, lastError: 'server_error' },
    { kind: 'upload', state: 'queued', attempts: 0 },
  ]);
});

it.each([200, 401, 404])(
  'changes nothing when a web page answers a pull with %i',
  async (status) => {
    await addPhoto(phone);
    await syncPhones(phone);
    interceptRequests(phone, async () => ({ status, data: '<html></html>' }));

    await expect(refreshLibrary(phone.context)).rejects.toMatchObject({
      code: 'server_unrecognized',
    });

    expect(await listPhotos(phone)).toMatchObject([{ syncState: 'synced' }]);
    expect(phone.context.sessionStore.getState().sessionToken).not.toBeNull();
  },
);

it('tells a refresh that it needs a connection', async () => {
  phone.device.state.setState({ connectionType: 'offline' });

  await expect(refreshLibrary(phone.context)).rejects.toMatchObject({ code: 'needs_connection' });
});

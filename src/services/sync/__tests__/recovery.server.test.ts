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
import { updatePhotos } from '../../../database/photoQueries';
import { selectSyncNoticeTotals } from '../../../database/syncNoticeQueries';
import { deleteFolder } from '../../library/deleteFolder';
import { deletePhotos } from '../../library/deletePhotos';
import { moveFolder } from '../../library/editFolders';
import { movePhotos } from '../../library/editPhotos';
import { pairPhotos } from '../../library/pairPhotos';
import { createLink } from '../../sharing/links';
import { endMembership } from '../../sharing/team';
import { interceptRequests } from './networkFaults';

let owner;
let crew;
let folderId;
let membershipId;

beforeEach(async () => {
  owner = await createSignedInPhone();
  crew = await createSignedInPhone();
  folderId = await addFolder(owner);
  membershipId = await shareFolder(owner, crew, folderId);
});

function waitForToast({ context }, message) {
  return waitUntil(() => expect(context.toastStore.getState().toasts).toMatchObject([{ message }]));
}

async function deleteEmptyFolder(phone, id) {
  await deleteFolder(phone.context, { folderId: id, scope: 'both', confirmedPhotoIds: [] });
  await syncPhones(phone);
}

it.each([
  ['the folder is deleted', () => deleteEmptyFolder(owner, folderId)],
  ['the member is removed', () => endMembership(owner.context, membershipId)],
])('uploads offline shots to "Recovered photos" when %s', async (_, removeAccess) => {
  await addPhoto(crew, folderId);
  await addPhoto(crew, await addFolder(crew, 'Tiling', folderId));

  await removeAccess();
  await syncPhones(crew, owner);

  const folders = await listFolders(crew);
  const expectedPhoto = { folderId: folders[0].id, syncState: 'synced' };
  expect(folders).toMatchObject([{ name: 'Recovered photos', ownerId: getUser(crew).id }]);
  expect(await listPhotos(crew)).toMatchObject([expectedPhoto, expectedPhoto]);
  expect(await listPhotos(owner)).toEqual([]);
});

it('keeps a recovered pair together', async () => {
  const beforePhoto = await addPhoto(crew, folderId);
  const afterPhoto = await addPhoto(crew, folderId);
  await pairPhotos(crew.context, beforePhoto.id, afterPhoto.id);

  await endMembership(owner.context, membershipId);
  await syncPhones(crew);

  const [recoveredBefore, recoveredAfter] = await listPhotos(crew);
  expect(recoveredBefore.id).not.toBe(beforePhoto.id);
  expect(recoveredAfter.pairedPhotoId).toBe(recoveredBefore.id);
});

it('recovers a local photo without uploading it', async () => {
  const { id } = await addPhoto(crew, folderId);
  await syncPhones(crew);
  await deletePhotos(crew.context, [id], 'cloud');

  await endMembership(owner.context, membershipId);
  await syncPhones(crew);

  expect(await listFolders(crew)).toMatchObject([{ name: 'Recovered photos' }]);
  expect(await listPhotos(crew)).toMatchObject([{ syncState: 'local' }]);
});

it('uploads a shot to the folder that it was moved to before its first folder went', async () => {
  const { id } = await addPhoto(crew, folderId);
  const ownFolderId = await addFolder(crew, 'Mine');
  await movePhotos(crew.context, [id], ownFolderId);

  await endMembership(owner.context, membershipId);
  await syncPhones(crew);

  expect(await listPhotos(crew)).toMatchObject([{ folderId: ownFolderId, syncState: 'synced' }]);
});

it('never uploads a shot to the shared folder that it was moved out of', async () => {
  const privateId = await addFolder(owner, 'Private');
  const secondPhone = await createSignedInPhone(getUser(owner).email);
  await syncPhones(owner, secondPhone);
  const { id } = await addPhoto(owner, folderId);
  await movePhotos(owner.context, [id], privateId);

  await deleteEmptyFolder(secondPhone, privateId);
  await syncPhones(owner, crew);

  expect(await listPhotos(owner)).toMatchObject([{ syncState: 'synced' }]);
  expect(await listPhotos(crew)).toEqual([]);
});

describe("when the server refuses a folder's move out of the share", () => {
  let invoicesId;
  let privatePhoto;

  beforeEach(async () => {
    const targetId = await addFolder(owner, 'Office');
    invoicesId = await addFolder(owner, 'Invoices', folderId);
    privatePhoto = await addPhoto(owner, await addFolder(owner, 'Private'));
    const secondPhone = await createSignedInPhone(getUser(owner).email);
    await syncPhones(owner, secondPhone);
    await deleteEmptyFolder(secondPhone, targetId);
    await moveFolder(owner.context, invoicesId, targetId);
  });

  it('does not show crew a new shot in it', async () => {
    await addPhoto(owner, invoicesId);

    await syncPhones(owner, crew);

    expect(await listPhotos(owner)).toMatchObject(Array(2).fill({ syncState: 'synced' }));
    expect(await listPhotos(crew)).toEqual([]);
  });

  it('undoes the waiting move of a photo into it', async () => {
    await movePhotos(owner.context, [privatePhoto.id], invoicesId);

    await syncPhones(owner, crew);

    expect(await listPhotos(crew)).toEqual([]);
    expect(await listPhotos(owner)).toMatchObject([{ folderId: privatePhoto.folderId }]);
  });

  it('undoes the waiting move of a folder into it', async () => {
    await moveFolder(owner.context, privatePhoto.folderId, invoicesId);

    await syncPhones(owner, crew);

    expect(await listPhotos(crew)).toEqual([]);
    expect(await listFolders(owner)).toContainEqual(
      expect.objectContaining({ name: 'Private', parentId: null }),
    );
  });
});

it.each([
  ['this phone', () => crew],
  ['another phone', () => createSignedInPhone(getUser(crew).email)],
])('does not recover into a "Recovered photos" folder with a link from %s', async (_, getPhone) => {
  const subfolderId = await addFolder(owner, 'Tiling', folderId);
  await syncPhones(owner, crew);
  await addPhoto(crew, subfolderId);
  await deleteEmptyFolder(owner, subfolderId);
  await syncPhones(crew);
  const [firstPhoto] = await listPhotos(crew);
  await createLink((await getPhone()).context, firstPhoto.folderId, 7);

  await addPhoto(crew, folderId);
  await endMembership(owner.context, membershipId);
  await syncPhones(crew);

  expect((await listSyncItems(crew)).map(({ folderName }) => folderName)).toEqual([
    'Recovered photos (2)',
    'Recovered photos',
  ]);
});

it('fails a photo that the server refuses a second time', async () => {
  await addPhoto(crew, folderId);
  interceptRequests(crew, async ({ url }, sendRequest) =>
    url.startsWith('/photos')
      ? { status: 403, data: { code: 'forbidden', detail: '' } }
      : sendRequest(),
  );

  await syncPhones(crew);

  expect(await listSyncItems(crew)).toMatchObject([
    { state: 'failed', folderName: 'Recovered photos' },
  ]);
});

it('reports a recovery from the background when the user next opens the app', async () => {
  await addPhoto(crew, folderId);
  await addPhoto(crew, folderId);
  await endMembership(owner.context, membershipId);
  crew.device.state.setState({ isInForeground: false });
  await launchApp(crew);
  await syncPhones(crew);

  await launchApp(crew);
  crew.device.state.setState({ isInForeground: true });

  await waitForToast(
    crew,
    "2 photos couldn't be saved to their folder. They're safe in “Recovered photos”.",
  );
});

it('forgets a message after it has been shown', async () => {
  await addPhoto(crew, folderId);
  await endMembership(owner.context, membershipId);
  await launchApp(crew);
  const { database, toastStore } = crew.context;
  await waitForToast(crew, expect.any(String));

  toastStore.dismissToast(toastStore.getState().toasts[0].id);

  await waitUntil(async () => expect(await selectSyncNoticeTotals(database.reader)).toEqual([]));
});

it('restores a photo with a message when its delete gets a 403', async () => {
  const { id, fileName } = await addPhoto(owner, folderId);
  await syncPhones(owner, crew);
  // The app offers the delete only for a photo that it takes for the user's own.
  await crew.context.database.runTransaction((transaction) =>
    updatePhotos(transaction, [id], { uploaderId: getUser(crew).id }),
  );
  await deletePhotos(crew.context, [id], 'both');

  await launchApp(crew);

  await waitForToast(
    crew,
    `Your change to “${fileName}” was undone. Only the folder's owner can do this.`,
  );
  expect(await listPhotos(crew)).toMatchObject([{ id, uploaderId: getUser(owner).id }]);
});

it('restores a linked subfolder whose delete gets a 403', async () => {
  const subfolderId = await addFolder(owner, 'Tiling', folderId);
  await createLink(owner.context, subfolderId, null);
  await syncPhones(crew);

  await deleteEmptyFolder(crew, subfolderId);

  expect(await listFolders(crew)).toMatchObject([{ id: folderId }, { id: subfolderId }]);
});

import {
  addFolder,
  addPhoto,
  createSignedInPhone,
  getUser,
  listFolders,
  listPhotos,
  shareFolder,
  syncPhones,
} from '../../../../dev/testing/testPhone';
import { fetchSyncPage } from '../../../api/recordApi';
import { selectSyncNoticeTotals } from '../../../database/syncNoticeQueries';
import { findRecordQueueHead } from '../../../database/syncQueueQueries';
import { getApiClient } from '../../account/session';
import { deleteFolder } from '../../library/deleteFolder';
import { deletePhotos } from '../../library/deletePhotos';
import { moveFolder } from '../../library/editFolders';
import { movePhotos } from '../../library/editPhotos';
import { interceptRequests } from './networkFaults';

let owner;
let crew;
let sharedId;
let sourceId;
let targetId;
let photoId;

beforeEach(async () => {
  owner = await createSignedInPhone();
  crew = await createSignedInPhone();
  sharedId = await addFolder(owner, 'Shared');
  sourceId = await addFolder(owner, 'Source');
  targetId = await addFolder(owner, 'Target');
  photoId = (await addPhoto(owner, sourceId)).id;
  await shareFolder(owner, crew, sharedId);
  await syncPhones(owner);
});

function deleteEmptyFolder({ context }, folderId) {
  return deleteFolder(context, { folderId, scope: 'both', confirmedPhotoIds: [] });
}

/** Sends the owner's queue, and reads what the crew can see after each request. */
async function expectSyncWithoutLeak() {
  const leakedPhotos = [];
  interceptRequests(owner, async (_, sendRequest) => {
    const response = await sendRequest();
    leakedPhotos.push(...(await fetchSyncPage(getApiClient(crew.context), null)).photos);
    return response;
  });

  await syncPhones(owner);

  expect(leakedPhotos).toEqual([]);
  expect(await findRecordQueueHead(owner.context.database.reader)).toBeNull();
  expect(await selectSyncNoticeTotals(owner.context.database.reader)).toEqual([]);
}

describe('a photo that was moved into a share by mistake', () => {
  beforeEach(() => movePhotos(owner.context, [photoId], sharedId));

  it('stays private when its emptied folder was deleted before the correction', async () => {
    await deleteEmptyFolder(owner, sourceId);
    const newId = await addFolder(owner, 'New');
    await movePhotos(owner.context, [photoId], newId);

    await expectSyncWithoutLeak();

    expect(await listPhotos(owner)).toMatchObject([{ id: photoId, folderId: newId }]);
    expect(await listFolders(owner)).toMatchObject([
      { id: sharedId },
      { id: targetId },
      { id: newId },
    ]);
  });

  it('stays private when its folder entered the share before the correction', async () => {
    await moveFolder(owner.context, sourceId, sharedId);
    await movePhotos(owner.context, [photoId], targetId);

    await expectSyncWithoutLeak();

    expect(await listPhotos(owner)).toMatchObject([{ id: photoId, folderId: targetId }]);
  });

  it('stays private when the correction is a delete', async () => {
    await deletePhotos(owner.context, [photoId], 'cloud');

    await expectSyncWithoutLeak();

    expect(await listPhotos(owner)).toMatchObject([{ id: photoId, syncState: 'local' }]);
  });

  it('is kept in a private folder when the server refuses the correction', async () => {
    const secondPhone = await createSignedInPhone(getUser(owner).email);
    await syncPhones(secondPhone);
    await deleteEmptyFolder(secondPhone, targetId);
    await deleteEmptyFolder(owner, sourceId);
    await movePhotos(owner.context, [photoId], targetId);

    await syncPhones(secondPhone, owner, crew);

    const folder = (await listFolders(owner)).find(({ name }) => name === 'Moved photos');
    expect(await listPhotos(owner)).toMatchObject([{ id: photoId, folderId: folder.id }]);
    expect(await listPhotos(crew)).toEqual([]);
  });
});

describe('a folder that was moved into a share by mistake', () => {
  beforeEach(() => moveFolder(owner.context, sourceId, sharedId));

  it('stays private when another folder was moved before the correction', async () => {
    await moveFolder(owner.context, targetId, sourceId);
    await moveFolder(owner.context, sourceId, null);

    await expectSyncWithoutLeak();

    expect(await listFolders(owner)).toMatchObject([
      { name: 'Shared' },
      { name: 'Source', parentId: null },
      { name: 'Target', parentId: sourceId },
    ]);
  });

  it('does not bring along a photo that was then moved out of it', async () => {
    await movePhotos(owner.context, [photoId], targetId);

    await expectSyncWithoutLeak();

    expect(await listPhotos(owner)).toMatchObject([{ id: photoId, folderId: targetId }]);
  });
});

it('keeps a photo private when its new folder was created in a share and then moved out', async () => {
  const newId = await addFolder(owner, 'New', sharedId);
  await movePhotos(owner.context, [photoId], newId);
  await moveFolder(owner.context, newId, targetId);

  await expectSyncWithoutLeak();

  expect(await listPhotos(owner)).toMatchObject([{ id: photoId, folderId: newId }]);
});

it('uploads a new photo under its id after two moves and the deletion of its first folder', async () => {
  const { id } = await addPhoto(owner, targetId);
  await movePhotos(owner.context, [id], sharedId);
  await deleteEmptyFolder(owner, targetId);
  await movePhotos(owner.context, [id], sourceId);

  await expectSyncWithoutLeak();

  expect((await listPhotos(owner))[1]).toMatchObject({
    id,
    folderId: sourceId,
    syncState: 'synced',
  });
});

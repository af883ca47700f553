import { getIds } from '../../../domain/records';
import { deleteFolder } from '../deleteFolder';
import { createTestLibrary } from './testLibrary';

const FOLDERS = [{ id: 'job' }, { id: 'room', parentId: 'job' }];

function createLibraryWithPhoto(syncState) {
  return createTestLibrary({
    folders: FOLDERS,
    photos: [{ id: 'photo', folderId: 'room', syncState }],
  });
}

it('queues the photos first, then the folders from the deepest up', async () => {
  const { context, describeJobs } = await createLibraryWithPhoto('synced');

  await deleteFolder(context, { folderId: 'job', scope: 'both', confirmedPhotoIds: ['photo'] });

  expect(await describeJobs()).toEqual(['deleteCloud photo', 'metadata room', 'metadata job']);
});

it('keeps a photo that arrived after the confirmation, with its folders', async () => {
  const { context, findPhoto, listFolders } = await createLibraryWithPhoto('synced');

  await deleteFolder(context, { folderId: 'job', scope: 'both', confirmedPhotoIds: [] });

  expect(await findPhoto('photo')).toMatchObject({ folderId: 'room' });
  expect(getIds(await listFolders())).toEqual(['job', 'room']);
});

it('keeps the folders for the device scope', async () => {
  const { context, listFolders } = await createLibraryWithPhoto('synced');

  await deleteFolder(context, { folderId: 'job', scope: 'device', confirmedPhotoIds: ['photo'] });

  expect(getIds(await listFolders())).toEqual(['job', 'room']);
});

describe('the cloud scope', () => {
  it('leaves the photos in local-only copies of the folders', async () => {
    const { context, findPhoto, listFolders } = await createLibraryWithPhoto('synced');

    await deleteFolder(context, { folderId: 'job', scope: 'cloud', confirmedPhotoIds: ['photo'] });

    const [roomCopy, jobCopy] = await listFolders();
    expect(jobCopy).toMatchObject({ name: 'job', parentId: null, isLocalOnly: true });
    expect(roomCopy).toMatchObject({ name: 'room', parentId: jobCopy.id, isLocalOnly: true });
    expect(await findPhoto('photo')).toMatchObject({ folderId: roomCopy.id, syncState: 'local' });
  });

  it('queues the deletion of the original folders', async () => {
    const { context, describeJobs } = await createLibraryWithPhoto('synced');

    await deleteFolder(context, { folderId: 'job', scope: 'cloud', confirmedPhotoIds: ['photo'] });

    expect(await describeJobs()).toEqual(['deleteCloud photo', 'metadata room', 'metadata job']);
  });

  it('deletes nothing on the path of a cloud-only photo', async () => {
    const { context, listJobs } = await createLibraryWithPhoto('cloudOnly');

    await deleteFolder(context, { folderId: 'job', scope: 'cloud', confirmedPhotoIds: ['photo'] });

    expect(await listJobs()).toEqual([]);
  });
});

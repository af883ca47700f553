import { deletePhotos } from '../deletePhotos';
import { moveFolder } from '../editFolders';
import { movePhotos, tagPhotos } from '../editPhotos';
import { createTestLibrary } from './testLibrary';

function createLibraryWithSharedFolder() {
  return createTestLibrary({
    folders: [{ id: 'job' }, { id: 'other' }, { id: 'shared', isShared: true }],
    photos: [{ id: 'photo', syncState: 'synced' }],
  });
}

it('sends only the last move of a photo that was moved to the wrong folder first', async () => {
  const { context, listJobs } = await createLibraryWithSharedFolder();
  await movePhotos(context, ['photo'], 'shared');
  await tagPhotos(context, ['photo'], 'after');

  await movePhotos(context, ['photo'], 'other');

  expect(await listJobs()).toMatchObject([
    { change: { changedFields: ['tag'] } },
    { change: { changedFields: ['folderId'], photo: { folderId: 'other' } } },
  ]);
});

it('sends only the last move of a folder that was moved to the wrong folder first', async () => {
  const { context, listJobs } = await createLibraryWithSharedFolder();
  await moveFolder(context, 'job', 'shared');

  await moveFolder(context, 'job', null);

  expect(await listJobs()).toMatchObject([{ change: { folder: { parentId: null } } }]);
});

it("sends a photo's delete before the waiting move of its folder", async () => {
  const { context, describeJobs } = await createLibraryWithSharedFolder();
  await moveFolder(context, 'job', 'shared');

  await deletePhotos(context, ['photo'], 'both');

  expect(await describeJobs()).toEqual(['deleteCloud photo', 'metadata job']);
});

it('needs no staging folder for moves that correct nothing', async () => {
  const { context, describeJobs } = await createLibraryWithSharedFolder();
  await movePhotos(context, ['photo'], 'other');

  await moveFolder(context, 'other', 'shared');

  expect(await describeJobs()).toEqual(['metadata photo', 'metadata other']);
});

it('does not list the staging folder', async () => {
  const { context, listFolders } = await createLibraryWithSharedFolder();
  await moveFolder(context, 'job', 'shared');

  await movePhotos(context, ['photo'], 'other');

  expect(await listFolders()).toMatchObject([{ id: 'job' }, { id: 'other' }, { id: 'shared' }]);
});

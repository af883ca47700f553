import { deleteFolder } from '../deleteFolder';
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

it('keeps the move that emptied a folder before its deletion', async () => {
  const { context, describeJobs } = await createLibraryWithSharedFolder();
  await movePhotos(context, ['photo'], 'other');
  await deleteFolder(context, { folderId: 'job', scope: 'both', confirmedPhotoIds: [] });

  await movePhotos(context, ['photo'], 'shared');

  expect(await describeJobs()).toEqual(['metadata photo', 'metadata job', 'metadata photo']);
});

it('keeps the move that took a photo out of a folder before that folder was shared', async () => {
  const { context, describeJobs } = await createLibraryWithSharedFolder();
  await movePhotos(context, ['photo'], 'other');
  await moveFolder(context, 'job', 'shared');

  await movePhotos(context, ['photo'], 'shared');

  expect(await describeJobs()).toEqual(['metadata photo', 'metadata job', 'metadata photo']);
});

it('keeps the move of a folder that a photo has since been moved into', async () => {
  const { context, describeJobs } = await createLibraryWithSharedFolder();
  await moveFolder(context, 'other', 'job');
  await movePhotos(context, ['photo'], 'other');

  await moveFolder(context, 'other', null);

  expect(await describeJobs()).toEqual(['metadata other', 'metadata photo', 'metadata other']);
});

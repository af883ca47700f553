import { movePhotos, setPhotoNote, tagPhotos } from '../editPhotos';
import { createTestLibrary } from './testLibrary';

it('queues an edit that names only the changed field', async () => {
  const { context, listJobs } = await createTestLibrary({ photos: [{ id: 'photo' }] });

  await tagPhotos(context, ['photo'], 'after');

  expect(await listJobs()).toMatchObject([
    { change: { photo: { tag: 'after' }, changedFields: ['tag'] } },
  ]);
});

it('queues nothing for an edit to a local photo', async () => {
  const { context, listJobs } = await createTestLibrary({
    photos: [{ id: 'photo', syncState: 'local' }],
  });

  await tagPhotos(context, ['photo'], 'after');

  expect(await listJobs()).toEqual([]);
});

it('stamps an edit after the previous version when the clock is behind it', async () => {
  const updatedAt = Date.now() + 3_600_000;
  const { context, findPhoto } = await createTestLibrary({ photos: [{ id: 'photo', updatedAt }] });

  await setPhotoNote(context, 'photo', 'Sealed');

  expect(await findPhoto('photo')).toMatchObject({ note: 'Sealed', updatedAt: updatedAt + 1 });
});

it('refuses a note of 501 characters', async () => {
  const { context } = await createTestLibrary({ photos: [{ id: 'photo' }] });

  await expect(setPhotoNote(context, 'photo', 'a'.repeat(501))).rejects.toMatchObject({
    code: 'note_too_long',
  });
});

it("moves nothing when crew select another person's photo with their own", async () => {
  const { context, findPhoto } = await createTestLibrary({
    folders: [{ id: 'job', ownerId: 'dana' }, { id: 'mine' }],
    photos: [{ id: 'own' }, { id: 'other', uploaderId: 'dana' }],
  });

  await expect(movePhotos(context, ['own', 'other'], 'mine')).rejects.toMatchObject({
    code: 'uploader_required',
  });
  expect(await findPhoto('own')).toMatchObject({ folderId: 'job' });
});

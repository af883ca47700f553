import { deletePhotos } from '../deletePhotos';
import { tagPhotos } from '../editPhotos';
import { deleteObsoleteFiles } from '../photoRemoval';
import { createTestLibrary } from './testLibrary';

const SYNCED_PHOTO = { id: 'photo', syncState: 'synced' };
const QUEUED_PHOTO = { id: 'photo', syncState: 'queued' };

describe('the device scope', () => {
  it('makes a synced photo cloud-only', async () => {
    const { context, findPhoto } = await createTestLibrary({ photos: [SYNCED_PHOTO] });

    await deletePhotos(context, ['photo'], 'device');

    expect(await findPhoto('photo')).toMatchObject({ syncState: 'cloudOnly' });
  });

  it('keeps the file of a photo that is not uploaded', async () => {
    const { context, listFiles } = await createTestLibrary({ photos: [QUEUED_PHOTO] });

    await deletePhotos(context, ['photo'], 'device');

    expect(await listFiles('photos')).toEqual(['photo.jpg']);
  });
});

describe('the cloud scope', () => {
  it('makes the photo local and queues its deletion on the server', async () => {
    const { context, findPhoto, describeJobs } = await createTestLibrary({
      photos: [SYNCED_PHOTO],
    });

    await deletePhotos(context, ['photo'], 'cloud');

    expect(await findPhoto('photo')).toMatchObject({ syncState: 'local' });
    expect(await describeJobs()).toEqual(['deleteCloud photo']);
  });
});

describe('the both scope', () => {
  it('hides a synced photo but keeps its file until the server confirms', async () => {
    const { context, findPhoto, listFiles } = await createTestLibrary({ photos: [SYNCED_PHOTO] });

    await deletePhotos(context, ['photo'], 'both');

    expect(await findPhoto('photo')).toBeUndefined();
    expect(await listFiles('photos')).toEqual(['photo.jpg']);
  });

  it('deletes the original and the thumbnail of a photo that is not uploaded', async () => {
    const { context, listFiles } = await createTestLibrary({ photos: [QUEUED_PHOTO] });

    await deletePhotos(context, ['photo'], 'both');

    expect(await listFiles('photos')).toEqual([]);
    expect(await listFiles('thumbnails')).toEqual([]);
  });

  it("replaces the photo's waiting jobs with its deletion", async () => {
    const { context, describeJobs } = await createTestLibrary({ photos: [QUEUED_PHOTO] });
    await tagPhotos(context, ['photo'], 'after');

    await deletePhotos(context, ['photo'], 'both');

    expect(await describeJobs()).toEqual(['deleteCloud photo']);
  });

  it('queues nothing before the first sign-in', async () => {
    const { context, listJobs } = await createTestLibrary({ userId: null, photos: [QUEUED_PHOTO] });

    await deletePhotos(context, ['photo'], 'both');

    expect(await listJobs()).toEqual([]);
  });

  it('deletes a file later when the first attempt fails', async () => {
    const { context, listFiles } = await createTestLibrary({ photos: [QUEUED_PHOTO] });
    jest.spyOn(context.platform.files, 'deletePath').mockRejectedValueOnce(new Error('EIO'));
    await deletePhotos(context, ['photo'], 'both');

    await deleteObsoleteFiles(context);

    expect(await listFiles('photos')).toEqual([]);
  });
});

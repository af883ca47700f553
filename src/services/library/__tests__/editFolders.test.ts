import { createFolder, moveFolder, renameFolder, setFolderSite } from '../editFolders';
import { createTestLibrary } from './testLibrary';

describe('createFolder', () => {
  it('queues the creation of the folder', async () => {
    const { context, listJobs } = await createTestLibrary();

    const folderId = await createFolder(context, { parentId: 'job', name: ' Tiling ' });

    expect(await listJobs()).toMatchObject([
      { folderId, change: { folder: { name: 'Tiling', parentId: 'job' }, changedFields: [] } },
    ]);
  });

  it("gives a crew member's subfolder to the owner of the tree", async () => {
    const { context, listFolders } = await createTestLibrary({
      folders: [{ id: 'job', ownerId: 'dana' }],
    });

    const id = await createFolder(context, { parentId: 'job', name: 'Tiling' });

    expect(await listFolders()).toContainEqual(expect.objectContaining({ id, ownerId: 'dana' }));
  });

  it('queues nothing inside a local-only folder', async () => {
    const { context, listJobs } = await createTestLibrary({
      folders: [{ id: 'job', isLocalOnly: true }],
    });

    await createFolder(context, { parentId: 'job', name: 'Tiling' });

    expect(await listJobs()).toEqual([]);
  });

  it('creates one folder when the same name is submitted twice at once', async () => {
    const { context, listFolders } = await createTestLibrary({ folders: [] });
    const newFolder = { parentId: null, name: 'Deck' };

    await Promise.allSettled([createFolder(context, newFolder), createFolder(context, newFolder)]);

    expect(await listFolders()).toHaveLength(1);
  });
});

describe('renameFolder', () => {
  it('keeps in each job the name as it was at the time', async () => {
    const { context, listJobs } = await createTestLibrary();

    await renameFolder(context, 'job', 'First');
    await renameFolder(context, 'job', 'Second');

    expect((await listJobs()).map((job) => job.change.folder.name)).toEqual(['First', 'Second']);
  });

  it("refuses another user's shared root", async () => {
    const { context } = await createTestLibrary({ folders: [{ id: 'job', ownerId: 'dana' }] });

    await expect(renameFolder(context, 'job', 'Mine')).rejects.toMatchObject({
      code: 'owner_required',
    });
  });
});

describe('moveFolder', () => {
  it('queues the creation of a local-only target before the move', async () => {
    const { context, describeJobs } = await createTestLibrary({
      folders: [
        { id: 'job' },
        { id: 'client', isLocalOnly: true },
        { id: 'year', parentId: 'client', isLocalOnly: true },
      ],
    });

    await moveFolder(context, 'job', 'year');

    expect(await describeJobs()).toEqual(['metadata client', 'metadata year', 'metadata job']);
  });
});

describe('setFolderSite', () => {
  it('stores a latitude of zero as a value', async () => {
    const { context, listFolders } = await createTestLibrary();

    await setFolderSite(context, 'job', { lat: 0, lng: -0.31789, radiusM: 50 });

    expect(await listFolders()).toMatchObject([{ siteLat: 0, siteLng: -0.31789, siteRadiusM: 50 }]);
  });

  it.each([{ lat: 95 }, { lng: NaN }, { radiusM: 49 }, { radiusM: 1001 }])(
    'refuses %p',
    async (values) => {
      const { context } = await createTestLibrary();

      const result = setFolderSite(context, 'job', { lat: 0, lng: 0, radiusM: 150, ...values });

      await expect(result).rejects.toMatchObject({ code: 'site_invalid' });
    },
  );
});

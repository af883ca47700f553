import { getIds } from '../../../domain/records';
import { getPhotoPage, getTagCounts, listFolderSummaries } from '../readLibrary';
import { createTestLibrary } from './testLibrary';

const FOLDERS = [{ id: 'job' }, { id: 'room', parentId: 'job' }];

describe('listFolderSummaries', () => {
  it('includes subfolders in the counts and the cover', async () => {
    const { context } = await createTestLibrary({
      folders: FOLDERS,
      photos: [
        { takenAt: 1, syncState: 'synced' },
        { id: 'newest', folderId: 'room', takenAt: 3, syncState: 'synced' },
        { folderId: 'room', takenAt: 2, syncState: 'queued' },
      ],
    });

    const summaries = await listFolderSummaries(context);

    expect(summaries.find(({ id }) => id === 'job')).toMatchObject({
      photoCount: 3,
      pendingUploadCount: 1,
      cover: { id: 'newest' },
    });
  });

  it('omits a photo whose deletion waits for the server', async () => {
    const { context } = await createTestLibrary({ photos: [{ deletedAt: 1 }] });

    expect(await listFolderSummaries(context)).toMatchObject([{ photoCount: 0, cover: null }]);
  });

  it('lists the folder with the newest photo first', async () => {
    const { context } = await createTestLibrary({
      folders: [{ id: 'deck' }, { id: 'fence' }],
      photos: [
        { folderId: 'deck', takenAt: 1 },
        { folderId: 'fence', takenAt: 2 },
      ],
    });

    expect(getIds(await listFolderSummaries(context))).toEqual(['fence', 'deck']);
  });
});

it('counts tags in the open folder only', async () => {
  const { context } = await createTestLibrary({
    folders: FOLDERS,
    photos: [
      { tag: 'before' },
      { tag: 'before' },
      { tag: 'none' },
      { tag: 'after', folderId: 'room' },
    ],
  });

  expect(await getTagCounts(context, 'job')).toEqual({ all: 3, before: 2, after: 0, none: 1 });
});

it('pages through photos that share one capture time without a gap or a repeat', async () => {
  const photos = Array.from({ length: 130 }, (_, index) => ({ id: `${999 - index}`, takenAt: 1 }));
  const { context } = await createTestLibrary({ photos });
  const list = { folderId: 'job', tagFilter: 'all' };

  const firstPage = await getPhotoPage(context, list, null);
  const lastPage = await getPhotoPage(context, list, firstPage.nextCursor);

  expect(getIds([...firstPage.photos, ...lastPage.photos])).toEqual(getIds(photos));
  expect(lastPage.nextCursor).toBeNull();
});

import { isArchived } from '../../../domain/folders/folderArchive';
import { getIds } from '../../../domain/records';
import { archiveFolder, restoreFolder } from '../archiveFolders';
import { createTestLibrary } from './testLibrary';

it('archives a folder without telling the server', async () => {
  const { context, listFolders, listJobs } = await createTestLibrary();

  await archiveFolder(context, 'job');

  expect(getIds((await listFolders()).filter(isArchived))).toEqual(['job']);
  expect(await listJobs()).toEqual([]);
});

it("restores a subfolder's ancestors but not its siblings", async () => {
  const { context, listFolders } = await createTestLibrary({
    folders: [
      { id: 'job', archivedAt: 1 },
      { id: 'plumbing', parentId: 'job' },
      { id: 'tiling', parentId: 'job', archivedAt: 1 },
    ],
  });

  await restoreFolder(context, 'plumbing');

  expect(getIds((await listFolders()).filter(isArchived))).toEqual(['tiling']);
});

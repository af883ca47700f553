import { groupBy, mapValues, maxBy } from 'es-toolkit';
import fc from 'fast-check';

import { buildPhoto } from '../../../dev/testing/builders';
import { createTestDevice } from '../../../dev/testing/createTestDevice';
import { isPendingUpload } from '../../domain/photos/photo';
import { openDatabase } from '../openDatabase';
import { selectPhotoTotalsByFolder } from '../photoListQueries';
import { deletePhotoRows, savePhotos, selectPhotosInFolders } from '../photoQueries';
import { photos } from '../schema';

const FOLDER_IDS = ['kitchen', 'fence'];

// Null `values` delete the row.
const writeArbitrary = fc.record({
  index: fc.nat(5),
  values: fc.option(
    fc.record({
      folderId: fc.constantFrom(...FOLDER_IDS),
      syncState: fc.constantFrom('local', 'queued', 'uploading', 'synced', 'failed', 'cloudOnly'),
      deletedAt: fc.constantFrom(null, null, 1),
    }),
  ),
});

function applyWrite(executor, { index, values }) {
  const id = `photo-${index}`;
  if (values === null) {
    return deletePhotoRows(executor, [id]);
  }
  return savePhotos(executor, [buildPhoto({ id, takenAt: index, ...values })]);
}

it("keeps each folder's totals equal to its rows after any inserts, updates and deletes", async () => {
  const database = await openDatabase(createTestDevice().platform.sqlConnection);

  await fc.assert(
    fc.asyncProperty(fc.array(writeArbitrary), async (writes) => {
      await database.runTransaction(async (transaction) => {
        await transaction.delete(photos);
        for (const write of writes) {
          await applyWrite(transaction, write);
        }
      });

      const rows = await selectPhotosInFolders(database.reader, FOLDER_IDS);
      const expectedTotals = mapValues(
        groupBy(rows, ({ folderId }) => folderId),
        (folderRows) =>
          expect.objectContaining({
            photoCount: folderRows.length,
            pendingUploadCount: folderRows.filter(isPendingUpload).length,
            cover: expect.objectContaining({ id: maxBy(folderRows, ({ takenAt }) => takenAt).id }),
          }),
      );
      expect(Object.fromEntries(await selectPhotoTotalsByFolder(database.reader))).toEqual(
        expectedTotals,
      );
    }),
  );
});

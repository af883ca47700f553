import { fetchSyncPage } from '../../../api/recordApi';
import { readAppState, writeAppState } from '../../../database/appStateQueries';
import { selectRemovedFolders, updateFolders } from '../../../database/folderQueries';
import type { Executor } from '../../../database/openDatabase';
import { selectPhotoRows } from '../../../database/photoQueries';
import { isPendingUpload, isStoredOnServer } from '../../../domain/photos/photo';
import type { SyncPage } from '../../../domain/sync/serverRecords';
import { getApiClient } from '../../account/session';
import { deleteObsoleteFiles, removePhotos } from '../../library/photoRemoval';
import type { ServiceContext } from '../../ServiceContext';
import { recoverPhotos } from '../recovery';
import { applyServerRecords } from './applyRecords';
import { deleteRemovedFolders } from './removedFolders';

async function applyPhotoRemovals(
  context: ServiceContext,
  transaction: Executor,
  photoIds: string[],
): Promise<void> {
  const photos = await selectPhotoRows(transaction, photoIds);
  await removePhotos(transaction, photos.filter(isStoredOnServer));
  // Otherwise the late reply to such a photo's upload would mark it as synced.
  await recoverPhotos(context, transaction, photos.filter(isPendingUpload));
}

function applyPage(context: ServiceContext, page: SyncPage): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    await applyServerRecords(context, transaction, page);
    await updateFolders(transaction, page.removedFolderIds, { isRemovedOnServer: true });
    if (page.removedPhotoIds.length > 0) {
      await applyPhotoRemovals(context, transaction, page.removedPhotoIds);
    }
    await writeAppState(transaction, 'syncCursor', page.nextSince);
  });
}

/** Applies the server's changes since the stored cursor. Needs `recordMutex`. */
export async function pullChanges(context: ServiceContext): Promise<void> {
  const { database } = context;
  let page: SyncPage;
  do {
    const since = await readAppState(database.reader, 'syncCursor');
    page = await fetchSyncPage(getApiClient(context), since);
    if (page.nextSince !== since) {
      await applyPage(context, page);
    }
  } while (page.hasMore);

  // A later page can move a record out of a removed folder, so this waits for the last one.
  if ((await selectRemovedFolders(database.reader)).length > 0) {
    await database.runTransaction((transaction) => deleteRemovedFolders(context, transaction));
  }
  await deleteObsoleteFiles(context);
}

import type { Executor } from '../../database/openDatabase';
import {
  deletePhotoRows,
  selectPhotosByIds,
  selectPhotosPairedWith,
} from '../../database/photoQueries';
import { selectPhotoIdsInState } from '../../database/photoStorageQueries';
import { buildUploaderFields } from '../../domain/account/account';
import type { Photo } from '../../domain/photos/photo';
import { getIds } from '../../domain/records';
import type { ServiceContext } from '../ServiceContext';
import { assignNewPhotoId, createNewIds } from './newIds';
import { recordNewPhotos, recordPhotoEdit } from './photoChanges';

/** Queues the photos for upload under new ids, because the server never accepts an id twice. */
export async function queueUnderNewIds(
  { platform, sessionStore }: ServiceContext,
  transaction: Executor,
  photos: Photo[],
): Promise<void> {
  const user = sessionStore.getState().account?.user ?? null;
  const newIds = createNewIds(photos);
  const newPhotos = photos.map((photo): Photo => ({
    ...assignNewPhotoId(photo, newIds),
    ...buildUploaderFields(user),
    syncState: 'queued',
  }));
  await deletePhotoRows(transaction, getIds(photos));
  await recordNewPhotos(transaction, newPhotos);

  for (const afterPhoto of await selectPhotosPairedWith(transaction, getIds(photos))) {
    const pairedPhotoId = newIds.get(afterPhoto.pairedPhotoId);
    await recordPhotoEdit(
      transaction,
      [afterPhoto.id],
      { pairedPhotoId },
      platform.clock.getTime(),
    );
  }
}

/** Queues the `local` photos among `photoIds`, which get new ids. Resolves to their count. */
export function backUpPhotos(context: ServiceContext, photoIds: string[]): Promise<number> {
  return context.database.runTransaction(async (transaction) => {
    const photos = await selectPhotosByIds(transaction, photoIds);
    const localPhotos = photos.filter(({ syncState }) => syncState === 'local');
    await queueUnderNewIds(context, transaction, localPhotos);
    return localPhotos.length;
  });
}

export async function backUpAllPhotos(context: ServiceContext): Promise<number> {
  return backUpPhotos(context, await selectPhotoIdsInState(context.database.reader, 'local'));
}

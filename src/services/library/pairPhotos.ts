import { compact } from 'es-toolkit';

import { selectCaptures } from '../../database/captureQueries';
import type { Executor } from '../../database/openDatabase';
import {
  selectBeforePhotos,
  selectPhotosByIds,
  selectPhotosByTag,
  selectPhotosPairedWith,
} from '../../database/photoQueries';
import {
  excludePairedPhotos,
  findPairs,
  type GuidePhoto,
  type PairingFields,
  type PairSide,
  type PhotoPair,
} from '../../domain/photos/pairs';
import type { Photo } from '../../domain/photos/photo';
import { getIds } from '../../domain/records';
import type { ServiceContext } from '../ServiceContext';
import { recordPhotoEdit } from './photoChanges';

/** Includes every pair that one of `photos` is in. Its other photo can be in any folder. */
async function selectPairs<Item extends PairingFields>(
  executor: Executor,
  photos: Item[],
): Promise<PhotoPair<Item | Photo>[]> {
  const namedPhotos = await selectPhotosByIds(
    executor,
    compact(photos.map(({ pairedPhotoId }) => pairedPhotoId)),
  );
  const befores = [...photos, ...namedPhotos].filter(({ tag }) => tag === 'before');
  return findPairs([...befores, ...(await selectPhotosPairedWith(executor, getIds(befores)))]);
}

async function filterUnpairedPhotos<Item extends PairingFields>(
  executor: Executor,
  photos: Item[],
): Promise<Item[]> {
  return excludePairedPhotos(photos, await selectPairs(executor, photos));
}

async function clearReferences(
  transaction: Executor,
  beforeId: string,
  now: number,
): Promise<void> {
  const photos = await selectPhotosPairedWith(transaction, [beforeId]);
  await recordPhotoEdit(transaction, getIds(photos), { pairedPhotoId: null }, now);
}

export async function findPhotoPair(
  { database: { reader } }: ServiceContext,
  photoId: string,
): Promise<PhotoPair | null> {
  const pairs = await selectPairs(reader, await selectPhotosByIds(reader, [photoId]));
  return pairs.find(({ before, after }) => before.id === photoId || after.id === photoId) ?? null;
}

/** The folder's photos that can take `side` in a new pair: those with its tag, then untagged. */
export async function listPairCandidates(
  { database: { reader } }: ServiceContext,
  folderId: string,
  side: PairSide,
): Promise<Photo[]> {
  const taggedPhotos = await selectPhotosByTag(reader, folderId, side);
  const unpairedPhotos = await filterUnpairedPhotos(reader, taggedPhotos);
  return [...unpairedPhotos, ...(await selectPhotosByTag(reader, folderId, 'none'))];
}

/** The unpaired Before photos, oldest first, without those that a queued capture will pair. */
export async function listGuidePhotos(
  { database: { reader } }: ServiceContext,
  folderId: string,
): Promise<GuidePhoto[]> {
  // In this order, a capture that becomes a photo between the two reads is seen by both.
  const captures = await selectCaptures(reader);
  const befores = await filterUnpairedPhotos(reader, await selectBeforePhotos(reader, folderId));
  const reservedIds = new Set(captures.map(({ pairedPhotoId }) => pairedPhotoId));
  return befores.filter(({ id }) => !reservedIds.has(id));
}

/** Tags both photos, and ends any other pair that either is in. */
export function pairPhotos(
  { database, platform }: ServiceContext,
  beforeId: string,
  afterId: string,
): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const now = platform.clock.getTime();
    await clearReferences(transaction, beforeId, now);
    await recordPhotoEdit(transaction, [beforeId], { tag: 'before' }, now);
    await recordPhotoEdit(transaction, [afterId], { tag: 'after', pairedPhotoId: beforeId }, now);
  });
}

export function unpairPhotos(
  { database, platform }: ServiceContext,
  beforeId: string,
): Promise<void> {
  return database.runTransaction((transaction) =>
    clearReferences(transaction, beforeId, platform.clock.getTime()),
  );
}

import { ne } from 'drizzle-orm';
import { compact, keyBy, omit, sumBy, uniqBy } from 'es-toolkit';
import assert from 'node:assert/strict';

import { downloadPhotoFile } from '../../src/api/fileApi';
import { fetchSyncPage } from '../../src/api/recordApi';
import { selectAllPhotoRows } from '../../src/database/accountQueries';
import { syncJobs } from '../../src/database/schema';
import { AppError } from '../../src/domain/AppError';
import { getApiClient } from '../../src/services/account/session';
import { resolvePath } from '../../src/services/library/photoPaths';
import { listFolderSummaries } from '../../src/services/library/readLibrary';
import { getUser, listFolders, listPhotos, type TestPhone } from '../testing/testPhone';
import type { LibraryModel } from './LibraryModel';

function assertSameRecords(actual: { id: string }[], expected: { id: string }[]): void {
  // The copies have the same prototypes, whichever of Jest's realms parsed the originals.
  const [actualById, expectedById] = [actual, expected].map((records) =>
    structuredClone(keyBy(records, ({ id }) => id)),
  );
  assert.deepEqual(actualById, expectedById);
}

export function assertNoLeak(model: LibraryModel): void {
  for (const [index, shot] of model.shots.entries()) {
    for (const email of shot.holderEmails) {
      assert(model.wasSharedWith(shot, email), `Leak of shot ${index}`);
    }
  }
  for (const placement of model.placementLog.unchosenPlacements) {
    const { recordKey, parentId } = placement;
    assert(model.canAppChoose(placement), `Leak of recordKey=${recordKey} to parentId=${parentId}`);
  }
}

export async function assertNoUnfinishedJob({ context }: TestPhone): Promise<void> {
  const jobs = await context.database.reader
    .select()
    .from(syncJobs)
    .where(ne(syncJobs.state, 'done'));
  assert(jobs.length === 0, `Stuck job: ${JSON.stringify(jobs[0])}`);
}

export function assertNoUnexpectedError({ device }: TestPhone): void {
  for (const { message, cause } of device.records.warnings) {
    assert(cause instanceof AppError, `${message}: ${String(cause)}`);
  }
}

export async function assertAgreesWithServer(phone: TestPhone): Promise<void> {
  const server = await fetchSyncPage(getApiClient(phone.context), null);
  const folders = (await listFolders(phone)).filter(({ isLocalOnly }) => !isLocalOnly);
  const photos = await listPhotos(phone);

  assertSameRecords(photos, await selectAllPhotoRows(phone.context.database.reader));
  assertSameRecords(
    folders.map((folder) =>
      omit(folder, ['isLocalOnly', 'isRemovedOnServer', 'lastUsedAt', 'archivedAt']),
    ),
    server.folders,
  );
  assertSameRecords(
    photos
      .filter(({ syncState }) => syncState !== 'local')
      .map((photo) => omit(photo, ['localPath', 'thumbnailPath', 'syncState', 'deletedAt'])),
    server.photos,
  );
}

export async function assertFolderCounts(phone: TestPhone): Promise<void> {
  const roots = (await listFolderSummaries(phone.context)).filter(
    ({ parentId }) => parentId === null,
  );
  assert.equal(
    sumBy(roots, ({ photoCount }) => photoCount),
    (await listPhotos(phone)).length,
  );
  assert.equal(
    sumBy(roots, ({ pendingUploadCount }) => pendingUploadCount),
    0,
  );
}

async function hashLocalOriginals(phone: TestPhone): Promise<string[]> {
  const { files } = phone.context.platform;
  const paths = compact((await listPhotos(phone)).map(({ localPath }) => localPath));
  return Promise.all(paths.map((path) => files.computeSha256(resolvePath(files, path))));
}

async function hashServerOriginals({ context }: TestPhone): Promise<string[]> {
  const client = getApiClient(context);
  const { files } = context.platform;
  const path = `${files.cacheDirectory}/original.jpg`;
  const { photos } = await fetchSyncPage(client, null);
  for (const { id, sha256 } of photos) {
    await downloadPhotoFile(client, { photoId: id, size: 'original' }, path);
    assert.equal(await files.computeSha256(path), sha256);
  }
  return photos.map(({ sha256 }) => sha256);
}

export async function assertNoLoss(model: LibraryModel, phones: TestPhone[]): Promise<void> {
  const localHashes = await Promise.all(phones.map(hashLocalOriginals));
  const userPhones = uniqBy(phones, (phone) => getUser(phone).id);
  const serverHashes = await Promise.all(userPhones.map(hashServerOriginals));
  const hashes = new Set<string | null>([...localHashes, ...serverHashes].flat());
  for (const [index, shot] of model.shots.entries()) {
    if (shot.isAcknowledged && !shot.deleteScopes.has('both')) {
      assert(hashes.has(shot.sha256), `Loss of shot ${index}`);
    }
  }
}

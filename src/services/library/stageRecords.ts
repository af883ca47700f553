import { v4 as createUuid } from 'uuid';

import { insertFolder } from '../../database/folderQueries';
import type { Executor } from '../../database/openDatabase';
import { type NewSyncJob, prependSyncJobs, updateJobs } from '../../database/syncJobQueries';
import { buildNewFolder } from '../../domain/folders/folder';
import { isCreation, type MetadataJob, replaceParentId } from '../../domain/sync/syncJob';
import { getActor, type ServiceContext } from '../ServiceContext';
import { buildFolderJob, recordFolderEdit } from './folderChanges';
import { buildPhotoJob } from './photoChanges';

/** The move has the `updatedAt` of the record's last job, so both win a conflict or neither does. */
function buildStagingMoves(recordJobs: MetadataJob[], stagingId: string): NewSyncJob[] {
  const change = recordJobs.at(-1)?.change;
  if (change?.recordType === 'folder') {
    // The server can have a folder whose creation waits, because a reply can be lost.
    return [buildFolderJob({ ...change.folder, parentId: stagingId }, ['parentId'])];
  }
  if (change === undefined || recordJobs.some((job) => isCreation(job.change))) {
    return [];
  }
  return [buildPhotoJob({ ...change.photo, folderId: stagingId }, ['folderId'])];
}

/**
 * Makes the server hold records in a temporary private folder, from the head of the record queue
 * until the last job of each. `jobGroups` has one list of waiting jobs for each record.
 */
export async function stageRecords(
  context: ServiceContext,
  transaction: Executor,
  jobGroups: MetadataJob[][],
): Promise<void> {
  const now = context.platform.clock.getTime();
  const stagingFolder = buildNewFolder({
    id: createUuid(),
    parentId: null,
    // The user sees the folder only if the server refuses a record's move out of it.
    name: context.i18n.t('folders.defaultNames.staging'),
    ownerId: getActor(context).userId,
    isLocalOnly: false,
    createdAt: now,
  });
  await insertFolder(transaction, stagingFolder);
  await prependSyncJobs(transaction, [
    buildFolderJob(stagingFolder, []),
    ...jobGroups.flatMap((jobs) => buildStagingMoves(jobs, stagingFolder.id)),
  ]);
  for (const job of jobGroups.flat().filter(({ change }) => isCreation(change))) {
    const change = replaceParentId(job.change, stagingFolder.id);
    await updateJobs(transaction, [job], { state: job.state, change });
  }
  await recordFolderEdit(transaction, stagingFolder.id, { deletedAt: now }, now);
}

import { groupBy, initial } from 'es-toolkit';

import type { Executor } from '../../database/openDatabase';
import { deleteJob } from '../../database/syncJobQueries';
import {
  selectAllFolderJobs,
  selectPendingJobsInFolders,
  selectPendingFolderJobs,
  selectPendingPhotoJobs,
} from '../../database/syncQueueQueries';
import {
  type FolderTree,
  getFolder,
  getFolderPath,
  getSubtree,
} from '../../domain/folders/folderTree';
import type { Photo } from '../../domain/photos/photo';
import { getIds } from '../../domain/records';
import {
  isFolderDeletion,
  isMetadataJob,
  isMove,
  isMoveInto,
  type MetadataJob,
} from '../../domain/sync/syncJob';
import type { ServiceContext } from '../ServiceContext';
import { stageRecords } from './stageRecords';

// Replaying a move that the user has since corrected would show photos to the wrong folder's crew
// and links. Each exported function runs after a move or a deletion has queued its job, and rewrites
// the earlier jobs. `tree` and `photos` are from before that change.

function getSupersededMoves(recordJobs: MetadataJob[]): MetadataJob[] {
  return initial(recordJobs).filter(({ change }) => isMove(change));
}

async function deleteSupersededMoves(
  transaction: Executor,
  recordJobs: MetadataJob[],
): Promise<void> {
  for (const job of getSupersededMoves(recordJobs)) {
    await deleteJob(transaction, job.id);
  }
}

/** Whether one of `otherJobs` follows a superseded move, and so can depend on it. */
function hasDependentJob(recordJobs: MetadataJob[], otherJobs: MetadataJob[]): boolean {
  return getSupersededMoves(recordJobs).some((move) =>
    otherJobs.some(({ sequence }) => sequence > move.sequence),
  );
}

/** Whether one of `folderJobs` moves `folderId` or an ancestor, and so all that it holds. */
function hasMoveOnPath(folderJobs: MetadataJob[], tree: FolderTree, folderId: string): boolean {
  const pathIds = getIds(getFolderPath(tree, folderId));
  return folderJobs.some((job) => isMove(job.change) && pathIds.includes(job.folderId));
}

async function hasMoveIntoSubtree(
  transaction: Executor,
  tree: FolderTree,
  folderId: string,
): Promise<boolean> {
  const subtreeIds = getIds(getSubtree(tree, folderId));
  const jobs = await selectPendingJobsInFolders(transaction, subtreeIds);
  return jobs.filter(isMetadataJob).some(({ change }) => isMoveInto(change, subtreeIds));
}

async function selectOtherFolderJobs(
  transaction: Executor,
  folderId: string,
): Promise<MetadataJob[]> {
  return (await selectAllFolderJobs(transaction)).filter((job) => job.folderId !== folderId);
}

export async function rewriteQueueForPhotoMove(
  context: ServiceContext,
  transaction: Executor,
  tree: FolderTree,
  photos: Photo[],
): Promise<void> {
  const photoJobs = await selectPendingPhotoJobs(transaction, getIds(photos));
  const jobsByPhotoId = groupBy(photoJobs.filter(isMetadataJob), ({ photoId }) => String(photoId));
  const folderJobs = (await selectAllFolderJobs(transaction)).filter(
    ({ change }) => isMove(change) || isFolderDeletion(change),
  );
  const stagedJobGroups: MetadataJob[][] = [];
  for (const { id, folderId } of photos.filter(({ syncState }) => syncState !== 'local')) {
    const jobs = jobsByPhotoId[id] ?? [];
    await deleteSupersededMoves(transaction, jobs);
    if (hasDependentJob(jobs, folderJobs) || hasMoveOnPath(folderJobs, tree, folderId)) {
      stagedJobGroups.push(jobs);
    }
  }
  if (stagedJobGroups.length > 0) {
    await stageRecords(context, transaction, stagedJobGroups);
  }
}

export async function rewriteQueueForFolderMove(
  context: ServiceContext,
  transaction: Executor,
  tree: FolderTree,
  folderId: string,
): Promise<void> {
  const { isLocalOnly, parentId } = getFolder(tree, folderId);
  if (isLocalOnly) {
    return;
  }
  const jobs = await selectPendingFolderJobs(transaction, [folderId]);
  const otherJobs = await selectOtherFolderJobs(transaction, folderId);
  const canHaveServerParent = parentId !== null || getSupersededMoves(jobs).length > 0;
  await deleteSupersededMoves(transaction, jobs);
  if (
    hasDependentJob(jobs, otherJobs) ||
    hasMoveOnPath(otherJobs, tree, folderId) ||
    (canHaveServerParent && (await hasMoveIntoSubtree(transaction, tree, folderId)))
  ) {
    await stageRecords(context, transaction, [jobs]);
  }
}

export async function rewriteQueueForFolderDeletion(
  context: ServiceContext,
  transaction: Executor,
  folderId: string,
): Promise<void> {
  const jobs = await selectPendingFolderJobs(transaction, [folderId]);
  if (getSupersededMoves(jobs).length === 0) {
    return;
  }
  await deleteSupersededMoves(transaction, jobs);
  if (hasDependentJob(jobs, await selectOtherFolderJobs(transaction, folderId))) {
    await stageRecords(context, transaction, [jobs]);
  }
}

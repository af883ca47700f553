import { minBy } from 'es-toolkit';

import type { Executor } from '../../database/openDatabase';
import { deleteJob } from '../../database/syncJobQueries';
import { selectMetadataJobsAfter } from '../../database/syncQueueQueries';
import { isMove, type RecordChange, type SyncJob } from '../../domain/sync/syncJob';

/** Whether `change` can have another effect once an earlier move of a `movedType` is left out. */
function canDependOnMove(change: RecordChange, movedType: RecordChange['recordType']): boolean {
  if (change.recordType === 'folder') {
    return isMove(change) || change.changedFields.includes('deletedAt');
  }
  return movedType === 'folder' && isMove(change);
}

/**
 * Deletes the waiting moves among `recordJobs`, whose records are about to move again. Replaying a
 * move that the user has corrected would show the photos to the wrong folder's crew and links.
 */
export async function deleteSupersededMoves(
  transaction: Executor,
  movedType: RecordChange['recordType'],
  recordJobs: SyncJob[],
): Promise<void> {
  const moveJobs = recordJobs.filter(({ change }) => change !== null && isMove(change));
  const firstMoveJob = minBy(moveJobs, ({ sequence }) => sequence);
  if (firstMoveJob === undefined) {
    return;
  }
  const laterJobs = await selectMetadataJobsAfter(transaction, firstMoveJob.sequence);
  const dependentJobs = laterJobs.filter(
    ({ change }) => change !== null && canDependOnMove(change, movedType),
  );
  const lastDependentSequence = dependentJobs.at(-1)?.sequence ?? 0;
  for (const job of moveJobs.filter(({ sequence }) => sequence >= lastDependentSequence)) {
    await deleteJob(transaction, job.id);
  }
}

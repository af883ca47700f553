import type { Executor } from '../../database/openDatabase';
import { updateJobs } from '../../database/syncJobQueries';
import type { ErrorCode } from '../../domain/AppError';
import { buildJobFailure } from '../../domain/sync/retryPolicy';
import type { SyncJob } from '../../domain/sync/syncJob';
import type { ServiceContext } from '../ServiceContext';

export function finishJobs(
  { platform }: ServiceContext,
  transaction: Executor,
  jobs: SyncJob[],
): Promise<void> {
  return updateJobs(transaction, jobs, {
    state: 'done',
    lastError: null,
    nextAttemptAt: 0,
    finishedAt: platform.clock.getTime(),
  });
}

export function recordFailedAttempt(
  { platform }: ServiceContext,
  transaction: Executor,
  job: SyncJob,
  errorCode: ErrorCode,
): Promise<void> {
  const failure = buildJobFailure(job.attempts, errorCode, platform.clock.getTime());
  return updateJobs(transaction, [job], failure);
}

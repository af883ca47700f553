import { compact } from 'es-toolkit';
import type { TFunction } from 'i18next';

import type { SyncActivityItem } from '../../database/syncActivityQueries';
import type { ErrorCode } from '../../domain/AppError';
import type { Formatters } from '../../i18n/formatters';
import { getStoredErrorMessage } from '../../i18n/getErrorMessage';
import { canRetryJob } from './activityListItems';

const LOCAL_FILE_ERROR_CODES: ErrorCode[] = ['file_damaged', 'file_missing'];

function describeContent(
  t: TFunction,
  { formatBytes }: Formatters,
  { kind, photo, photoId }: SyncActivityItem,
): string {
  switch (kind) {
    case 'upload':
      return photo === null ? t('syncActivity.item.deletedPhoto') : formatBytes(photo.bytes);
    case 'deleteCloud':
      return t('syncActivity.item.cloudDelete');
    case 'metadata':
      return t(photoId === null ? 'syncActivity.item.folderEdit' : 'syncActivity.item.photoEdit');
  }
}

/** What the job sends, and when it finished. */
export function describeJob(t: TFunction, formatters: Formatters, job: SyncActivityItem): string {
  const content = describeContent(t, formatters, job);
  if (job.state !== 'done' || job.finishedAt === null) {
    return content;
  }
  const { formatRelativeDay, formatTime } = formatters;
  return `${content} · ${formatRelativeDay(job.finishedAt)}, ${formatTime(job.finishedAt)}`;
}

/** Why the last attempt failed and what follows, or null when the job has no current error. */
export function describeJobError(
  t: TFunction,
  { formatTime }: Formatters,
  job: SyncActivityItem,
): string | null {
  const { kind, state, lastError, nextAttemptAt } = job;
  if (lastError === null || !canRetryJob(job)) {
    return null;
  }
  const isFileIntact = kind === 'upload' && !LOCAL_FILE_ERROR_CODES.includes(lastError);
  return compact([
    // A job runs only while the phone is online, so this code means that the server did not reply.
    lastError === 'needs_connection'
      ? t('syncActivity.item.noReply')
      : getStoredErrorMessage(t, lastError),
    state === 'failed' && isFileIntact && t('syncActivity.item.safe'),
    state === 'queued' && t('syncActivity.item.nextAttempt', { time: formatTime(nextAttemptAt) }),
  ]).join(' ');
}

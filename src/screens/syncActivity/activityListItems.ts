import type { SyncActivityItem } from '../../database/syncActivityQueries';
import type { SyncJobState } from '../../domain/sync/syncJob';

const SECTIONS = ['failed', 'inProgress', 'done'] as const;

type Section = (typeof SECTIONS)[number];

const SECTIONS_BY_STATE: Record<SyncJobState, Section> = {
  failed: 'failed',
  running: 'inProgress',
  queued: 'inProgress',
  done: 'done',
};

export type ActivityListItem =
  | { type: 'heading'; key: Section; hasRetryAll: boolean }
  | { type: 'job'; key: string; job: SyncActivityItem; isFirst: boolean; isLast: boolean };

/** True for a failed job, and for one that waits for its next attempt. */
export function canRetryJob({ state, nextAttemptAt }: SyncActivityItem): boolean {
  return state === 'failed' || (state === 'queued' && nextAttemptAt > 0);
}

/** "Retry all" goes on the heading of the first section that has a job to retry. */
export function listActivityItems(jobs: SyncActivityItem[]): ActivityListItem[] {
  const firstRetryableJob = jobs.find(canRetryJob);

  return SECTIONS.flatMap((section): ActivityListItem[] => {
    const sectionJobs = jobs.filter(({ state }) => SECTIONS_BY_STATE[state] === section);
    if (sectionJobs.length === 0) {
      return [];
    }
    const hasRetryAll = sectionJobs.some((job) => job === firstRetryableJob);
    return [
      { type: 'heading', key: section, hasRetryAll },
      ...sectionJobs.map((job, index): ActivityListItem => {
        const isLast = index === sectionJobs.length - 1;
        return { type: 'job', key: job.id, job, isFirst: index === 0, isLast };
      }),
    ];
  });
}

import { eq, lte, max, sql } from 'drizzle-orm';

import type { SyncNotice } from '../domain/sync/syncNotice';
import type { Executor } from './openDatabase';
import { syncNotices } from './schema';

export async function insertSyncNotice(executor: Executor, notice: SyncNotice): Promise<void> {
  await executor.insert(syncNotices).values(notice);
}

/** Adds up the notices that have the same kind and reason. */
export async function selectSyncNoticeTotals(
  executor: Executor,
): Promise<(SyncNotice & { lastSequence: number })[]> {
  const { sequence, kind, reason, name, count } = syncNotices;
  return executor
    .select({
      kind,
      reason,
      name,
      count: sql<number>`sum(${count})`,
      lastSequence: sql<number>`max(${sequence})`,
    })
    .from(syncNotices)
    .groupBy(kind, reason);
}

/** Resolves to 0 when no `changeUndone` notice is stored. */
export async function selectLastUndoSequence(executor: Executor): Promise<number> {
  const [row] = await executor
    .select({ sequence: max(syncNotices.sequence) })
    .from(syncNotices)
    .where(eq(syncNotices.kind, 'changeUndone'));
  return row?.sequence ?? 0;
}

export async function deleteSyncNotices(executor: Executor, lastSequence: number): Promise<void> {
  await executor.delete(syncNotices).where(lte(syncNotices.sequence, lastSequence));
}

import { chunk } from 'es-toolkit';

import { isOneOf, MAX_ROWS_PER_INSERT } from './bulk';
import type { Executor } from './openDatabase';
import { obsoleteFiles } from './schema';

export async function insertObsoletePaths(executor: Executor, paths: string[]): Promise<void> {
  for (const batch of chunk(paths, MAX_ROWS_PER_INSERT)) {
    await executor
      .insert(obsoleteFiles)
      .values(batch.map((path) => ({ path })))
      .onConflictDoNothing();
  }
}

export async function selectObsoletePaths(executor: Executor): Promise<string[]> {
  const rows = await executor.select().from(obsoleteFiles);
  return rows.map(({ path }) => path);
}

export async function deleteObsoletePaths(executor: Executor, paths: string[]): Promise<void> {
  await executor.delete(obsoleteFiles).where(isOneOf(obsoleteFiles.path, paths));
}

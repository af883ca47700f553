import { eq } from 'drizzle-orm';

import type { Capture } from '../domain/capture/capture';
import { isOneOf } from './bulk';
import type { Executor } from './openDatabase';
import { captures } from './schema';

export async function selectCaptures(executor: Executor): Promise<Capture[]> {
  return executor.select().from(captures);
}

export async function findCapture(executor: Executor, captureId: string): Promise<Capture | null> {
  const [capture] = await executor.select().from(captures).where(eq(captures.id, captureId));
  return capture ?? null;
}

export async function upsertCapture(executor: Executor, capture: Capture): Promise<void> {
  await executor
    .insert(captures)
    .values(capture)
    .onConflictDoUpdate({ target: captures.id, set: capture });
}

export async function deleteCaptureRows(executor: Executor, captureIds: string[]): Promise<void> {
  await executor.delete(captures).where(isOneOf(captures.id, captureIds));
}

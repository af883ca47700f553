import { eq } from 'drizzle-orm';

import type { Account, SessionStatus, SignInRequest } from '../domain/account/account';
import type { BusinessRecord } from '../domain/account/businessRecord';
import type { FolderChoice } from '../domain/location/autoFolder';
import type { Executor } from './openDatabase';
import { appState } from './schema';

/** Single values that change in the same transaction as the library. */
interface AppStateValues {
  account: Account;
  business: BusinessRecord;
  folderChoice: FolderChoice;
  libraryVerifiedAt: number;
  recoveryFolderId: string;
  sessionStatus: SessionStatus;
  signInRequest: SignInRequest;
  syncCursor: string;
}

export async function readAppState<Key extends keyof AppStateValues>(
  executor: Executor,
  key: Key,
): Promise<AppStateValues[Key] | null> {
  const [row] = await executor.select().from(appState).where(eq(appState.key, key));
  return (row?.value ?? null) as AppStateValues[Key] | null;
}

export async function writeAppState<Key extends keyof AppStateValues>(
  executor: Executor,
  key: Key,
  value: AppStateValues[Key] | null,
): Promise<void> {
  await executor
    .insert(appState)
    .values({ key, value })
    .onConflictDoUpdate({ target: appState.key, set: { value } });
}

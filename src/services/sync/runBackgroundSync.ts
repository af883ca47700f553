import type { Platform } from '../../platform/Platform';
import { startApp } from '../startApp';
import { runSyncUntilAborted } from './runSync';

/** Android's headless task, which can start in a process that has no UI. */
export async function runBackgroundSync(platform: Platform, signal: AbortSignal): Promise<void> {
  await runSyncUntilAborted(await startApp(platform), signal);
}

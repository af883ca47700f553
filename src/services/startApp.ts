import type { Platform } from '../platform/Platform';
import { restoreSession } from './account/session';
import { startSignInLinkListener } from './account/signInLinks';
import { startCaptureQueue } from './capture/captureQueue';
import { deleteOldExports } from './export/exportFiles';
import { deleteObsoleteFiles } from './library/photoRemoval';
import { createServiceContext, type ServiceContext } from './ServiceContext';
import { startLanguageTracking } from './startLanguageTracking';
import { startSync } from './sync/startSync';

const startsByPlatform = new WeakMap<Platform, Promise<ServiceContext>>();

async function startServices(platform: Platform): Promise<ServiceContext> {
  const context = await createServiceContext(platform);
  startLanguageTracking(context);
  await restoreSession(context);
  startSignInLinkListener(context);
  await deleteObsoleteFiles(context);
  await deleteOldExports(platform);
  await startCaptureQueue(context);
  await startSync(context);
  return context;
}

/**
 * Starts the services once per process: on Android the UI and the headless task share one
 * runtime and one SQLite connection. A failed start can be repeated.
 */
export async function startApp(platform: Platform): Promise<ServiceContext> {
  const start = startsByPlatform.get(platform) ?? startServices(platform);
  startsByPlatform.set(platform, start);
  try {
    return await start;
  } catch (error) {
    startsByPlatform.delete(platform);
    throw error;
  }
}

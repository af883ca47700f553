import type { Unsubscribe } from '../../platform/Unsubscribe';
import { getActor, type ServiceContext } from '../ServiceContext';

/** Why the jobs wait. Waiting never counts as an attempt. */
export type SyncBlocker = 'signedOut' | 'offline' | 'waitingForWifi';

export function getSyncBlocker(context: ServiceContext): SyncBlocker | null {
  const { connectionType } = context.connectionStore.getState();
  if (!getActor(context).isSignedIn) {
    return 'signedOut';
  }
  if (connectionType === 'offline') {
    return 'offline';
  }
  const { uploadOnWifiOnly } = context.settingsStore.getState();
  return uploadOnWifiOnly && connectionType === 'cellular' ? 'waitingForWifi' : null;
}

/** Calls `listener` when the result of `getSyncBlocker` changes. */
export function subscribeToSyncBlocker(context: ServiceContext, listener: () => void): Unsubscribe {
  let blocker = getSyncBlocker(context);
  const stores = [context.connectionStore, context.sessionStore, context.settingsStore];
  const subscriptions = stores.map((store) =>
    store.subscribe(() => {
      if (getSyncBlocker(context) !== blocker) {
        blocker = getSyncBlocker(context);
        listener();
      }
    }),
  );
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

export function canRunJobs(context: ServiceContext): boolean {
  return getSyncBlocker(context) === null;
}

/** "Wi-Fi only" blocks the jobs, but not pulls or what the user asks for. */
export function canCallServer(context: ServiceContext): boolean {
  return canRunJobs(context) || getSyncBlocker(context) === 'waitingForWifi';
}

/** The system reports a change of connection late, and not at all to a suspended app. */
export async function refreshConnectionType({
  connectionStore,
  platform,
}: ServiceContext): Promise<void> {
  connectionStore.setConnectionType(await platform.network.getConnectionType());
}

/**
 * Call it before a request. The returned function says whether a change of connection or the end
 * of the session has interrupted that request, which then does not count as an attempt.
 */
export function watchInterruption(context: ServiceContext): () => Promise<boolean> {
  const { changeCount } = context.connectionStore.getState();
  return async () => {
    await refreshConnectionType(context);
    return context.connectionStore.getState().changeCount > changeCount || !canCallServer(context);
  };
}

import { useCallback, useSyncExternalStore } from 'react';

import {
  getSyncBlocker,
  subscribeToSyncBlocker,
  type SyncBlocker,
} from '../services/sync/syncConditions';
import { useServiceContext } from './useServiceContext';

export function useSyncBlocker(): SyncBlocker | null {
  const context = useServiceContext();
  const subscribe = useCallback(
    (listener: () => void) => subscribeToSyncBlocker(context, listener),
    [context],
  );
  return useSyncExternalStore(subscribe, () => getSyncBlocker(context));
}

import { useSyncExternalStore } from 'react';

import { usePlatform } from './useServiceContext';

export function useIsInForeground(): boolean {
  const { appLifecycle } = usePlatform();
  return useSyncExternalStore(appLifecycle.subscribe, appLifecycle.isInForeground);
}

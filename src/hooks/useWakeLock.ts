import { useEffect } from 'react';

import { usePlatform } from './useServiceContext';

/** Keeps the screen from locking while the component is mounted. */
export function useWakeLock(): void {
  const { wakeLock } = usePlatform();
  useEffect(() => wakeLock.acquire(), [wakeLock]);
}

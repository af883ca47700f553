import { useStore } from 'zustand';

import type { Settings } from '../domain/settings';
import { useServiceContext } from './useServiceContext';

export function useSettings(): Settings {
  return useStore(useServiceContext().settingsStore);
}

import { createContext, type ReactNode, useContext } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Theme } from '../../theme/themes';

export interface SheetEntry {
  id: string;
  title: string;
  content: ReactNode;
  /** The theme where the Sheet was rendered, which the host does not inherit. */
  theme: Theme;
  onClose: () => void;
  /** True while the sheet slides out, after its Sheet has unmounted. */
  isClosing: boolean;
}

/** The sheets on screen, bottom first. */
interface SheetStore extends StoreApi<{ entries: SheetEntry[] }> {
  upsertEntry: (entry: SheetEntry) => void;
  markClosing: (id: string) => void;
  removeEntry: (id: string) => void;
  requestClose: (id: string) => void;
}

export function createSheetStore(): SheetStore {
  const entriesById = new Map<string, SheetEntry>();
  const store = createStore<{ entries: SheetEntry[] }>(() => ({ entries: [] }));

  function upsertEntry(entry: SheetEntry): void {
    entriesById.set(entry.id, entry);
    store.setState({ entries: [...entriesById.values()] });
  }

  return {
    ...store,
    upsertEntry,
    markClosing(id) {
      const entry = entriesById.get(id);
      if (entry !== undefined) {
        upsertEntry({ ...entry, isClosing: true });
      }
    },
    removeEntry(id) {
      entriesById.delete(id);
      store.setState({ entries: [...entriesById.values()] });
    },
    requestClose(id) {
      const entry = entriesById.get(id);
      if (entry?.isClosing === false) {
        entry.onClose();
      }
    },
  };
}

export const SheetVisibilityProvider = createContext(false);

/** True while any sheet is on screen. */
export function useIsSheetVisible(): boolean {
  return useContext(SheetVisibilityProvider);
}

export const SheetStoreProvider = createContext<SheetStore | null>(null);

export function useSheetStore(): SheetStore {
  const store = useContext(SheetStoreProvider);
  if (store === null) {
    throw new Error('useSheetStore was called outside SheetHost');
  }
  return store;
}

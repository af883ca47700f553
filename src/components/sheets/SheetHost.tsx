import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ThemeProvider } from '../../theme/useTheme';
import { SheetFrame } from './SheetFrame';
import { createSheetStore, SheetStoreProvider, SheetVisibilityProvider } from './sheetStore';

interface SheetHostProps {
  children: ReactNode;
}

/**
 * Draws every Sheet above `children`. Sheets are not native modals, because iOS refuses to present
 * a modal, or the system's share sheet, while another one is open or closing.
 */
export function SheetHost({ children }: SheetHostProps): ReactElement {
  const [store] = useState(createSheetStore);
  const { entries } = useStore(store);
  const topEntry = entries.filter(({ isClosing }) => !isClosing).at(-1);

  return (
    <SheetStoreProvider value={store}>
      <View aria-hidden={topEntry !== undefined} collapsable={false} style={styles.content}>
        <SheetVisibilityProvider value={entries.length > 0}>{children}</SheetVisibilityProvider>
      </View>
      {entries.map((entry) => (
        <ThemeProvider key={entry.id} value={entry.theme}>
          <SheetFrame entry={entry} isOnTop={entry === topEntry} />
        </ThemeProvider>
      ))}
    </SheetStoreProvider>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});

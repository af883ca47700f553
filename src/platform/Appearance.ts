import type { Unsubscribe } from './Unsubscribe';

export type ColorScheme = 'light' | 'dark';

export interface Appearance {
  getColorScheme: () => ColorScheme;
  subscribe: (listener: () => void) => Unsubscribe;
}

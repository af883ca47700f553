import { createContext, useContext } from 'react';

import { type Theme, THEMES } from './themes';

export const ThemeProvider = createContext<Theme>(THEMES.light);

export function useTheme(): Theme {
  return useContext(ThemeProvider);
}

import { memoize } from 'es-toolkit';
import { StyleSheet } from 'react-native';

import type { Theme } from './themes';
import { useTheme } from './useTheme';

/** Returns a hook that gives the current theme's styles. They are built once for each theme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const getStyles = memoize((theme: Theme) => StyleSheet.create(buildStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}

import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { SheetHost } from '../components/sheets/SheetHost';
import { useTheme } from '../theme/useTheme';
import { RootNavigator } from './RootNavigator';

export function AppNavigation(): ReactElement {
  const { colors, colorScheme } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [colors, colorScheme],
  );

  return (
    <NavigationContainer theme={navigationTheme}>
      <SheetHost>
        <RootNavigator />
      </SheetHost>
    </NavigationContainer>
  );
}

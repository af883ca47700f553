import { type ReactElement, useMemo, useSyncExternalStore } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ErrorBoundary } from './components/ErrorBoundary';
import { FailureScreen } from './components/FailureScreen';
import { Screen } from './components/Screen';
import { ServicesProvider } from './components/ServicesProvider';
import { ToastHost } from './components/ToastHost';
import { useAppStart } from './hooks/useAppStart';
import { createI18n } from './i18n/createI18n';
import { AppNavigation } from './navigation/AppNavigation';
import type { Platform } from './platform/Platform';
import { THEMES } from './theme/themes';
import { ThemeProvider } from './theme/useTheme';

interface AppProps {
  platform: Platform;
}

export function App({ platform }: AppProps): ReactElement {
  const { appearance, locale, logger } = platform;
  const colorScheme = useSyncExternalStore(appearance.subscribe, appearance.getColorScheme);
  const start = useAppStart(platform);
  // A failed start has no ServiceContext, which holds the app's own instance.
  const fallbackI18n = useMemo(() => createI18n(locale), [locale]);

  return (
    <GestureHandlerRootView>
      <ThemeProvider value={THEMES[colorScheme]}>
        {start.status === 'starting' && <Screen />}
        {start.status === 'failed' && (
          <I18nextProvider i18n={fallbackI18n}>
            <FailureScreen failure="startFailure" onRetry={start.retry} />
          </I18nextProvider>
        )}
        {start.status === 'started' && (
          <ServicesProvider context={start.context}>
            <ErrorBoundary logger={logger}>
              <AppNavigation />
              <ToastHost />
            </ErrorBoundary>
          </ServicesProvider>
        )}
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}

import './src/platform/native/polyfills';

import { registerRootComponent } from 'expo';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './src/App';
import { registerHeadlessTask } from './src/platform/native/backgroundTasks';
import { createNativePlatform } from './src/platform/native/createNativePlatform';
import { runBackgroundSync } from './src/services/sync/runBackgroundSync';

const platform = createNativePlatform();

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App platform={platform} />
    </SafeAreaProvider>
  );
}

registerRootComponent(Root);
registerHeadlessTask((signal) => runBackgroundSync(platform, signal));

import { AppState } from 'react-native';

import type { AppLifecycle } from '../AppLifecycle';

// iOS reports `inactive` under a permission prompt or Control Center, while the app still runs.
export const appLifecycle: AppLifecycle = {
  isInForeground: () => AppState.currentState !== 'background',

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') {
        listener(state !== 'background');
      }
    });
    return () => subscription.remove();
  },
};

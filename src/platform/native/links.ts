import { Linking, Platform } from 'react-native';

import type { Links } from '../Links';

export const links: Links = {
  getInitialUrl: () => Linking.getInitialURL(),
  openSystemSettings: () => Linking.openSettings(),

  // iOS has no public URL for its Location Services page.
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};

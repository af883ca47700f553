import { Linking } from 'react-native';

import type { Links } from '../Links';

export const links: Links = {
  getInitialUrl: () => Linking.getInitialURL(),
  openSystemSettings: () => Linking.openSettings(),

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};

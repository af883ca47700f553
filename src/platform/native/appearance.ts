import { Appearance as SystemAppearance } from 'react-native';

import type { Appearance } from '../Appearance';

export const appearance: Appearance = {
  getColorScheme: () => (SystemAppearance.getColorScheme() === 'dark' ? 'dark' : 'light'),

  subscribe(listener) {
    const subscription = SystemAppearance.addChangeListener(listener);
    return () => subscription.remove();
  },
};

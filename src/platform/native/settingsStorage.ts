import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SettingsStorage } from '../SettingsStorage';

export const settingsStorage: SettingsStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
};

import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { Keystore } from '../Keystore';

const SERVICE = 'app.jobroll.session';
const USERNAME = 'session';

export const keystore: Keystore = {
  async readSessionToken() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials === false ? null : credentials.password;
  },

  async writeSessionToken(sessionToken) {
    // Background sync reads the token while the phone is locked, so neither system may prompt.
    const result = await setGenericPassword(USERNAME, sessionToken, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (result === false) {
      throw new Error(`The keystore did not store the item for service=${SERVICE}`);
    }
  },

  async deleteSessionToken() {
    await resetGenericPassword({ service: SERVICE });
  },
};

import { getGenericPassword, setGenericPassword } from 'react-native-keychain';

import { keystore } from '../keystore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

it('stores the token on this device only, readable without a prompt while locked', async () => {
  setGenericPassword.mockResolvedValue({ service: 'app.jobroll.session' });

  await keystore.writeSessionToken('token');

  expect(setGenericPassword).toHaveBeenCalledWith('session', 'token', {
    service: 'app.jobroll.session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when the keystore does not store the token', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(keystore.writeSessionToken('token')).rejects.toThrow('did not store');
});

it('reads the stored token', async () => {
  getGenericPassword.mockResolvedValue({ username: 'session', password: 'token' });

  expect(await keystore.readSessionToken()).toBe('token');
});

it('returns null when no token is stored', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await keystore.readSessionToken()).toBeNull();
});

it('rejects instead of returning null while the keystore is unavailable', async () => {
  getGenericPassword.mockRejectedValue(new Error('User interaction is not allowed.'));

  await expect(keystore.readSessionToken()).rejects.toThrow('not allowed');
});

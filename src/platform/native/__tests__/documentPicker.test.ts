import { keepLocalCopy, pick } from '@react-native-documents/picker';

import { documentPicker } from '../documentPicker';

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

beforeEach(() => {
  pick.mockResolvedValue([{ uri: 'content://documents/1', name: 'my logo.png' }]);
});

it('returns the path of the cached copy', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: 'file:///cache/my%20logo.png' }]);

  expect(await documentPicker.pickImage()).toBe('/cache/my logo.png');
});

it('rejects when the copy fails', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left on device' }]);

  await expect(documentPicker.pickImage()).rejects.toThrow('No space left on device');
});

it('returns null when the user cancels', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickImage()).toBeNull();
});

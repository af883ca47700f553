import * as RNFS from '@dr.pogodin/react-native-fs';
import { File } from 'expo-file-system';

import { files } from '../files';

jest.mock('@dr.pogodin/react-native-fs', () => ({ exists: jest.fn(), unlink: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

it('closes the file and rejects when a write fails', async () => {
  const handle = {
    writeBytes() {
      throw new Error('No space left on device');
    },
    close: jest.fn(),
  };
  File.mockImplementation(() => ({ create: jest.fn(), open: () => handle }));

  await expect(files.writeFile('/photo.jpg', new Uint8Array(1))).rejects.toThrow('No space left');
  expect(handle.close).toHaveBeenCalled();
});

it('deletes an existing path', async () => {
  RNFS.exists.mockResolvedValue(true);
  RNFS.unlink.mockResolvedValue(undefined);

  await files.deletePath('/photo.jpg');

  expect(RNFS.unlink).toHaveBeenCalledWith('/photo.jpg');
});

it('resolves when the path to delete is missing', async () => {
  RNFS.exists.mockResolvedValue(false);
  RNFS.unlink.mockRejectedValue(new Error('ENOENT'));

  await expect(files.deletePath('/missing.jpg')).resolves.toBeUndefined();
});

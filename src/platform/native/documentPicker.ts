import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';

import type { DocumentPicker } from '../DocumentPicker';
import { convertUriToPath } from './fileUri';

// iOS filters by uniform type identifier, Android by MIME type.
const IMAGE_TYPES =
  Platform.OS === 'ios' ? ['public.png', 'public.jpeg'] : ['image/png', 'image/jpeg'];

async function copyToCache({ uri, name }: DocumentPickerResponse): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: name ?? 'image' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying uri=${uri} to the cache directory failed: ${copy.copyError}`);
  }
  return convertUriToPath(copy.localUri);
}

export const documentPicker: DocumentPicker = {
  async pickImage() {
    try {
      const [response] = await pick({ type: IMAGE_TYPES });
      return await copyToCache(response);
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};

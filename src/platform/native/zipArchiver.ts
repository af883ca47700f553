import { NO_COMPRESSION, subscribe, zip } from 'react-native-zip-archive';

import type { ZipArchiver } from '../ZipArchiver';

export const zipArchiver: ZipArchiver = {
  async zipDirectory({ sourceDirectory, targetPath, signal, onProgress }) {
    const subscription = subscribe(({ progress }) => onProgress(progress));
    try {
      // Only with a list of sources does iOS keep empty directories and cancel between files.
      await zip([sourceDirectory], targetPath, { compressionLevel: NO_COMPRESSION, signal });
    } finally {
      subscription.remove();
    }
  },
};

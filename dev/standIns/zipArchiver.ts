import { zipSync } from 'fflate';

import type { ZipArchiver } from '../../src/platform/ZipArchiver';
import type { StandInContext } from './StandInContext';

export function createZipArchiver({ disk, runCall }: StandInContext): ZipArchiver {
  return {
    zipDirectory: ({ sourceDirectory, targetPath, signal, onProgress }) =>
      runCall(async () => {
        disk.assertAbsent(targetPath);
        onProgress(0);
        signal.throwIfAborted();

        const entries = disk
          .listDescendants(sourceDirectory)
          .map(([name, entry]): [string, Uint8Array] =>
            entry === 'directory' ? [`${name}/`, new Uint8Array()] : [name, entry],
          );
        await disk.writeFile(targetPath, zipSync(Object.fromEntries(entries), { level: 0 }));
        signal.throwIfAborted();
        onProgress(1);
      }),
  };
}

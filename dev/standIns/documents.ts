import type { DocumentPicker } from '../../src/platform/DocumentPicker';
import type { DocumentViewer } from '../../src/platform/DocumentViewer';
import type { ShareSheet } from '../../src/platform/ShareSheet';
import type { NamedFile } from './deviceRecords';
import { getBaseName, type Disk } from './Disk';
import type { StandInContext } from './StandInContext';

export function createShareSheet({ host, disk, records, runCall }: StandInContext): ShareSheet {
  return {
    shareFiles: (paths, mimeType) =>
      runCall(() => {
        const files = paths.map((path) => {
          if (!path.startsWith(`${disk.storageRoot}/Caches/`)) {
            throw new Error(`Cannot share path=${path} from outside the cache directory`);
          }
          return readNamedFile(disk, path, mimeType);
        });
        records.sharedFiles.push(...files);
        return host.systemUi.shareFiles(files);
      }),
    shareText: (text) =>
      runCall(() => {
        records.sharedTexts.push(text);
        return host.systemUi.shareText(text);
      }),
  };
}

export function createDocumentViewer(context: StandInContext): DocumentViewer {
  const { host, disk, records, runCall } = context;

  return {
    viewPdf: (path) =>
      runCall(() => {
        const file = readNamedFile(disk, path, 'application/pdf');
        records.viewedPdfs.push(file);
        return host.systemUi.viewPdf(file);
      }),
  };
}

export function createDocumentPicker({ host, disk, runCall }: StandInContext): DocumentPicker {
  return {
    pickImage: async () => {
      const file = await runCall(() => host.systemUi.pickImage());
      if (file === null) {
        return null;
      }
      const path = `${disk.storageRoot}/Caches/${crypto.randomUUID()}-${file.name}`;
      await runCall(() => disk.writeFile(path, file.bytes));
      return path;
    },
  };
}

function readNamedFile(disk: Disk, path: string, mimeType: string): NamedFile {
  return { name: getBaseName(path), mimeType, bytes: disk.readFile(path) };
}

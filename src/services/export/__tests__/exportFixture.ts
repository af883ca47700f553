import type { DeviceState } from '../../../../dev/standIns/deviceState';
import { buildFolder, buildPhoto } from '../../../../dev/testing/builders';
import { createTestDevice } from '../../../../dev/testing/createTestDevice';
import { insertFolder } from '../../../database/folderQueries';
import { insertPhotos } from '../../../database/photoQueries';
import { DEFAULT_EXPORT_OPTIONS, type ExportOptions } from '../../../domain/export/exportOptions';
import type { Folder } from '../../../domain/folders/folder';
import type { Photo } from '../../../domain/photos/photo';
import { resolvePath } from '../../library/photoPaths';
import { createServiceContext } from '../../ServiceContext';
import { createExport } from '../createExport';
import type { ExportControls } from '../ExportRun';

type ExportOverrides = Partial<
  ExportOptions & ExportControls & { title: string; folderId: string; photoIds: string[] }
>;

/** A phone with one folder, "Kitchen Refit". */
export async function createExportFixture(
  folderOverrides: Partial<Folder> = {},
  stateOverrides: Partial<DeviceState> = {},
) {
  const device = createTestDevice(stateOverrides);
  const context = await createServiceContext(device.platform);
  const { files } = device.platform;
  const sceneBytes = await files.readFile(await device.capturePhoto());

  async function addFolder(overrides: Partial<Folder>) {
    const newFolder = buildFolder(overrides);
    await context.database.runTransaction((transaction) => insertFolder(transaction, newFolder));
    return newFolder;
  }
  const folder = await addFolder(folderOverrides);

  async function addPhotos(overrides: Partial<Photo>[], jpegBytes = sceneBytes) {
    const defaults = { folderId: folder.id, width: 300, height: 400, bytes: jpegBytes.length };
    const photos = overrides.map((values) => buildPhoto({ ...defaults, ...values }));
    await context.database.runTransaction((transaction) => insertPhotos(transaction, photos));
    for (const { localPath } of photos) {
      if (localPath !== null) {
        await files.writeFile(resolvePath(files, localPath), jpegBytes);
      }
    }
    return photos;
  }

  async function runExport({
    title = '',
    folderId = folder.id,
    photoIds,
    signal = new AbortController().signal,
    onProgress = () => undefined,
    ...options
  }: ExportOverrides = {}) {
    const request = {
      source: { folderId, photoIds },
      options: { ...DEFAULT_EXPORT_OPTIONS, ...options },
      title,
    };
    const result = await createExport(context, request, { signal, onProgress });
    return { ...result, file: await files.readFile(result.path) };
  }

  const listCacheFiles = () => device.listFiles().filter((path) => path.startsWith('Caches/'));

  return { device, context, folder, sceneBytes, addFolder, addPhotos, runExport, listCacheFiles };
}

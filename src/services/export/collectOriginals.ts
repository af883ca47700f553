import { AppError } from '../../domain/AppError';
import type { Photo } from '../../domain/photo';
import { getIds } from '../../domain/records';
import { resolvePath } from '../library/photoPaths';
import { getPhotos } from '../library/readLibrary';
import type { ServiceContext } from '../ServiceContext';
import { type ExportRun, type LocalPhoto } from './ExportRun';

/** Resolves to the photos whose original is on the phone. */
export async function collectOriginals(
  context: ServiceContext,
  run: ExportRun,
  photos: Photo[],
): Promise<LocalPhoto[]> {
  const { files } = context.platform;

  const currentPhotos = await getPhotos(context, getIds(photos));
  const localPathsById = new Map(currentPhotos.map(({ id, localPath }) => [id, localPath]));
  const localPhotos: LocalPhoto[] = [];
  for (const photo of photos) {
    const localPath = localPathsById.get(photo.id) ?? null;
    if (localPath !== null && (await files.exists(resolvePath(files, localPath)))) {
      localPhotos.push({ ...photo, localPath });
    } else {
      run.skippedPhotos.push({
        photo,
        reason: localPath === null ? 'notDownloaded' : 'unreadable',
      });
    }
  }
  if (localPhotos.length === 0) {
    throw new AppError('export_photos_unavailable', `All of photoCount=${photos.length} skipped`);
  }
  return localPhotos;
}

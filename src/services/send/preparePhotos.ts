import { sumBy } from 'es-toolkit';

import { AppError } from '../../domain/AppError';
import { addExif } from '../../domain/capture/exif';
import { createNameAllocator } from '../../domain/export/entryNames';
import { getPhotoCoordinates, type Photo } from '../../domain/photos/photo';
import { type ExportControls, runStage } from '../export/ExportRun';
import { getPhotos } from '../library/readLibrary';
import type { ServiceContext } from '../ServiceContext';
import { renderPicture } from './renderPicture';
import { createSharedFiles, requireOriginal } from './sendSteps';

/** Messaging and mail apps refuse or silently drop larger batches. */
const MAX_SENT_PHOTO_COUNT = 100;

async function renderMarkedCopy(
  { platform: { files, imageProcessor } }: ServiceContext,
  photo: Photo,
  originalPath: string,
): Promise<Uint8Array> {
  const { width, height, markup } = photo;
  const jpegBytes = await files.readFile(originalPath);
  const markedBytes = await imageProcessor.runSkiaTask(renderPicture, {
    size: { width, height },
    panels: [{ jpegBytes, rect: { x: 0, y: 0, width, height }, markup, label: null }],
  });
  return addExif(markedBytes, { ...photo, position: getPhotoCoordinates(photo) });
}

/** Resolves to a copy of each photo under its capture name, oldest first, with its markup. */
export async function preparePhotos(
  context: ServiceContext,
  photoIds: string[],
  controls: ExportControls,
): Promise<string[]> {
  const { files } = context.platform;
  if (photoIds.length > MAX_SENT_PHOTO_COUNT) {
    throw new AppError(
      'send_too_large',
      `photoCount=${photoIds.length} exceeds MAX_SENT_PHOTO_COUNT=${MAX_SENT_PHOTO_COUNT}`,
      { maxCount: MAX_SENT_PHOTO_COUNT },
    );
  }
  const photos = await getPhotos(context, photoIds);
  if (photos.length === 0) {
    throw new AppError('photo_not_found', `All of photoCount=${photoIds.length} are deleted`);
  }

  const requiredBytes = sumBy(photos, ({ bytes }) => bytes);
  return createSharedFiles(context, requiredBytes, async (directory) => {
    const { allocateFileName } = createNameAllocator();
    const fileNames: string[] = [];
    await runStage(controls, 'preparing', photos, async (photo) => {
      const originalPath = await requireOriginal(context, photo, controls.signal);
      const fileName = allocateFileName(photo.fileName);
      const path = `${directory}/${fileName}`;
      if (photo.markup.length === 0) {
        await files.copyFile(originalPath, path);
      } else {
        await files.writeFile(path, await renderMarkedCopy(context, photo, originalPath));
      }
      fileNames.push(fileName);
    });
    return fileNames;
  });
}

import { v4 as createUuid } from 'uuid';

import type { Logo } from '../../domain/account/business';
import { AppError } from '../../domain/AppError';
import { limitLongEdge } from '../../domain/geometry';
import type { Platform } from '../../platform/Platform';
import { resolvePath } from '../library/photoPaths';
import { readImageSize, renderLogo } from './renderLogo';

const MAX_SOURCE_MEGABYTES = 10;
const MAX_SOURCE_MEGAPIXELS = 25;
const LOGO_LONG_EDGE = 512;

function createTooLargeError(message: string): AppError {
  const values = { megabytes: MAX_SOURCE_MEGABYTES, megapixels: MAX_SOURCE_MEGAPIXELS };
  return new AppError('logo_too_large', message, values);
}

async function storeDownscaledCopy(
  { files, imageProcessor }: Platform,
  sourcePath: string,
): Promise<Logo> {
  const byteCount = await files.getFileSize(sourcePath);
  if (byteCount > MAX_SOURCE_MEGABYTES * 1e6) {
    throw createTooLargeError(`byteCount=${byteCount} exceeds ${MAX_SOURCE_MEGABYTES} MB`);
  }
  const bytes = await files.readFile(sourcePath);
  const sourceSize = await imageProcessor.runSkiaTask(readImageSize, bytes);
  if (sourceSize === null) {
    throw new AppError('logo_unreadable', `sourcePath=${sourcePath} has no image header`);
  }
  const pixelCount = sourceSize.width * sourceSize.height;
  if (pixelCount > MAX_SOURCE_MEGAPIXELS * 1e6) {
    throw createTooLargeError(`pixelCount=${pixelCount} exceeds ${MAX_SOURCE_MEGAPIXELS} MP`);
  }

  const size = limitLongEdge(sourceSize, LOGO_LONG_EDGE);
  const pngBytes = await imageProcessor.runSkiaTask(renderLogo, { bytes, size });
  if (pngBytes === null) {
    throw new AppError('logo_unreadable', `sourcePath=${sourcePath} has no visible pixel`);
  }
  // The image view caches by path, so each logo gets a new one.
  const path = `logo-${createUuid()}.png`;
  await files.writeFile(sourcePath, pngBytes);
  await files.moveFile(sourcePath, resolvePath(files, path));
  return { ...size, path };
}

/** Consumes the temporary file at `sourcePath`, also when it is refused. */
export async function importLogo(platform: Platform, sourcePath: string): Promise<Logo> {
  try {
    return await storeDownscaledCopy(platform, sourcePath);
  } finally {
    await platform.files.deletePath(sourcePath);
  }
}

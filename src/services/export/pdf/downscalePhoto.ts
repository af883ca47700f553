import { type ImageLimits, REPORT_JPEG_QUALITY } from '../../../domain/export/imageLimits';
import { limitLongEdge } from '../../../domain/geometry';
import type { Platform } from '../../../platform/Platform';
import { resolvePath } from '../../library/photoPaths';
import type { LocalPhoto } from '../ExportRun';

// A smaller image has more detail in each pixel, so its file shrinks less than its area.
const RETRY_SCALE = 0.9;

/** Writes a copy without EXIF. A photo of gravel or foliage can need a second, smaller attempt. */
export async function downscalePhoto(
  platform: Platform,
  photo: LocalPhoto,
  { maxLongEdge, maxBytes }: ImageLimits,
  targetPath: string,
): Promise<void> {
  const { files, imageProcessor } = platform;
  const size = limitLongEdge(photo, maxLongEdge);
  await imageProcessor.resizeJpeg({
    ...size,
    sourcePath: resolvePath(files, photo.localPath),
    targetPath,
    quality: REPORT_JPEG_QUALITY,
  });

  const bytes = await files.getFileSize(targetPath);
  if (bytes > maxBytes) {
    const scale = Math.sqrt(maxBytes / bytes) * RETRY_SCALE;
    const limits = { maxLongEdge: Math.max(size.width, size.height) * scale, maxBytes };
    await files.deletePath(targetPath);
    await downscalePhoto(platform, photo, limits, targetPath);
  }
}

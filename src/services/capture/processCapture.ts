import { deleteCaptureRows, findCapture } from '../../database/captureQueries';
import { AppError } from '../../domain/AppError';
import type { Capture } from '../../domain/capture';
import { addExif } from '../../domain/exif';
import { getWatermarkLines, WATERMARK_FONT } from '../../domain/watermark';
import { getOriginalPath, getThumbnailPath, resolvePath } from '../library/photoPaths';
import type { ServiceContext } from '../ServiceContext';
import { type RawFile, resolveRawPath } from './rawFiles';
import { type PhotoFiles, recordCapturedPhoto } from './recordCapturedPhoto';
import { renderPhoto } from './renderPhoto';

/** Stands in for a row that a kill or a full disk kept from being committed. */
function buildRecoveredCapture({ platform }: ServiceContext, rawFile: RawFile): Capture {
  return {
    ...rawFile,
    utcOffsetMinutes: platform.clock.getUtcOffsetMinutes(),
    folderId: null,
    userId: null,
    tag: 'none',
    pairedPhotoId: null,
    position: null,
    watermarked: false,
    isProcessed: false,
  };
}

async function writePhotoFiles(
  { platform }: ServiceContext,
  capture: Capture,
): Promise<PhotoFiles> {
  const { files, fontFiles, imageProcessor } = platform;
  const rawBytes = await files.readFile(resolveRawPath(files, capture));
  const watermark = capture.watermarked
    ? {
        lines: getWatermarkLines(capture, capture.position),
        fontBytes: await fontFiles.readFont(WATERMARK_FONT),
      }
    : null;
  const rendered = await imageProcessor.runSkiaTask(renderPhoto, { rawBytes, watermark });
  if (rendered === null) {
    throw new AppError(
      'capture_undecodable',
      `Cannot decode captureId=${capture.id} of byteCount=${rawBytes.length}`,
    );
  }

  const jpegBytes = addExif(rendered.jpegBytes, capture);
  const localPath = getOriginalPath(capture.id);
  const thumbnailPath = getThumbnailPath(capture.id);
  try {
    await files.writeFile(resolvePath(files, localPath), jpegBytes);
    await files.writeFile(resolvePath(files, thumbnailPath), rendered.thumbnailBytes);
  } catch (error) {
    await files.deletePath(resolvePath(files, localPath));
    await files.deletePath(resolvePath(files, thumbnailPath));
    throw error;
  }
  return {
    localPath,
    thumbnailPath,
    width: rendered.width,
    height: rendered.height,
    bytes: jpegBytes.length,
    sha256: await files.computeSha256(resolvePath(files, localPath)),
  };
}

/** The file goes first: a raw file without its row would be recovered as another photo. */
export async function deleteCapture(
  { database, platform }: ServiceContext,
  rawFile: RawFile,
): Promise<void> {
  await platform.files.deletePath(resolveRawPath(platform.files, rawFile));
  await database.runTransaction((transaction) => deleteCaptureRows(transaction, [rawFile.id]));
}

/** Turns a raw file into a photo. It can be repeated after a kill or a failure at any step. */
export async function processCapture(context: ServiceContext, rawFile: RawFile): Promise<void> {
  const capture =
    (await findCapture(context.database.reader, rawFile.id)) ??
    buildRecoveredCapture(context, rawFile);
  if (!capture.isProcessed) {
    await recordCapturedPhoto(context, capture, await writePhotoFiles(context, capture));
  }
  await deleteCapture(context, rawFile);
}

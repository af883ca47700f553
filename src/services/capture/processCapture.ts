import { deleteCaptureRows, findCapture, upsertCapture } from '../../database/captureQueries';
import { AppError } from '../../domain/AppError';
import type { Capture } from '../../domain/capture/capture';
import { addExif } from '../../domain/capture/exif';
import { getWatermarkLines, WATERMARK_FONT } from '../../domain/capture/watermark';
import type { FileSystem } from '../../platform/FileSystem';
import { getOriginalPath, getThumbnailPath, resolvePath } from '../library/photoPaths';
import type { ServiceContext } from '../ServiceContext';
import { type RawFile, resolveRawPath } from './rawFiles';
import { type PhotoFiles, recordCapturedPhoto } from './recordCapturedPhoto';
import { renderPhoto } from './renderPhoto';

const MAX_INTERRUPTED_ATTEMPT_COUNT = 2;

export type AttemptTrigger = 'automatic' | 'manual';

/** Replaces a row whose commit a kill or a full disk prevented. */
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
    interruptedAttemptCount: 0,
    isProcessed: false,
  };
}

async function deletePhotoFiles(files: FileSystem, captureId: string): Promise<void> {
  await files.deletePath(resolvePath(files, getOriginalPath(captureId)));
  await files.deletePath(resolvePath(files, getThumbnailPath(captureId)));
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

  const { width, height } = rendered;
  const jpegBytes = addExif(rendered.jpegBytes, { ...capture, width, height });
  const localPath = getOriginalPath(capture.id);
  const thumbnailPath = getThumbnailPath(capture.id);
  try {
    await files.writeFile(resolvePath(files, localPath), jpegBytes);
    await files.writeFile(resolvePath(files, thumbnailPath), rendered.thumbnailBytes);
  } catch (error) {
    await deletePhotoFiles(files, capture.id);
    throw error;
  }
  return {
    localPath,
    thumbnailPath,
    width,
    height,
    bytes: jpegBytes.length,
    sha256: await files.computeSha256(resolvePath(files, localPath)),
  };
}

/** A native crash runs no JavaScript, so the attempt counts as interrupted until it has ended. */
async function runCountedAttempt(context: ServiceContext, capture: Capture): Promise<PhotoFiles> {
  const saveCount = (interruptedAttemptCount: number): Promise<void> =>
    context.database.runTransaction((transaction) =>
      upsertCapture(transaction, { ...capture, interruptedAttemptCount }),
    );

  await saveCount(capture.interruptedAttemptCount + 1);
  try {
    return await writePhotoFiles(context, capture);
  } catch (error) {
    await saveCount(0);
    throw error;
  }
}

/** The file goes first: a raw file without its row would be recovered as another photo. */
async function deleteCapture(
  { database, platform }: ServiceContext,
  rawFile: RawFile,
): Promise<void> {
  await platform.files.deletePath(resolveRawPath(platform.files, rawFile));
  await database.runTransaction((transaction) => deleteCaptureRows(transaction, [rawFile.id]));
}

/** Deletes a capture that failed, with any photo files that an interrupted attempt left. */
export async function discardCapture(context: ServiceContext, rawFile: RawFile): Promise<void> {
  const capture = await findCapture(context.database.reader, rawFile.id);
  if (capture?.isProcessed === false) {
    await deletePhotoFiles(context.platform.files, capture.id);
  }
  await deleteCapture(context, rawFile);
}

/** Turns a raw file into a photo. It can be repeated after a kill or a failure at any step. */
export async function processCapture(
  context: ServiceContext,
  rawFile: RawFile,
  trigger: AttemptTrigger,
): Promise<void> {
  const capture =
    (await findCapture(context.database.reader, rawFile.id)) ??
    buildRecoveredCapture(context, rawFile);
  const { id, interruptedAttemptCount, isProcessed } = capture;
  if (!isProcessed) {
    // A file that crashes the decoder would otherwise crash the app at every launch.
    if (trigger === 'automatic' && interruptedAttemptCount >= MAX_INTERRUPTED_ATTEMPT_COUNT) {
      throw new AppError(
        'capture_failed',
        `captureId=${id} has interruptedAttemptCount=${interruptedAttemptCount}`,
      );
    }
    await recordCapturedPhoto(context, capture, await runCountedAttempt(context, capture));
  }
  await deleteCapture(context, rawFile);
}

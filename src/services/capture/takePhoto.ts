import { v4 as createUuid } from 'uuid';

import { readAppState } from '../../database/appStateQueries';
import { deleteCaptureRows, upsertCapture } from '../../database/captureQueries';
import { updateFolders } from '../../database/folderQueries';
import type { Capture } from '../../domain/capture/capture';
import { getFreshPosition } from '../../domain/location/position';
import { findOrCreateDefaultFolder } from '../library/defaultFolders';
import type { ServiceContext } from '../ServiceContext';
import { diagnoseCaptureError } from './captureErrors';
import { enqueueCapture } from './captureQueue';
import { type RawFile, resolveRawPath } from './rawFiles';

/** The camera's state at the shutter. A null `folderId` selects "Unsorted". */
export type CaptureOptions = Pick<
  Capture,
  'folderId' | 'tag' | 'pairedPhotoId' | 'position' | 'watermarked'
>;

function recordCapture(
  context: ServiceContext,
  facts: Omit<Capture, 'userId' | 'interruptedAttemptCount' | 'isProcessed'>,
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const userId = (await readAppState(transaction, 'account'))?.user.id ?? null;
    const folderId =
      facts.folderId ?? (await findOrCreateDefaultFolder(context, transaction, 'unsorted')).id;
    await upsertCapture(transaction, {
      ...facts,
      folderId,
      userId,
      interruptedAttemptCount: 0,
      isProcessed: false,
    });
    await updateFolders(transaction, [folderId], { lastUsedAt: facts.takenAt });
  });
}

async function storeRawFile(
  { platform: { files } }: ServiceContext,
  rawFile: RawFile,
  captureJpeg: () => Promise<string>,
): Promise<void> {
  await files.moveFile(await captureJpeg(), resolveRawPath(files, rawFile));
}

/**
 * The shutter. `captureJpeg` resolves to the path of the camera's temporary file. Resolves to the
 * photo's id as soon as that file is in private storage; the queue then creates the photo.
 */
export async function takePhoto(
  context: ServiceContext,
  options: CaptureOptions,
  captureJpeg: () => Promise<string>,
): Promise<string> {
  const { clock, logger } = context.platform;
  const id = createUuid();
  const takenAt = clock.getTime();
  const utcOffsetMinutes = clock.getUtcOffsetMinutes();
  const position = getFreshPosition(options.position, takenAt);

  // The row is written during the exposure, and neither waits for the other.
  const [rowResult, fileResult] = await Promise.allSettled([
    recordCapture(context, { ...options, id, takenAt, utcOffsetMinutes, position }),
    storeRawFile(context, { id, takenAt }, captureJpeg),
  ]);

  if (fileResult.status === 'rejected') {
    await context.database
      .runTransaction((transaction) => deleteCaptureRows(transaction, [id]))
      .catch((error: unknown) => logger.logWarning(`Could not delete captureId=${id}`, error));
    throw await diagnoseCaptureError(context, id, fileResult.reason);
  }
  if (rowResult.status === 'rejected') {
    const error = await diagnoseCaptureError(context, id, rowResult.reason);
    context.captureStore.putCapture({ id, takenAt, error });
  } else {
    void enqueueCapture(context, { id, takenAt }, 'automatic');
  }
  return id;
}

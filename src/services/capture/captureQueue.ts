import { differenceBy } from 'es-toolkit';

import { deleteCaptureRows, selectCaptures } from '../../database/captureQueries';
import { getIds } from '../../domain/records';
import type { ServiceContext } from '../ServiceContext';
import { diagnoseCaptureError } from './captureErrors';
import { type AttemptTrigger, discardCapture, processCapture } from './processCapture';
import { listRawFiles, type RawFile } from './rawFiles';

/** Resolves after the attempt. Never rejects: a failed capture stays in the store with its error. */
export function enqueueCapture(
  context: ServiceContext,
  { id, takenAt }: RawFile,
  trigger: AttemptTrigger,
): Promise<void> {
  const { captureStore } = context;
  captureStore.putCapture({ id, takenAt, error: null });
  return captureStore.mutex.runExclusive(async () => {
    try {
      await processCapture(context, { id, takenAt }, trigger);
      captureStore.removeCapture(id);
    } catch (cause) {
      const error = await diagnoseCaptureError(context, id, cause);
      captureStore.putCapture({ id, takenAt, error });
    }
  });
}

export async function retryFailedCaptures(
  context: ServiceContext,
  trigger: AttemptTrigger,
): Promise<void> {
  const { captures } = context.captureStore.getState();
  const failedCaptures = captures.filter(({ error }) => error !== null);
  await Promise.all(failedCaptures.map((capture) => enqueueCapture(context, capture, trigger)));
}

/** The user has confirmed `captureIds`. One that is queued again or saved by now is kept. */
export function deleteFailedCaptures(context: ServiceContext, captureIds: string[]): Promise<void> {
  const { captureStore } = context;
  return captureStore.mutex.runExclusive(async () => {
    for (const capture of captureStore.getState().captures) {
      if (capture.error !== null && captureIds.includes(capture.id)) {
        await discardCapture(context, capture);
        captureStore.removeCapture(capture.id);
      }
    }
  });
}

async function resumeCaptures(context: ServiceContext): Promise<void> {
  const { database, platform } = context;
  const rows = await selectCaptures(database.reader);
  const rawFiles = await listRawFiles(platform.files);
  for (const rawFile of rawFiles) {
    void enqueueCapture(context, rawFile, 'automatic');
  }
  const abandonedRows = differenceBy(rows, rawFiles, ({ id }) => id);
  if (abandonedRows.length > 0) {
    await database.runTransaction((transaction) =>
      deleteCaptureRows(transaction, getIds(abandonedRows)),
    );
  }
}

/** Queues what an earlier process left. It must resolve before the first shot, and never rejects. */
export async function startCaptureQueue(context: ServiceContext): Promise<void> {
  const { appLifecycle, logger } = context.platform;
  // The user frees storage in another app.
  appLifecycle.subscribe((isInForeground) => {
    if (isInForeground) {
      void retryFailedCaptures(context, 'automatic');
    }
  });
  try {
    await resumeCaptures(context);
  } catch (error) {
    logger.logWarning('Could not resume the capture queue', error);
  }
}

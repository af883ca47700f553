import { MAX_POSITION_AGE_MS } from '../../src/domain/location/position';
import type { Photo } from '../../src/domain/photos/photo';
import { type CaptureOptions, takePhoto } from '../../src/services/capture/takePhoto';
import { getPhotos } from '../../src/services/library/readLibrary';
import { canReadPosition } from '../../src/services/location/trackLocation';
import type { ServiceContext } from '../../src/services/ServiceContext';
import type { Device } from '../standIns/createDevice';

/** Resolves when every queued capture has been processed or has failed. */
export function waitForCaptureQueue(context: ServiceContext): Promise<void> {
  return context.captureStore.mutex.runExclusive(() => undefined);
}

/** Captures the device's scene at its position. Resolves to the photo's id before it is processed. */
export async function pressShutter(
  device: Device,
  context: ServiceContext,
  overrides: Partial<CaptureOptions> = {},
): Promise<string> {
  const { location } = context.platform;
  const position = canReadPosition(await location.getAccess())
    ? await location.getLastKnownPosition(MAX_POSITION_AGE_MS)
    : null;
  const defaults: CaptureOptions = {
    folderId: null,
    tag: 'none',
    pairedPhotoId: null,
    watermarked: true,
    position,
  };
  return takePhoto(context, { ...defaults, ...overrides }, device.capturePhoto);
}

/** Takes a photo through the real services and resolves to its row. */
export async function captureTestPhoto(
  device: Device,
  context: ServiceContext,
  overrides: Partial<CaptureOptions> = {},
): Promise<Photo> {
  const photoId = await pressShutter(device, context, overrides);
  await waitForCaptureQueue(context);
  const [photo] = await getPhotos(context, [photoId]);
  if (photo === undefined) {
    const cause = device.records.warnings.at(-1)?.cause;
    throw new Error(`photoId=${photoId} was not processed: ${String(cause)}`, { cause });
  }
  return photo;
}

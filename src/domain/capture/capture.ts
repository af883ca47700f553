import type { Position } from '../location/position';
import type { PhotoTag } from '../photos/photo';
import { type CaptureTime, formatWallClockTime } from './captureTime';

/** The facts that the shutter records. A capture becomes the photo with the same id. */
export interface Capture extends CaptureTime {
  id: string;
  /** Null when only the raw file survived. */
  folderId: string | null;
  /** The account that the library belonged to. Null before the first sign-in. */
  userId: string | null;
  tag: PhotoTag;
  /** The Before photo that the guide showed. */
  pairedPhotoId: string | null;
  position: Position | null;
  watermarked: boolean;
  /** The consecutive attempts at processing during which the process ended. */
  interruptedAttemptCount: number;
  /** True between the photo's commit and the removal of the raw file. */
  isProcessed: boolean;
}

export function buildPhotoFileName(captureTime: CaptureTime, suffix: string): string {
  const timestamp = formatWallClockTime(captureTime).replace(/[-:]/g, '').replace(' ', '_');
  return `JOB_${timestamp}_${suffix}.jpg`;
}

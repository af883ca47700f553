import type { Photo } from '../photos/photo';

export type CaptureTime = Pick<Photo, 'takenAt' | 'utcOffsetMinutes'>;

/** Returns a Date whose UTC fields are the wall-clock time where the photo was taken. */
export function getWallClockDate({ takenAt, utcOffsetMinutes }: CaptureTime): Date {
  return new Date(takenAt + utcOffsetMinutes * 60_000);
}

/** `yyyy-MM-dd HH:mm:ss` where the photo was taken, whatever the phone's locale and time zone. */
export function formatWallClockTime(captureTime: CaptureTime): string {
  const isoTime = getWallClockDate(captureTime).toISOString();
  return isoTime.slice(0, 'yyyy-MM-ddTHH:mm:ss'.length).replace('T', ' ');
}

/** `yyyy-MM-dd` where the photo was taken. */
export function getCaptureDay(captureTime: CaptureTime): string {
  return formatWallClockTime(captureTime).slice(0, 'yyyy-MM-dd'.length);
}

/** As in `-07:00`. */
export function formatUtcOffset(utcOffsetMinutes: number): string {
  const hours = String(Math.floor(Math.abs(utcOffsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(utcOffsetMinutes) % 60).padStart(2, '0');
  return `${utcOffsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

import { chunk, groupBy } from 'es-toolkit';

import { type CaptureTime, getCaptureDay } from '../../domain/capture/captureTime';
import type { Photo } from '../../domain/photos/photo';

export type GridItem =
  | { type: 'day'; key: string; captureTime: CaptureTime; photos: Photo[] }
  | { type: 'row'; key: string; photos: Photo[] };

/** Groups `photos` by the day where each was taken. Days and photos keep their order. */
export function listGridItems(photos: Photo[], columnCount: number): GridItem[] {
  return Object.entries(groupBy(photos, getCaptureDay)).flatMap(([day, dayPhotos]): GridItem[] => [
    {
      type: 'day',
      key: day,
      captureTime: { takenAt: Date.parse(day), utcOffsetMinutes: 0 },
      photos: dayPhotos,
    },
    ...chunk(dayPhotos, columnCount).map((rowPhotos, rowIndex): GridItem => ({
      type: 'row',
      key: `${day}/${rowIndex}`,
      photos: rowPhotos,
    })),
  ]);
}

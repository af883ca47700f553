import { AppError } from '../AppError';
import { parseLine } from '../text';

const MAX_REPORT_PHOTO_COUNT = 500;
export const LARGE_REPORT_PHOTO_COUNT = 200;
const MAX_REPORT_TITLE_LENGTH = 80;

export const PHOTOS_PER_PAGE_CHOICES = [1, 2, 4] as const;
export type PhotosPerPage = (typeof PHOTOS_PER_PAGE_CHOICES)[number];

export type ExportFormat = 'pdf' | 'zip';

/** The choices that are remembered from one export to the next. */
export interface ExportOptions {
  format: ExportFormat;
  includesSubfolders: boolean;
  photosPerPage: PhotosPerPage;
  pairsPhotos: boolean;
  includesCoordinates: boolean;
  includesEvidenceList: boolean;
}

export const DEFAULT_EXPORT_OPTIONS: ExportOptions = {
  format: 'pdf',
  includesSubfolders: true,
  photosPerPage: 2,
  pairsPhotos: true,
  includesCoordinates: true,
  includesEvidenceList: false,
};

export function findPhotoCountError(format: ExportFormat, photoCount: number): AppError | null {
  if (photoCount === 0) {
    return new AppError('export_empty', 'photoCount is 0');
  }
  if (format === 'pdf' && photoCount > MAX_REPORT_PHOTO_COUNT) {
    return new AppError(
      'report_too_large',
      `photoCount=${photoCount} exceeds MAX_REPORT_PHOTO_COUNT=${MAX_REPORT_PHOTO_COUNT}`,
      { photoCount, maxCount: MAX_REPORT_PHOTO_COUNT },
    );
  }
  return null;
}

/** Returns one trimmed line, which can be empty. */
export function parseReportTitle(input: string): string {
  return parseLine(input, MAX_REPORT_TITLE_LENGTH);
}

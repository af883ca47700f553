import type { TFunction } from 'i18next';

import type { BusinessDetails } from '../../../domain/account/business';
import type { PhotosPerPage } from '../../../domain/export/exportOptions';
import type { ReportPlan } from '../../../domain/export/reportPlan';
import type { Coordinates } from '../../../domain/location/position';
import type { Photo } from '../../../domain/photos/photo';
import type { Formatters } from '../../../i18n/formatters';
import type { FileSystem } from '../../../platform/FileSystem';
import type { Typesetter } from './typesetter';

/** Everything that a report shows. */
export interface Report extends ReportPlan {
  title: string;
  photosPerPage: PhotosPerPage;
  /** The photos of `photoPages`, oldest first. */
  photos: Photo[];
  skippedFileNames: string[];
  site: Coordinates | null;
  business: BusinessDetails;
  /** Empty without an account. */
  authorName: string;
  /** The absolute paths of downscaled JPEG files. */
  coverPath: string;
  getImagePath: (photoId: string) => string;
}

/** The first parameter of every function that lays out a part of a page. */
export interface LayoutContext extends Typesetter {
  report: Report;
  files: FileSystem;
  t: TFunction;
  formatters: Formatters;
}

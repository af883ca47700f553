import { AppError } from '../../../domain/AppError';
import type { ExportContent } from '../../../domain/export/exportContent';
import type { ExportOptions } from '../../../domain/export/exportOptions';
import {
  COVER_LIMITS,
  estimateReportBytes,
  getImageLimits,
} from '../../../domain/export/imageLimits';
import { planReport, selectCoverPhoto } from '../../../domain/export/reportPlan';
import { getSite } from '../../../domain/folders/folder';
import { getBusinessDetails } from '../../business/businessDetails';
import type { ServiceContext } from '../../ServiceContext';
import { assertFreeSpace } from '../exportFiles';
import { type ExportRun, type LocalPhoto, runStage } from '../ExportRun';
import { downscalePhoto } from './downscalePhoto';
import { writeReport } from './writeReport';

/** Downscales every photo before it plans the pages, because an unreadable one changes the plan. */
export async function createReport(
  context: ServiceContext,
  run: ExportRun,
  content: ExportContent<LocalPhoto>,
  options: ExportOptions & { title: string },
): Promise<void> {
  const { platform, sessionStore } = context;
  const { title, photosPerPage, includesCoordinates } = options;
  const photoCount = content.photos.length;
  await assertFreeSpace(platform.files, 2 * estimateReportBytes(photoCount, photosPerPage));

  const getImagePath = (photoId: string): string => `${run.workingDirectory}/${photoId}.jpg`;
  const limits = getImageLimits(photoCount, photosPerPage);
  const photos: LocalPhoto[] = [];
  await runStage(run, 'preparing', content.photos, async (photo) => {
    try {
      await downscalePhoto(platform, photo, limits, getImagePath(photo.id));
      // The pages cannot print coordinates that they never receive.
      photos.push(includesCoordinates ? photo : { ...photo, lat: null, lng: null });
    } catch (error) {
      await assertFreeSpace(platform.files);
      platform.logger.logWarning(`Could not downscale photoId=${photo.id}`, error);
      run.skippedPhotos.push({ photo, reason: 'unreadable' });
    }
  });

  const plan = planReport({ ...content, photos }, options);
  const coverPhoto = selectCoverPhoto(photos);
  if (coverPhoto === undefined) {
    throw new AppError('export_photos_unavailable', `All of photoCount=${photoCount} skipped`);
  }
  const coverPath = `${run.workingDirectory}/cover.jpg`;
  await downscalePhoto(platform, coverPhoto, COVER_LIMITS, coverPath);

  await writeReport(context, run, {
    ...plan,
    title,
    photosPerPage,
    photos,
    skippedFileNames: run.skippedPhotos.map(({ photo }) => photo.fileName),
    site: includesCoordinates ? getSite(content.root) : null,
    business: await getBusinessDetails(context),
    authorName: sessionStore.getState().account?.user.displayName ?? '',
    coverPath,
    getImagePath,
  });
}

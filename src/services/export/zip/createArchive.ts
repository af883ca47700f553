import { sumBy } from 'es-toolkit';

import { planArchive } from '../../../domain/export/archivePlan';
import { getDecimalSeparator } from '../../../domain/export/csv';
import type { ExportContent } from '../../../domain/export/exportContent';
import type { ExportOptions } from '../../../domain/export/exportOptions';
import { resolvePath } from '../../library/photoPaths';
import type { ServiceContext } from '../../ServiceContext';
import { assertFreeSpace } from '../exportFiles';
import { type ExportRun, type LocalPhoto, runStage } from '../ExportRun';
import { formatEvidenceList } from './evidenceList';

/** The native archiver takes entry names from the file system, so the photos are copied first. */
export async function createArchive(
  { platform, i18n }: ServiceContext,
  run: ExportRun,
  content: ExportContent<LocalPhoto>,
  { includesEvidenceList }: ExportOptions,
): Promise<void> {
  const { files, locale, zipArchiver } = platform;
  const photoBytes = sumBy(content.photos, ({ bytes }) => bytes);
  await assertFreeSpace(files, 2 * photoBytes);

  const plan = planArchive(content, i18n.t('report.evidenceList.fileName'));
  const sourceDirectory = `${run.workingDirectory}/entries`;
  for (const path of plan.directoryPaths) {
    await files.createDirectory(`${sourceDirectory}/${path}`);
  }
  await runStage(run, 'preparing', plan.entries, ({ photo, path }) =>
    files.copyFile(resolvePath(files, photo.localPath), `${sourceDirectory}/${path}`),
  );
  if (includesEvidenceList) {
    const decimalSeparator = getDecimalSeparator(locale.getLanguageTags());
    const csv = formatEvidenceList(i18n.t, plan.entries, decimalSeparator);
    const csvPath = `${sourceDirectory}/${plan.evidenceListPath}`;
    await files.writeFile(csvPath, new TextEncoder().encode(csv));
  }

  const totalCount = plan.entries.length;
  await zipArchiver.zipDirectory({
    sourceDirectory,
    targetPath: run.outputPath,
    signal: run.signal,
    onProgress(fraction) {
      const completedCount = Math.floor(fraction * totalCount);
      run.onProgress({ stage: 'writing', completedCount, totalCount });
    },
  });
}

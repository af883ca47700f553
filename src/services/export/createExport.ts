import { selectFolderTree } from '../../database/folderQueries';
import { AppError } from '../../domain/AppError';
import { sanitizeName } from '../../domain/export/entryNames';
import {
  type ExportContent,
  type ExportSource,
  selectExportContent,
} from '../../domain/export/exportContent';
import {
  type ExportFormat,
  type ExportOptions,
  findPhotoCountError,
  parseReportTitle,
} from '../../domain/export/exportOptions';
import { isFolderOwner } from '../../domain/permissions';
import { listSubtreePhotos } from '../library/readLibrary';
import { getActor, type ServiceContext } from '../ServiceContext';
import { collectOriginals } from './collectOriginals';
import { assertFreeSpace, publishExport, runInWorkingDirectory } from './exportFiles';
import type { ExportControls, ExportRun, SkippedPhoto } from './ExportRun';
import { createReport } from './pdf/createReport';
import { createArchive } from './zip/createArchive';

export interface ExportRequest {
  source: ExportSource;
  options: ExportOptions;
  /** A report's title as typed. The folder's name replaces an empty one. */
  title: string;
}

export interface ExportResult {
  format: ExportFormat;
  path: string;
  fileName: string;
  bytes: number;
  photoCount: number;
  skippedPhotos: SkippedPhoto[];
}

async function readContent(
  context: ServiceContext,
  { source, options }: ExportRequest,
): Promise<ExportContent> {
  const tree = await selectFolderTree(context.database.reader);
  const photos = await listSubtreePhotos(context, source.folderId);
  const content = selectExportContent({ tree, photos }, source, options.includesSubfolders);
  if (!isFolderOwner(getActor(context), content.root)) {
    throw new AppError('owner_required', `folderId=${source.folderId} has another owner`);
  }
  const photoCountError = findPhotoCountError(options.format, content.photos.length);
  if (photoCountError !== null) {
    throw photoCountError;
  }
  return content;
}

/** Writes a PDF report or a ZIP archive. A failed or cancelled export leaves no file of its own. */
export async function createExport(
  context: ServiceContext,
  request: ExportRequest,
  controls: ExportControls,
): Promise<ExportResult> {
  const { platform, settingsStore } = context;
  const { options } = request;
  const { format } = options;
  const content = await readContent(context, request);
  const title = (format === 'pdf' && parseReportTitle(request.title)) || content.root.name;
  const fileName = `${sanitizeName(title)}.${format}`;

  await assertFreeSpace(platform.files);
  await settingsStore.saveSettings({ exportOptions: options });
  return runInWorkingDirectory(platform, async (workingDirectory) => {
    const outputPath = `${workingDirectory}/output.${format}`;
    const run: ExportRun = { ...controls, workingDirectory, outputPath, skippedPhotos: [] };
    const photos = await collectOriginals(context, run, content.photos);
    if (format === 'pdf') {
      await createReport(context, run, { ...content, photos }, { ...options, title });
    } else {
      await createArchive(context, run, { ...content, photos }, options);
    }
    controls.signal.throwIfAborted();
    return {
      format,
      fileName,
      bytes: await platform.files.getFileSize(outputPath),
      path: await publishExport(platform, outputPath, fileName),
      photoCount: content.photos.length - run.skippedPhotos.length,
      skippedPhotos: run.skippedPhotos,
    };
  });
}

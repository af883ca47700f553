import type { ExportFormat } from '../../domain/export/exportOptions';
import type { ServiceContext } from '../ServiceContext';
import type { ExportResult } from './createExport';

const MIME_TYPES: Record<ExportFormat, string> = { pdf: 'application/pdf', zip: 'application/zip' };

export function shareExport({ platform }: ServiceContext, result: ExportResult): Promise<void> {
  return platform.shareSheet.shareFiles([result.path], MIME_TYPES[result.format]);
}

/** Opens the share sheet instead when no installed app shows PDF files. */
export async function viewReport(context: ServiceContext, result: ExportResult): Promise<void> {
  const { platform, toastStore, i18n } = context;
  if ((await platform.documentViewer.viewPdf(result.path)) === 'unsupported') {
    toastStore.showToast(i18n.t('export.result.noViewer'), 'warning');
    await shareExport(context, result);
  }
}

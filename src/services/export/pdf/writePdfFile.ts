import PDFDocument from 'pdfkit';

import type { FileSystem } from '../../../platform/FileSystem';
import type { Pdf } from './blocks';

/**
 * Streams a PDF to `path`. `drawPages` calls `flushOutput` after each page, so that memory holds
 * one page's images at a time.
 */
export async function writePdfFile(
  files: FileSystem,
  path: string,
  options: PDFKit.PDFDocumentOptions,
  drawPages: (pdf: Pdf, flushOutput: () => void) => Promise<void>,
): Promise<void> {
  // An empty `font` skips Helvetica, whose metrics are not in the phone's build of pdfkit.
  const pdf = new PDFDocument({ ...options, font: '', margin: 0, autoFirstPage: false });
  const writer = files.createFileWriter(path);

  // An error thrown in a listener would be uncaught, so the listener only queues.
  const chunks: Uint8Array[] = [];
  pdf.on('data', (chunk: Uint8Array) => chunks.push(chunk));
  const flushOutput = (): void => chunks.splice(0).forEach((chunk) => writer.writeBytes(chunk));

  try {
    await drawPages(pdf, flushOutput);
    await new Promise((resolve) => pdf.on('end', resolve).end());
    flushOutput();
  } finally {
    await writer.close();
  }
}

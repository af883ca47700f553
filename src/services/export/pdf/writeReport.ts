import { compact, isEqual } from 'es-toolkit';

import { getPaperSize } from '../../../domain/export/reportPlan';
import { getFormatters } from '../../../i18n/formatters';
import type { ServiceContext } from '../../ServiceContext';
import type { ExportRun } from '../ExportRun';
import { type Block, createRule, spreadBlocks, stackBlocks } from './blocks';
import { layOutPhotoPage } from './photoPage';
import type { LayoutContext, Report } from './Report';
import { TEXT_STYLES } from './textStyles';
import { layOutTitlePage } from './titlePage';
import { createTypesetter } from './typesetter';
import { writePdfFile } from './writePdfFile';

const PAGE_MARGIN = 40;
/** From the bottom edge up to the footer's rule. */
const FOOTER_OFFSET = 48;
const FOOTER_GAP = 12;

async function layOutFooter(
  { report, t, typesetText }: LayoutContext,
  pageNumber: number,
  width: number,
): Promise<Block> {
  const pageText = t('report.page', { pageNumber, pageCount: report.photoPages.length + 1 });
  const pageLabel = await typesetText(pageText, TEXT_STYLES.smallMuted, width);
  const titleText = compact([report.business.name, report.title]).join(' · ');
  const titleWidth = width - pageLabel.width - 2 * FOOTER_GAP;
  const title = await typesetText(titleText, TEXT_STYLES.smallMuted, titleWidth, 1);
  return stackBlocks([createRule(width), spreadBlocks([title, pageLabel], width)], 8);
}

/** Draws `report` from its downscaled images into `run.outputPath`. */
export async function writeReport(
  { platform, i18n }: Pick<ServiceContext, 'platform' | 'i18n'>,
  run: Pick<ExportRun, 'outputPath' | 'signal' | 'onProgress'>,
  report: Report,
): Promise<void> {
  const { files, clock, locale } = platform;
  const paper = getPaperSize(locale.getCountryCode());
  const footerY = paper.height - FOOTER_OFFSET;
  const body = { width: paper.width - 2 * PAGE_MARGIN, height: footerY - FOOTER_GAP - PAGE_MARGIN };
  const options: PDFKit.PDFDocumentOptions = {
    size: [paper.width, paper.height],
    pdfVersion: '1.4',
    lang: i18n.language,
    displayTitle: true,
    info: {
      Title: report.title,
      Author: report.business.name || report.authorName,
      Creator: 'Jobroll',
      CreationDate: new Date(clock.getTime()),
    },
  };

  await writePdfFile(files, run.outputPath, options, async (pdf, flushOutput) => {
    const layout: LayoutContext = {
      ...(await createTypesetter(platform, pdf)),
      report,
      files,
      t: i18n.t,
      formatters: getFormatters(i18n, clock),
    };

    async function drawPage(content: Block, pageNumber: number): Promise<void> {
      const footer = await layOutFooter(layout, pageNumber, body.width);
      pdf.addPage();
      content.draw(pdf, PAGE_MARGIN, PAGE_MARGIN);
      footer.draw(pdf, PAGE_MARGIN, footerY);
      flushOutput();
    }

    await drawPage(await layOutTitlePage(layout, body), 1);
    let completedCount = 0;
    for (const [index, page] of report.photoPages.entries()) {
      run.signal.throwIfAborted();
      run.onProgress({ stage: 'writing', completedCount, totalCount: report.photos.length });
      await drawPage(await layOutPhotoPage(layout, page, body), index + 2);
      const [, ...subfolderNames] = page.folderNames;
      const startsFolder = !isEqual(page.folderNames, report.photoPages[index - 1]?.folderNames);
      if (startsFolder && subfolderNames.length > 0) {
        pdf.outline.addItem(subfolderNames.join(' / '));
      }
      completedCount += page.entries.length;
    }
  });
}

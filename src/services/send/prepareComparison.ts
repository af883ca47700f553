import { sanitizeName } from '../../domain/export/entryNames';
import { type Arrangement, getComparisonLayout } from '../../domain/photos/comparison';
import { PAIR_SIDES, type PairSide, type PhotoPair } from '../../domain/photos/pairs';
import type { Photo } from '../../domain/photos/photo';
import { getFormatters } from '../../i18n/formatters';
import { LIGHT_COLORS, TONE_COLORS } from '../../theme/colors';
import { type ExportControls, runStage } from '../export/ExportRun';
import type { ServiceContext } from '../ServiceContext';
import { type PictureLabel, type PicturePanel, renderPicture } from './renderPicture';
import { createSharedFiles, requireOriginal } from './sendSteps';

/** Of the picture's long edge. */
const LABEL_FONT_RATIO = 0.021;

async function buildLabel(
  { i18n, platform }: ServiceContext,
  side: PairSide,
  photo: Photo,
  fontSize: number,
): Promise<PictureLabel> {
  const date = getFormatters(i18n, platform.clock).formatDate(photo);
  return {
    text: i18n.t(`compare.labels.${side}`, { date }),
    fontBytes: await platform.fontFiles.readFont('Geist-SemiBold'),
    fontSize,
    textColor: LIGHT_COLORS[TONE_COLORS[side].foreground],
    backgroundColor: LIGHT_COLORS[TONE_COLORS[side].background],
  };
}

/** Resolves to one JPEG of both photos, each with its markup, tag and date. It has no EXIF. */
export function prepareComparison(
  context: ServiceContext,
  pair: PhotoPair,
  arrangement: Arrangement,
  controls: ExportControls,
): Promise<string[]> {
  const { files, imageProcessor } = context.platform;
  const { width, height, ...rects } = getComparisonLayout(pair, arrangement);
  const fontSize = Math.max(width, height) * LABEL_FONT_RATIO;

  return createSharedFiles(context, pair.before.bytes + pair.after.bytes, async (directory) => {
    const panels: PicturePanel[] = [];
    await runStage(controls, 'preparing', [...PAIR_SIDES], async (side) => {
      const photo = pair[side];
      panels.push({
        jpegBytes: await files.readFile(await requireOriginal(context, photo, controls.signal)),
        rect: rects[side],
        markup: photo.markup,
        label: await buildLabel(context, side, photo, fontSize),
      });
    });
    const picture = { size: { width, height }, panels };
    const jpegBytes = await imageProcessor.runSkiaTask(renderPicture, picture);
    const fileName = `${sanitizeName(pair.after.fileName.replace(/\.jpg$/i, ''))}_before-after.jpg`;
    await files.writeFile(`${directory}/${fileName}`, jpegBytes);
    return [fileName];
  });
}

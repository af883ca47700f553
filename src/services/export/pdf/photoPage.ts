import { chunk } from 'es-toolkit';

import { getColumnWidths, getStackWidth } from '../../../domain/export/pageGeometry';
import type { PhotoPagePlan, ReportEntry } from '../../../domain/export/reportPlan';
import type { Size } from '../../../domain/geometry';
import type { Photo } from '../../../domain/photos/photo';
import { addBackground, type Block, centerBlock, joinBlocks, stackBlocks } from './blocks';
import { layOutCompactCaption, layOutSideCaption, layOutWideCaption } from './captions';
import { createPhotoBlock, PHOTO_RADIUS } from './imageBlocks';
import type { LayoutContext } from './Report';
import { TEXT_STYLES } from './textStyles';

const GAP = 18;
const HEADING_GAP = 14;
const MAX_HEADING_HEIGHT = 42;
const GRID_CAPTION_GAP = 7;
/** Fits the widest capture file name on one line. */
const MIN_SIDE_CAPTION_WIDTH = 177;
/** Of the height that a photo and the caption below it share. */
const MAX_CAPTION_FRACTION = 0.55;

type LayOutEntries = (layout: LayoutContext, entries: ReportEntry[], area: Size) => Promise<Block>;

async function layOutPhoto(
  { files, report }: LayoutContext,
  photo: Photo,
  bounds: Size,
): Promise<Block> {
  return createPhotoBlock(photo, await files.readFile(report.getImagePath(photo.id)), bounds);
}

/** Rows of landscape photos leave spare height, which goes equally below each of them. */
function stackRows(rows: Block[], areaHeight: number): Block {
  const spareHeight = Math.max(0, areaHeight - stackBlocks(rows, GAP).height);
  return stackBlocks(rows, GAP + spareHeight / 2);
}

/** A photo narrower than the page is centred on a pale panel, which keeps the caption's edges. */
async function layOutFullPageEntry(
  layout: LayoutContext,
  entry: ReportEntry,
  { width, height }: Size,
): Promise<Block> {
  const captionBounds = { width, height: height * MAX_CAPTION_FRACTION };
  const caption = await layOutWideCaption(layout, entry, captionBounds);
  const photoBounds = { width, height: height - caption.height - GAP };
  const photo = await layOutPhoto(layout, entry.photo, photoBounds);
  const panel = centerBlock(photo, { width, height: photo.height });
  return stackBlocks([addBackground(panel, 'page', PHOTO_RADIUS), caption], GAP);
}

const layOutOnePerPage: LayOutEntries = async (layout, entries, area) =>
  stackBlocks(
    await Promise.all(entries.map((entry) => layOutFullPageEntry(layout, entry, area))),
    0,
  );

/**
 * The photos share one width, so a portrait and a landscape photo line up. When long notes make
 * that too high, each entry gets half the page, and its caption gets half the width.
 */
const layOutTwoPerPage: LayOutEntries = async (layout, entries, area) => {
  async function layOutRows(photoWidth: number, height: number): Promise<Block> {
    const captionBounds = { width: area.width - photoWidth - GAP, height };
    const rows = entries.map(async (entry) => {
      const photo = await layOutPhoto(layout, entry.photo, { width: photoWidth, height });
      const caption = await layOutSideCaption(layout, entry, captionBounds);
      return joinBlocks([{ ...photo, width: photoWidth }, caption], GAP);
    });
    return stackRows(await Promise.all(rows), area.height);
  }

  const photos = entries.map(({ photo }) => photo);
  const photoWidth = getStackWidth(photos, {
    width: area.width - GAP - MIN_SIDE_CAPTION_WIDTH,
    height: area.height - GAP,
  });
  const rows = await layOutRows(photoWidth, area.height);
  return rows.height <= area.height
    ? rows
    : layOutRows((area.width - GAP) / 2, (area.height - GAP) / 2);
};

/** Both photos leave room for the higher caption, so the two captions start on one line. */
async function layOutGridRow(
  layout: LayoutContext,
  entries: ReportEntry[],
  row: Size,
): Promise<Block> {
  const photos = entries.map(({ photo }) => photo);
  const [leftWidth, rightWidth] = getColumnWidths(photos, row.width - GAP);
  const columns = await Promise.all(
    entries.map(async (entry, index) => {
      const width = index === 0 ? leftWidth : rightWidth;
      const bounds = { width, height: row.height * MAX_CAPTION_FRACTION };
      return { entry, width, caption: await layOutCompactCaption(layout, entry, bounds) };
    }),
  );
  const captionHeight = Math.max(...columns.map(({ caption }) => caption.height));
  const height = row.height - captionHeight - GRID_CAPTION_GAP;
  const cells = columns.map(async ({ entry, width, caption }) => {
    const photo = await layOutPhoto(layout, entry.photo, { width, height });
    return { ...stackBlocks([photo, caption], GRID_CAPTION_GAP), width };
  });
  return joinBlocks(await Promise.all(cells), GAP);
}

const layOutFourPerPage: LayOutEntries = async (layout, entries, { width, height }) => {
  const row = { width, height: (height - GAP) / 2 };
  const rows = chunk(entries, 2).map((rowEntries) => layOutGridRow(layout, rowEntries, row));
  return stackRows(await Promise.all(rows), height);
};

const LAYOUTS = { 1: layOutOnePerPage, 2: layOutTwoPerPage, 4: layOutFourPerPage };

export async function layOutPhotoPage(
  layout: LayoutContext,
  { folderNames, entries }: PhotoPagePlan,
  { width, height }: Size,
): Promise<Block> {
  const headingBounds = { width, height: MAX_HEADING_HEIGHT };
  const heading = await layout.fitText(folderNames.join(' / '), TEXT_STYLES.heading, headingBounds);
  const area = { width, height: height - heading.height - HEADING_GAP };
  const content = await LAYOUTS[layout.report.photosPerPage](layout, entries, area);
  return stackBlocks([heading, content], HEADING_GAP);
}

import { compact } from 'es-toolkit';

import type { ReportEntry } from '../../../domain/export/reportPlan';
import type { Size } from '../../../domain/geometry';
import { formatCoordinates, isPositionAccurate } from '../../../domain/location/position';
import { getPhotoCoordinates, type Photo } from '../../../domain/photos/photo';
import { TONE_COLORS } from '../../../theme/colors';
import {
  addBackground,
  type Block,
  createRule,
  createSpacer,
  joinBlocks,
  centerBlock,
  stackBlocks,
} from './blocks';
import { type Field, layOutFieldColumns, layOutFieldTable } from './fields';
import type { LayoutContext } from './Report';
import { TEXT_STYLES, type TextStyle } from './textStyles';

const BADGE_HEIGHT = 16;
const BADGE_PADDING = 7;
const SECTION_GAP = 11;
const COMPACT_GAP = 3;

function formatLocation({ formatters }: LayoutContext, photo: Photo): string {
  const { accuracyM } = photo;
  const coordinates = getPhotoCoordinates(photo);
  if (coordinates === null) {
    return '';
  }
  const text = formatCoordinates(coordinates);
  return accuracyM === null || isPositionAccurate(photo)
    ? text
    : `${text} ±${formatters.formatDistance(accuracyM)}`;
}

function getPhotoFields(layout: LayoutContext, photo: Photo): Field[] {
  const { t, formatters } = layout;
  return [
    { label: t('report.taken'), value: formatters.formatDateTime(photo) },
    { label: t('report.uploader'), value: photo.uploaderName ?? '' },
    { label: t('report.location'), value: formatLocation(layout, photo) },
    { label: t('report.file'), value: photo.fileName },
  ];
}

/** An untagged photo gets a spacer, so that captions side by side share their baselines. */
async function layOutTagBadge({ t, typesetText }: LayoutContext, { tag }: Photo): Promise<Block> {
  if (tag === 'none') {
    return createSpacer({ width: 0, height: BADGE_HEIGHT });
  }
  const { foreground, background } = TONE_COLORS[tag];
  const style = { ...TEXT_STYLES.badge, color: foreground };
  const label = await typesetText(t(`common.tags.${tag}`), style, Infinity);
  const size = { width: label.width + 2 * BADGE_PADDING, height: BADGE_HEIGHT };
  return addBackground(centerBlock(label, size), background, BADGE_HEIGHT / 2);
}

async function layOutHeading(
  layout: LayoutContext,
  { photo, photoNumber }: ReportEntry,
  style: TextStyle,
  width: number,
): Promise<Block> {
  const label = await layout.typesetText(layout.t('report.photo', { photoNumber }), style, width);
  return joinBlocks([label, await layOutTagBadge(layout, photo)], BADGE_PADDING, 'center');
}

/** Gives the note all the height that `heading` and `details` leave inside `bounds`. */
async function insertNote(
  layout: LayoutContext,
  note: { text: string; style: TextStyle; gap: number },
  [heading, details]: [Block, Block],
  { width, height }: Size,
): Promise<Block> {
  const noteHeight = height - heading.height - details.height - 2 * note.gap;
  const noteBlock = await layout.fitText(note.text, note.style, { width, height: noteHeight });
  return stackBlocks([heading, noteBlock, details], note.gap);
}

/** Below a photo that has the page to itself. */
export async function layOutWideCaption(
  layout: LayoutContext,
  entry: ReportEntry,
  bounds: Size,
): Promise<Block> {
  const heading = await layOutHeading(layout, entry, TEXT_STYLES.subheading, bounds.width);
  const fields = getPhotoFields(layout, entry.photo);
  const columns = await layOutFieldColumns(layout, fields, TEXT_STYLES.body, bounds.width);
  const details = stackBlocks([createRule(bounds.width), columns], 8);
  const note = { text: entry.photo.note, style: TEXT_STYLES.note, gap: 8 };
  return insertNote(layout, note, [heading, details], bounds);
}

/** Beside a photo. */
export async function layOutSideCaption(
  layout: LayoutContext,
  entry: ReportEntry,
  bounds: Size,
): Promise<Block> {
  const heading = await layOutHeading(layout, entry, TEXT_STYLES.subheading, bounds.width);
  const table = await layOutFieldTable(layout, getPhotoFields(layout, entry.photo), bounds.width);
  const note = { text: entry.photo.note, style: TEXT_STYLES.note, gap: SECTION_GAP };
  return insertNote(layout, note, [heading, table], bounds);
}

/** Below a photo in a grid. */
export async function layOutCompactCaption(
  layout: LayoutContext,
  entry: ReportEntry,
  bounds: Size,
): Promise<Block> {
  const { photo } = entry;
  const heading = await layOutHeading(layout, entry, TEXT_STYLES.bodyStrong, bounds.width);
  const lines = await Promise.all(
    [
      compact([layout.formatters.formatDateTime(photo), photo.uploaderName]).join(' · '),
      formatLocation(layout, photo),
      photo.fileName,
    ].map((line) => layout.typesetText(line, TEXT_STYLES.smallMuted, bounds.width, 2)),
  );
  const note = { text: photo.note, style: TEXT_STYLES.body, gap: COMPACT_GAP };
  return insertNote(layout, note, [heading, stackBlocks(lines, 0)], bounds);
}

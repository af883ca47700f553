import { compact, uniq } from 'es-toolkit';

import { fitSize, type Size } from '../../../domain/geometry';
import { formatCoordinates } from '../../../domain/location/position';
import { resolvePath } from '../../library/photoPaths';
import { type Block, createRule, EMPTY_BLOCK, joinBlocks, stackBlocks } from './blocks';
import { layOutFieldColumns } from './fields';
import { createImageBlock, roundCorners } from './imageBlocks';
import type { LayoutContext } from './Report';
import { TEXT_STYLES } from './textStyles';

const SECTION_GAP = 26;
const LETTERHEAD_HEIGHT = 66;
const LOGO_BOUNDS = { width: 140, height: 40 };
const LOGO_GAP = 12;
const MAX_TITLE_HEIGHT = 115;
const MAX_COVER_HEIGHT = 480;
const COVER_RADIUS = 9;
const MAX_LISTED_FILE_COUNT = 30;
const MAX_LIST_HEIGHT = 120;

async function layOutLogo({ files, report }: LayoutContext): Promise<Block> {
  const { logo } = report.business;
  if (logo === null) {
    return EMPTY_BLOCK;
  }
  const bytes = await files.readFile(resolvePath(files, logo.path));
  return createImageBlock(bytes, fitSize(logo, LOGO_BOUNDS), 'fit');
}

async function layOutLetterhead(layout: LayoutContext, width: number): Promise<Block> {
  const { name, phone, email } = layout.report.business;
  const logo = await layOutLogo(layout);
  const textWidth = width - logo.width - LOGO_GAP;
  const contactText = compact([phone, email]).join(' · ');
  const lines = [
    await layout.typesetText(name, TEXT_STYLES.heading, textWidth),
    await layout.typesetText(contactText, TEXT_STYLES.bodyMuted, textWidth),
  ];
  const letterhead = joinBlocks([logo, stackBlocks(lines, 1)], LOGO_GAP, 'center');
  return { ...letterhead, height: Math.max(letterhead.height, LETTERHEAD_HEIGHT) };
}

async function layOutTitle(
  { report, t, typesetText, fitText }: LayoutContext,
  width: number,
): Promise<Block> {
  const overline = await typesetText(t('report.overline'), TEXT_STYLES.overline, width);
  const title = await fitText(report.title, TEXT_STYLES.title, { width, height: MAX_TITLE_HEIGHT });
  return stackBlocks([overline, title], 6);
}

function layOutSummary(layout: LayoutContext, width: number): Promise<Block> {
  const { t, formatters, report } = layout;
  const { photos, pairCount, site, authorName } = report;
  const photoCount = formatters.formatCount(photos.length);
  const countText =
    pairCount === 0 ? photoCount : t('report.photosWithPairs', { photoCount, count: pairCount });
  const dates = compact([photos[0], photos.at(-1)]).map(formatters.formatDate);
  const fields = [
    { label: t('report.photos'), value: countText },
    { label: t('report.taken'), value: uniq(dates).join(' – ') },
    { label: t('report.site'), value: site === null ? '' : formatCoordinates(site) },
    { label: t('report.author'), value: authorName },
  ];
  return layOutFieldColumns(layout, fields, TEXT_STYLES.summary, width);
}

async function layOutSkippedList(
  { report: { skippedFileNames }, t, typesetText, fitText }: LayoutContext,
  width: number,
): Promise<Block> {
  const count = skippedFileNames.length;
  if (count === 0) {
    return EMPTY_BLOCK;
  }
  const names = skippedFileNames.slice(0, MAX_LISTED_FILE_COUNT).join(', ');
  const unlistedCount = count - MAX_LISTED_FILE_COUNT;
  const list = unlistedCount > 0 ? t('report.listWithMore', { names, unlistedCount }) : names;
  const headingStyle = { ...TEXT_STYLES.bodyStrong, color: 'warning' } as const;
  const lines = [
    await typesetText(t('report.skipped', { count }), headingStyle, width),
    await fitText(list, TEXT_STYLES.smallMuted, { width, height: MAX_LIST_HEIGHT }),
  ];
  return stackBlocks([createRule(width), stackBlocks(lines, 3)], 12);
}

/** The cover photo is cropped to the height that the text leaves. */
export async function layOutTitlePage(
  layout: LayoutContext,
  { width, height }: Size,
): Promise<Block> {
  const header = [await layOutLetterhead(layout, width), await layOutTitle(layout, width)];
  const details = [await layOutSummary(layout, width), await layOutSkippedList(layout, width)];
  const textHeight = stackBlocks([...header, ...details], SECTION_GAP).height;
  const coverHeight = Math.min(MAX_COVER_HEIGHT, height - textHeight - SECTION_GAP);
  const coverBytes = await layout.files.readFile(layout.report.coverPath);
  const cover = createImageBlock(coverBytes, { width, height: coverHeight }, 'cover');
  return stackBlocks([...header, roundCorners(cover, COVER_RADIUS), ...details], SECTION_GAP);
}

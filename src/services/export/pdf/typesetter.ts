import { memoize } from 'es-toolkit';

import { scaleSize, type Size } from '../../../domain/geometry';
import type { Platform } from '../../../platform/Platform';
import { LIGHT_COLORS } from '../../../theme/colors';
import { type Block, EMPTY_BLOCK, type Pdf } from './blocks';
import { createImageBlock } from './imageBlocks';
import { parseFont } from './parseFont';
import { renderTextImage } from './renderTextImage';
import { REPORT_FONTS, type TextStyle } from './textStyles';
import { createVectorText, type Paragraph } from './vectorText';

/** 288 dots per inch. */
const PIXELS_PER_POINT = 4;
const MIN_FONT_SIZE = 5;
const FONT_SIZE_STEP = 0.92;

/** The first letter is in one of the Unicode blocks from Hebrew to Arabic Extended. */
const RIGHT_TO_LEFT_START = /^\P{L}*[\u0590-\u08FF]/u;

export interface Typesetter {
  /** Wraps at `maxWidth`, and ends with an ellipsis after `maxLineCount` lines. */
  typesetText: (
    text: string,
    style: TextStyle,
    maxWidth: number,
    maxLineCount?: number,
  ) => Promise<Block>;
  /** Keeps every word inside `bounds`: first by joining lines, then with a smaller font. */
  fitText: (text: string, style: TextStyle, bounds: Size) => Promise<Block>;
}

/** Geist has no glyph for a tab, or for some of the spaces in formatted dates. */
function normalizeWhitespace(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(/[^\S\n]/g, ' ');
}

export async function createTypesetter(
  { fontFiles, imageProcessor }: Platform,
  pdf: Pdf,
): Promise<Typesetter> {
  const readFont = memoize(fontFiles.readFont);
  for (const fontName of REPORT_FONTS) {
    // pdfkit also accepts a fontkit font, which its types omit.
    pdf.registerFont(fontName, parseFont(await readFont(fontName)) as unknown as Uint8Array);
  }
  // Every weight of Geist has the same characters.
  const geistCodePoints = new Set(parseFont(await readFont('Geist-Regular')).characterSet);

  function isCoveredByGeist(text: string): boolean {
    return Array.from(text).every(
      (character) => character === '\n' || geistCodePoints.has(character.codePointAt(0) ?? 0),
    );
  }

  async function createImageText({
    text,
    style,
    maxWidth,
    maxLineCount,
  }: Paragraph): Promise<Block> {
    const image = await imageProcessor.runSkiaTask(renderTextImage, {
      text,
      isRightToLeft: RIGHT_TO_LEFT_START.test(text),
      fontBytes: await readFont(style.font),
      fontSize: style.fontSize * PIXELS_PER_POINT,
      isBold: style.font === 'Geist-SemiBold',
      lineHeight: style.lineHeight,
      color: LIGHT_COLORS[style.color],
      maxWidth: Math.floor(maxWidth * PIXELS_PER_POINT),
      maxLineCount,
    });
    return createImageBlock(image.jpegBytes, scaleSize(image, 1 / PIXELS_PER_POINT), 'fit');
  }

  async function typesetText(
    input: string,
    style: TextStyle,
    maxWidth: number,
    maxLineCount?: number,
  ): Promise<Block> {
    const paragraph = { text: normalizeWhitespace(input), style, maxWidth, maxLineCount };
    if (paragraph.text === '') {
      return EMPTY_BLOCK;
    }
    return isCoveredByGeist(paragraph.text)
      ? createVectorText(pdf, paragraph)
      : createImageText(paragraph);
  }

  async function fitText(text: string, style: TextStyle, bounds: Size): Promise<Block> {
    const maxLineCount = Math.max(
      1,
      Math.floor(bounds.height / (style.fontSize * style.lineHeight)),
    );
    if (style.fontSize <= MIN_FONT_SIZE) {
      return typesetText(text, style, bounds.width, maxLineCount);
    }
    // One line too many is enough to reveal an overflow.
    const block = await typesetText(text, style, bounds.width, maxLineCount + 1);
    if (Math.round(block.height / (style.fontSize * style.lineHeight)) <= maxLineCount) {
      return block;
    }
    return text.includes('\n')
      ? fitText(text.replace(/\s*\n\s*/g, ' · '), style, bounds)
      : fitText(text, { ...style, fontSize: style.fontSize * FONT_SIZE_STEP }, bounds);
  }

  return { typesetText, fitText };
}

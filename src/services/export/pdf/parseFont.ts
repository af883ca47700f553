import { sumBy } from 'es-toolkit';
import { create, type Font, type GlyphRun } from 'fontkit';

/** Printable ASCII with a digit: a time, a coordinate, a number or a capture's file name. */
const NUMERIC_WORD = /^(?=.*\d)[ -~]+$/;

type PositionedGlyphs = Pick<GlyphRun, 'glyphs' | 'positions' | 'advanceWidth'>;

function layOutWithoutShaping(font: Font, word: string): PositionedGlyphs {
  const glyphs = font.glyphsForString(word);
  const positions = glyphs.map(({ advanceWidth }) => ({
    xAdvance: advanceWidth,
    yAdvance: 0,
    xOffset: 0,
    yOffset: 0,
  }));
  return {
    glyphs,
    positions,
    // A getter, as in fontkit's GlyphRun, because pdfkit scales `positions` in place.
    get advanceWidth() {
      return sumBy(positions, ({ xAdvance }) => xAdvance);
    },
  };
}

/**
 * Returns a font that sets numeric words without kerning or ligatures. pdfkit caches the layout of
 * each word, but these never repeat, and shaping them is the slowest step of writing a report.
 */
export function parseFont(bytes: Uint8Array): Font {
  const font = create(bytes) as Font;
  const shapeWord = font.layout.bind(font);
  return Object.assign(font, {
    layout: (word: string) =>
      NUMERIC_WORD.test(word) ? layOutWithoutShaping(font, word) : shapeWord(word),
  });
}

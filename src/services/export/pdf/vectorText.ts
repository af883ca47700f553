import { LIGHT_COLORS } from '../../../theme/colors';
import type { Block, Pdf } from './blocks';
import type { TextStyle } from './textStyles';

export interface Paragraph {
  text: string;
  style: TextStyle;
  maxWidth: number;
  maxLineCount: number | undefined;
}

/** Text in an embedded font, which a reader can search and copy. */
export function createVectorText(
  measuringPdf: Pdf,
  { text, style, maxWidth, maxLineCount = Infinity }: Paragraph,
): Block {
  const { font, fontSize, color, letterSpacing: characterSpacing } = style;
  const lineHeight = fontSize * style.lineHeight;
  const lineGap = lineHeight - measuringPdf.font(font, fontSize).currentLineHeight(true);

  function createBlock(width: number, height: number, options: PDFKit.Mixins.TextOptions): Block {
    return {
      width,
      height,
      draw(pdf, x, y) {
        pdf.font(font, fontSize).fillColor(LIGHT_COLORS[color]);
        pdf.text(text, x, y + lineGap / 2, options);
      },
    };
  }

  const lineWidth = measuringPdf.widthOfString(text, { characterSpacing });
  if (lineWidth <= maxWidth && !text.includes('\n')) {
    return createBlock(lineWidth, lineHeight, { characterSpacing, lineBreak: false });
  }
  const options = { characterSpacing, lineGap, width: maxWidth };
  const fullHeight = measuringPdf.heightOfString(text, options);
  if (Math.round(fullHeight / lineHeight) <= maxLineCount) {
    return createBlock(maxWidth, fullHeight, options);
  }
  // The extra half line keeps a rounding error from dropping the last line.
  const clipOptions = { height: (maxLineCount + 0.5) * lineHeight, ellipsis: true };
  return createBlock(maxWidth, maxLineCount * lineHeight, { ...options, ...clipOptions });
}

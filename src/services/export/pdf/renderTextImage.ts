import type { FontWeight, SkParagraph, TextAlign, TextDirection } from '@shopify/react-native-skia';

import type { Size } from '../../../domain/geometry';
import type { SkiaApi } from '../../../platform/ImageProcessor';
import {
  addResource,
  createTypeface,
  encodeJpeg,
  renderImage,
  runInSkiaScope,
  type SkiaScope,
} from '../../imaging/skiaSteps';

// Importing the enums as values would load Skia's native module.
const ALIGN_LEFT: TextAlign.Left = 0;
const RIGHT_TO_LEFT: TextDirection.RTL = 0;
const LEFT_TO_RIGHT: TextDirection.LTR = 1;
const NORMAL_WEIGHT: FontWeight.Normal = 400;
const SEMI_BOLD_WEIGHT: FontWeight.SemiBold = 600;

const FONT_FAMILY = 'Geist';
const JPEG_QUALITY = 85;

interface TextImageInput {
  text: string;
  isRightToLeft: boolean;
  fontBytes: Uint8Array;
  /** In pixels, as is `maxWidth`. */
  fontSize: number;
  isBold: boolean;
  /** A multiple of `fontSize`. */
  lineHeight: number;
  color: string;
  maxWidth: number;
  maxLineCount: number | undefined;
}

interface TextImage extends Size {
  jpegBytes: Uint8Array;
}

function buildParagraph(scope: SkiaScope, input: TextImageInput): SkParagraph {
  'worklet';
  const { skia } = scope;
  const fonts = addResource(scope, skia.TypefaceFontProvider.Make());
  fonts.registerFont(createTypeface(scope, input.fontBytes), FONT_FAMILY);
  const paragraphStyle = {
    textAlign: ALIGN_LEFT,
    textDirection: input.isRightToLeft ? RIGHT_TO_LEFT : LEFT_TO_RIGHT,
    // An ellipsis without `maxLines` would limit the text to one line.
    ...(input.maxLineCount === undefined ? {} : { maxLines: input.maxLineCount, ellipsis: '…' }),
  };
  const builder = skia.ParagraphBuilder.Make(paragraphStyle, fonts).pushStyle({
    color: skia.Color(input.color),
    fontFamilies: [FONT_FAMILY],
    fontSize: input.fontSize,
    fontStyle: { weight: input.isBold ? SEMI_BOLD_WEIGHT : NORMAL_WEIGHT },
    heightMultiplier: input.lineHeight,
    halfLeading: true,
  });
  return addResource(scope, builder.addText(input.text).build());
}

/** Draws text on white. Skia takes each glyph that `fontBytes` lacks from the system's fonts. */
export function renderTextImage(skia: SkiaApi, input: TextImageInput): TextImage {
  'worklet';
  return runInSkiaScope(skia, (scope) => {
    const paragraph = buildParagraph(scope, input);
    paragraph.layout(input.maxWidth);
    const size = {
      width: Math.max(1, Math.ceil(paragraph.getLongestLine())),
      height: Math.max(1, Math.ceil(paragraph.getHeight())),
    };
    const image = renderImage(scope, size, (canvas) => {
      canvas.clear(skia.Color('white'));
      paragraph.paint(canvas, 0, 0);
    });
    return { ...size, jpegBytes: encodeJpeg(image, JPEG_QUALITY) };
  });
}

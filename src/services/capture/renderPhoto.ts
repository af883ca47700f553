import type { SkCanvas, SkSize } from '@shopify/react-native-skia';

import {
  getWatermarkLayout,
  WATERMARK_BACKGROUND_COLOR,
  WATERMARK_TEXT_COLOR,
} from '../../domain/capture/watermark';
import type { SkiaApi } from '../../platform/ImageProcessor';
import {
  createFont,
  createPaint,
  decodeImage,
  encodeJpeg,
  encodeThumbnail,
  measureTextWidth,
  renderImage,
  runInSkiaScope,
  type SkiaScope,
} from '../imaging/skiaSteps';

export const PHOTO_QUALITY = 90;

interface Watermark {
  lines: string[];
  fontBytes: Uint8Array;
}

interface RenderRequest {
  rawBytes: Uint8Array;
  watermark: Watermark | null;
}

interface RenderedPhoto extends SkSize {
  jpegBytes: Uint8Array;
  thumbnailBytes: Uint8Array;
}

function drawWatermark(
  scope: SkiaScope,
  canvas: SkCanvas,
  { width, height }: SkSize,
  { lines, fontBytes }: Watermark,
): void {
  'worklet';
  const { fontSize, lineHeight, margin, paddingHorizontal, paddingVertical, borderRadius } =
    getWatermarkLayout(width, height);
  const font = createFont(scope, fontBytes, fontSize);
  const textWidth = Math.max(...lines.map((line) => measureTextWidth(font, line)));
  const boxHeight = lines.length * lineHeight + 2 * paddingVertical;
  const boxTop = height - margin - boxHeight;
  const box = scope.skia.XYWHRect(margin, boxTop, textWidth + 2 * paddingHorizontal, boxHeight);
  canvas.drawRRect(
    scope.skia.RRectXY(box, borderRadius, borderRadius),
    createPaint(scope, WATERMARK_BACKGROUND_COLOR),
  );

  // The ascent is negative. This centres the glyphs in each line, as a text view does.
  const { ascent, descent } = font.getMetrics();
  const firstBaseline = boxTop + paddingVertical + (lineHeight - ascent - descent) / 2;
  const paint = createPaint(scope, WATERMARK_TEXT_COLOR);
  lines.forEach((line, index) => {
    const baseline = firstBaseline + index * lineHeight;
    canvas.drawText(line, margin + paddingHorizontal, baseline, paint, font);
  });
}

/** A SkiaTask. Returns null when `rawBytes` cannot be decoded. */
export function renderPhoto(
  skia: SkiaApi,
  { rawBytes, watermark }: RenderRequest,
): RenderedPhoto | null {
  'worklet';
  return runInSkiaScope(skia, (scope) => {
    const rawImage = decodeImage(scope, rawBytes);
    if (rawImage === null) {
      return null;
    }
    const size = { width: rawImage.width(), height: rawImage.height() };
    // Skia may decode rawImage on every use, so both outputs are encoded from this one drawing.
    const image = renderImage(scope, size, (canvas) => {
      canvas.drawImage(rawImage, 0, 0);
      if (watermark !== null) {
        drawWatermark(scope, canvas, size, watermark);
      }
    });
    return {
      ...size,
      jpegBytes: encodeJpeg(image, PHOTO_QUALITY),
      thumbnailBytes: encodeThumbnail(scope, image),
    };
  });
}

import type {
  ClipOp,
  PaintStyle,
  SkCanvas,
  StrokeCap,
  StrokeJoin,
} from '@shopify/react-native-skia';

import type { Rect, Size } from '../../domain/geometry';
import {
  getMarkupScale,
  MARKUP_COLORS,
  MARKUP_STROKE_WIDTH,
  type MarkupShape,
} from '../../domain/photos/markup';
import type { SkiaApi } from '../../platform/ImageProcessor';
import {
  addResource,
  createFont,
  createPaint,
  decodeImage,
  drawScaledImage,
  encodeJpeg,
  measureTextWidth,
  renderImage,
  runInSkiaScope,
  type SkiaScope,
} from '../imaging/skiaSteps';

// Importing the enums as values would load Skia's native module.
const INTERSECT_CLIP: ClipOp.Intersect = 1;
const STROKE_STYLE: PaintStyle.Stroke = 1;
const ROUND_CAP: StrokeCap.Round = 1;
const ROUND_JOIN: StrokeJoin.Round = 1;

const PICTURE_QUALITY = 90;

export interface PictureLabel {
  text: string;
  fontBytes: Uint8Array;
  fontSize: number;
  textColor: string;
  backgroundColor: string;
}

export interface PicturePanel {
  jpegBytes: Uint8Array;
  rect: Rect;
  markup: MarkupShape[];
  label: PictureLabel | null;
}

export interface Picture {
  size: Size;
  panels: PicturePanel[];
}

function drawMarkup(scope: SkiaScope, canvas: SkCanvas, { rect, markup }: PicturePanel): void {
  'worklet';
  const scale = getMarkupScale(rect);
  canvas.save();
  // An arrowhead at the photo's edge would otherwise reach the next panel.
  canvas.clipRect(rect, INTERSECT_CLIP, false);
  canvas.translate(rect.x, rect.y);
  canvas.scale(scale, scale);
  for (const shape of markup) {
    const path = scope.skia.Path.MakeFromSVGString(shape.path);
    if (path === null) {
      throw new Error(`Cannot parse the markup path=${shape.path}`);
    }
    const paint = createPaint(scope, MARKUP_COLORS[shape.color]);
    paint.setStyle(STROKE_STYLE);
    paint.setStrokeWidth(MARKUP_STROKE_WIDTH);
    paint.setStrokeCap(ROUND_CAP);
    paint.setStrokeJoin(ROUND_JOIN);
    canvas.drawPath(addResource(scope, path), paint);
  }
  canvas.restore();
}

function drawLabel(scope: SkiaScope, canvas: SkCanvas, rect: Rect, label: PictureLabel): void {
  'worklet';
  const { text, fontSize } = label;
  const font = createFont(scope, label.fontBytes, fontSize);
  const padding = fontSize * 0.75;
  const height = fontSize * 1.8;
  const left = rect.x + fontSize;
  const top = rect.y + fontSize;
  const box = scope.skia.XYWHRect(left, top, measureTextWidth(font, text) + 2 * padding, height);
  canvas.drawRRect(
    scope.skia.RRectXY(box, height / 2, height / 2),
    createPaint(scope, label.backgroundColor),
  );
  const { ascent, descent } = font.getMetrics();
  const baseline = top + (height - ascent - descent) / 2;
  canvas.drawText(text, left + padding, baseline, createPaint(scope, label.textColor), font);
}

/** A SkiaTask that returns a JPEG. */
export function renderPicture(skia: SkiaApi, { size, panels }: Picture): Uint8Array {
  'worklet';
  return runInSkiaScope(skia, (scope) => {
    const picture = renderImage(scope, size, (canvas) => {
      canvas.clear(skia.Color('white'));
      for (const panel of panels) {
        // A scope for each panel keeps one decoded photo in memory at a time.
        runInSkiaScope(skia, (panelScope) => {
          const image = decodeImage(panelScope, panel.jpegBytes);
          if (image === null) {
            throw new Error(`Cannot decode a photo of byteCount=${panel.jpegBytes.length}`);
          }
          drawScaledImage(canvas, image, panel.rect);
          drawMarkup(panelScope, canvas, panel);
          if (panel.label !== null) {
            drawLabel(panelScope, canvas, panel.rect, panel.label);
          }
        });
      }
    });
    return encodeJpeg(picture, PICTURE_QUALITY);
  });
}

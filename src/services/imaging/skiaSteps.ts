import type {
  FilterMode,
  ImageFormat,
  MipmapMode,
  SkCanvas,
  SkFont,
  SkImage,
  SkPaint,
  SkRect,
  SkSize,
  SkTypeface,
} from '@shopify/react-native-skia';

import type { SkiaApi } from '../../platform/ImageProcessor';

// The building blocks of a SkiaTask. A worklet is not hoisted, so each stands above its callers.

// Importing the enums as values would load Skia's native module.
const JPEG_FORMAT: ImageFormat.JPEG = 3;
const LINEAR_FILTER: FilterMode.Linear = 1;
const NEAREST_MIPMAP: MipmapMode.Nearest = 1;

const THUMBNAIL_LONG_EDGE = 400;
const THUMBNAIL_QUALITY = 80;

interface SkiaResource {
  dispose: () => void;
}

export interface SkiaScope {
  skia: SkiaApi;
  resources: SkiaResource[];
}

/** Disposes of the scope's resources when `work` ends. A 12 MP bitmap holds 49 MB until then. */
export function runInSkiaScope<Result>(skia: SkiaApi, work: (scope: SkiaScope) => Result): Result {
  'worklet';
  const scope: SkiaScope = { skia, resources: [] };
  try {
    return work(scope);
  } finally {
    scope.resources.reverse().forEach((resource) => resource.dispose());
  }
}

export function addResource<Resource extends SkiaResource>(
  scope: SkiaScope,
  resource: Resource,
): Resource {
  'worklet';
  scope.resources.push(resource);
  return resource;
}

/** The image is upright: Skia applies the EXIF orientation. Returns null for undecodable bytes. */
export function decodeImage(scope: SkiaScope, bytes: Uint8Array): SkImage | null {
  'worklet';
  const data = addResource(scope, scope.skia.Data.fromBytes(bytes));
  const image = scope.skia.Image.MakeImageFromEncoded(data);
  return image === null ? null : addResource(scope, image);
}

export function encodeJpeg(image: SkImage, quality: number): Uint8Array {
  'worklet';
  // The native binding returns null on failure, although its type does not say so.
  const bytes: Uint8Array | null = image.encodeToBytes(JPEG_FORMAT, quality);
  if (!bytes) {
    throw new Error(`Cannot encode a JPEG of width=${image.width()}, height=${image.height()}`);
  }
  return bytes;
}

export function createTypeface(scope: SkiaScope, fontBytes: Uint8Array): SkTypeface {
  'worklet';
  const data = addResource(scope, scope.skia.Data.fromBytes(fontBytes));
  const typeface = scope.skia.Typeface.MakeFreeTypeFaceFromData(data);
  if (typeface === null) {
    throw new Error(`Cannot read a typeface of byteCount=${fontBytes.length}`);
  }
  return addResource(scope, typeface);
}

export function createFont(scope: SkiaScope, fontBytes: Uint8Array, fontSize: number): SkFont {
  'worklet';
  return addResource(scope, scope.skia.Font(createTypeface(scope, fontBytes), fontSize));
}

export function measureTextWidth(font: SkFont, text: string): number {
  'worklet';
  return font.getGlyphWidths(font.getGlyphIDs(text)).reduce((total, width) => total + width, 0);
}

export function createPaint(scope: SkiaScope, color: string): SkPaint {
  'worklet';
  const paint = addResource(scope, scope.skia.Paint());
  paint.setColor(scope.skia.Color(color));
  return paint;
}

/** Draws on a CPU surface, which has no texture size limit and also works in the background. */
export function renderImage(
  scope: SkiaScope,
  { width, height }: SkSize,
  draw: (canvas: SkCanvas) => void,
): SkImage {
  'worklet';
  const surface = scope.skia.Surface.Make(width, height);
  if (surface === null) {
    throw new Error(`Cannot allocate a surface of width=${width}, height=${height}`);
  }
  draw(addResource(scope, surface).getCanvas());
  return addResource(scope, surface.makeImageSnapshot());
}

export function drawScaledImage(canvas: SkCanvas, image: SkImage, target: SkRect): void {
  'worklet';
  // drawImageRectOptions ignores its mipmap mode, so fine detail would alias.
  canvas.save();
  canvas.translate(target.x, target.y);
  canvas.scale(target.width / image.width(), target.height / image.height());
  canvas.drawImageOptions(image, 0, 0, LINEAR_FILTER, NEAREST_MIPMAP);
  canvas.restore();
}

export function encodeThumbnail(scope: SkiaScope, image: SkImage): Uint8Array {
  'worklet';
  const scale = Math.min(1, THUMBNAIL_LONG_EDGE / Math.max(image.width(), image.height()));
  const width = Math.max(1, Math.round(image.width() * scale));
  const height = Math.max(1, Math.round(image.height() * scale));
  const thumbnail = renderImage(scope, { width, height }, (canvas) =>
    drawScaledImage(canvas, image, { x: 0, y: 0, width, height }),
  );
  return encodeJpeg(thumbnail, THUMBNAIL_QUALITY);
}

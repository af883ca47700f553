import { readFileSync } from 'node:fs';
import path from 'node:path';

import { WATERMARK_FONT } from '../../src/domain/capture/watermark';
import type { Point, Size } from '../../src/domain/geometry';
import type { SkiaApi } from '../../src/platform/ImageProcessor';
import { PHOTO_QUALITY, renderPhoto } from '../../src/services/capture/renderPhoto';
import {
  decodeImage,
  encodeJpeg,
  renderImage,
  runInSkiaScope,
} from '../../src/services/imaging/skiaSteps';

const CHANNEL_COUNT = 4;
/** Far above JPEG noise, and below the contrast between a glyph and its background. */
const DIFFERENCE_THRESHOLD = 80;
const COLOR_TOLERANCE = 30;

interface Pixels extends Size {
  rgba: ArrayLike<number>;
}

export function decodePixels(skia: SkiaApi, jpegBytes: Uint8Array): Pixels {
  return runInSkiaScope(skia, (scope) => {
    const image = decodeImage(scope, jpegBytes);
    const rgba = image?.readPixels();
    if (!image || !rgba) {
      throw new Error(`Cannot decode an image of byteCount=${jpegBytes.length}`);
    }
    return { width: image.width(), height: image.height(), rgba };
  });
}

export function getColor({ width, rgba }: Pixels, { x, y }: Point): number[] {
  const offset = (y * width + x) * CHANNEL_COUNT;
  return [0, 1, 2].map((channel) => rgba[offset + channel] ?? 0);
}

/** `x` and `y` are fractions of the image's size. `hexColor` is `#RRGGBB`. */
export function hasColorAt(pixels: Pixels, { x, y }: Point, hexColor: string): boolean {
  const expectedColor = Buffer.from(hexColor.slice(1), 'hex');
  const color = getColor(pixels, {
    x: Math.floor(x * pixels.width),
    y: Math.floor(y * pixels.height),
  });
  return color.every(
    (value, channel) => Math.abs(value - expectedColor.readUInt8(channel)) <= COLOR_TOLERANCE,
  );
}

export function createSolidJpeg(skia: SkiaApi, size: Size, color: string): Uint8Array {
  return runInSkiaScope(skia, (scope) => {
    const image = renderImage(scope, size, (canvas) => canvas.clear(skia.Color(color)));
    return encodeJpeg(image, PHOTO_QUALITY);
  });
}

/** Compares the green channel of two images of one size. */
export function findDifferentPixels(first: Pixels, second: Pixels): Point[] {
  const points: Point[] = [];
  for (let index = 0; index < first.width * first.height; index += 1) {
    const offset = index * CHANNEL_COUNT + 1;
    if (Math.abs((first.rgba[offset] ?? 0) - (second.rgba[offset] ?? 0)) > DIFFERENCE_THRESHOLD) {
      points.push({ x: index % first.width, y: Math.floor(index / first.width) });
    }
  }
  return points;
}

/**
 * Compares a saved photo with a rendering of `lines` on the scene that it was taken of. A test
 * also checks a wrong text, which proves that the comparison tells the two apart.
 */
export function hasWatermarkText(
  skia: SkiaApi,
  { photoBytes, sceneBytes }: { photoBytes: Uint8Array; sceneBytes: Uint8Array },
  lines: string[],
): boolean {
  const fontPath = path.join(__dirname, `../../assets/fonts/${WATERMARK_FONT}.ttf`);
  const watermark = { lines, fontBytes: new Uint8Array(readFileSync(fontPath)) };
  const reference = renderPhoto(skia, { rawBytes: sceneBytes, watermark });
  if (reference === null) {
    throw new Error(`Cannot decode a scene of byteCount=${sceneBytes.length}`);
  }
  const referencePixels = decodePixels(skia, reference.jpegBytes);
  return findDifferentPixels(decodePixels(skia, photoBytes), referencePixels).length === 0;
}

import type { Size } from '../../domain/geometry';
import type { SkiaApi } from '../../platform/ImageProcessor';
import { decodeImage, drawScaledImage, renderImage, runInSkiaScope } from '../imaging/skiaSteps';

/** Reads only the header: Skia decodes pixels when they are first drawn. */
export function readImageSize(skia: SkiaApi, bytes: Uint8Array): Size | null {
  'worklet';
  return runInSkiaScope(skia, (scope) => {
    const image = decodeImage(scope, bytes);
    return image === null ? null : { width: image.width(), height: image.height() };
  });
}

/** Returns a PNG without metadata, or null for corrupt pixel data, which Skia draws as nothing. */
export function renderLogo(
  skia: SkiaApi,
  { bytes, size }: { bytes: Uint8Array; size: Size },
): Uint8Array | null {
  'worklet';
  return runInSkiaScope(skia, (scope) => {
    const image = decodeImage(scope, bytes);
    if (image === null) {
      return null;
    }
    const logo = renderImage(scope, size, (canvas) =>
      drawScaledImage(canvas, image, { x: 0, y: 0, ...size }),
    );
    // The encoded files are compared because `readPixels` creates a GPU context on the phone.
    const pngBytes = logo.encodeToBytes();
    const blankBytes = renderImage(scope, size, () => undefined).encodeToBytes();
    return pngBytes.every((value, index) => value === blankBytes[index]) ? null : pngBytes;
  });
}

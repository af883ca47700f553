import type { ImageProcessor, SkiaApi } from '../../src/platform/ImageProcessor';
import {
  decodeImage,
  drawScaledImage,
  encodeJpeg,
  renderImage,
  runInSkiaScope,
} from '../../src/services/imaging/skiaSteps';
import type { StandInContext } from './StandInContext';

interface ResampleOptions {
  /** Defaults to the source's size. */
  size?: { width: number; height: number };
  /** Magnification around the centre; at least 1. */
  scale: number;
  quality: number;
}

export function createImageProcessor({ host, disk, runCall }: StandInContext): ImageProcessor {
  return {
    runSkiaTask: (task, input) => runCall(async () => task(await host.loadSkia(), input)),
    resizeJpeg: async ({ sourcePath, targetPath, width, height, quality }) => {
      const skia = await host.loadSkia();
      await runCall(() => {
        const options = { size: { width, height }, scale: 1, quality };
        return disk.writeFile(targetPath, resampleJpeg(skia, disk.readFile(sourcePath), options));
      });
    },
  };
}

export function resampleJpeg(
  skia: SkiaApi,
  jpegBytes: Uint8Array,
  { size, scale, quality }: ResampleOptions,
): Uint8Array {
  return runInSkiaScope(skia, (scope) => {
    const image = decodeImage(scope, jpegBytes);
    if (image === null) {
      throw new Error(`Cannot decode an image of byteCount=${jpegBytes.length}`);
    }
    const { width, height } = size ?? { width: image.width(), height: image.height() };
    const margin = (1 - scale) / 2;
    const target = skia.XYWHRect(width * margin, height * margin, width * scale, height * scale);
    const resampledImage = renderImage(scope, { width, height }, (canvas) =>
      drawScaledImage(canvas, image, target),
    );
    return encodeJpeg(resampledImage, quality);
  });
}

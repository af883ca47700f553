import type { FilterMode, ImageFormat, MipmapMode } from '@shopify/react-native-skia';

import type { ImageProcessor, SkiaApi } from '../../src/platform/ImageProcessor';
import type { StandInContext } from './StandInContext';

// Importing the enums as values would load Skia's native module.
const JPEG_FORMAT: ImageFormat.JPEG = 3;
const LINEAR_FILTER: FilterMode.Linear = 1;
const LINEAR_MIPMAP: MipmapMode.Linear = 2;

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
  const image = skia.Image.MakeImageFromEncoded(skia.Data.fromBytes(jpegBytes));
  if (image === null) {
    throw new Error(`Cannot decode an image of byteCount=${jpegBytes.length}`);
  }
  const { width, height } = size ?? { width: image.width(), height: image.height() };
  const surface = skia.Surface.Make(width, height);
  if (surface === null) {
    throw new Error(`Cannot allocate a surface of width=${width}, height=${height}`);
  }

  const margin = (1 - scale) / 2;
  surface
    .getCanvas()
    .drawImageRectOptions(
      image,
      skia.XYWHRect(0, 0, image.width(), image.height()),
      skia.XYWHRect(width * margin, height * margin, width * scale, height * scale),
      LINEAR_FILTER,
      LINEAR_MIPMAP,
    );
  const snapshot = surface.makeImageSnapshot();
  const resampledBytes = snapshot.encodeToBytes(JPEG_FORMAT, quality);
  [snapshot, surface, image].forEach((resource) => resource.dispose());
  return resampledBytes;
}

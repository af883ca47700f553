import { Skia } from '@shopify/react-native-skia';
import { Images } from 'react-native-nitro-image';
import {
  createWorkletRuntime,
  runOnRuntimeAsync,
  type WorkletRuntime,
} from 'react-native-worklets';

import type { ImageProcessor, ResizeRequest } from '../ImageProcessor';

async function resizeJpeg({
  sourcePath,
  targetPath,
  width,
  height,
  quality,
}: ResizeRequest): Promise<void> {
  let image = await Images.loadFromFileAsync(sourcePath);
  const images = [image];
  try {
    // Android's bilinear filter skips pixels when one step more than halves the size.
    while (image.width > 2 * width) {
      image = await image.resizeAsync(Math.ceil(image.width / 2), Math.ceil(image.height / 2));
      images.push(image);
    }
    image = await image.resizeAsync(width, height);
    images.push(image);
    await image.saveToFileAsync(targetPath, 'jpg', quality);
  } finally {
    // A 12 MP bitmap holds 49 MB until it is disposed. The source must outlive the save, because on
    // Android a resize to the same dimensions shares its bitmap.
    images.forEach((usedImage) => usedImage.dispose());
  }
}

export function createImageProcessor(): ImageProcessor {
  let runtime: WorkletRuntime | undefined;

  return {
    async runSkiaTask(task, input) {
      // A runtime has one thread and a FIFO queue, so tasks never overlap.
      runtime ??= createWorkletRuntime({ name: 'image-processing' });
      return runOnRuntimeAsync(runtime, task, Skia, input);
    },

    resizeJpeg,
  };
}

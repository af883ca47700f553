import { Skia } from '@shopify/react-native-skia';
import { Images, type Image } from 'react-native-nitro-image';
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
  const sourceImage = await Images.loadFromFileAsync(sourcePath);
  let resizedImage: Image | undefined;
  try {
    resizedImage = await sourceImage.resizeAsync(width, height);
    await resizedImage.saveToFileAsync(targetPath, 'jpg', quality);
  } finally {
    // A 12 MP bitmap holds 49 MB until it is disposed. The source must outlive the save, because on
    // Android a resize to the same dimensions shares its bitmap.
    resizedImage?.dispose();
    sourceImage.dispose();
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

import type { Skia } from '@shopify/react-native-skia';

export type SkiaApi = typeof Skia;

/**
 * A synchronous function with the 'worklet' directive. Every function that it calls needs the
 * directive too and must be defined above its caller. Input and output are plain data and
 * Uint8Array values.
 */
type SkiaTask<Input, Output> = (skia: SkiaApi, input: Input) => Output;

export interface ResizeRequest {
  /** An upright JPEG. */
  sourcePath: string;
  targetPath: string;
  width: number;
  height: number;
  /** 0 to 100. */
  quality: number;
}

export interface ImageProcessor {
  /** Runs tasks off the JavaScript thread, one at a time. */
  runSkiaTask: <Input, Output>(task: SkiaTask<Input, Output>, input: Input) => Promise<Output>;
  /** Writes a downscaled JPEG that has none of the source's EXIF. */
  resizeJpeg: (request: ResizeRequest) => Promise<void>;
}

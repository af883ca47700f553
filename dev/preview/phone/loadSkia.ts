import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import initCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import canvasKitWasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

import type { SkiaApi } from '../../../src/platform/ImageProcessor';

export async function loadSkia(): Promise<SkiaApi> {
  return JsiSkApi(await initCanvasKit({ locateFile: () => canvasKitWasmUrl }));
}

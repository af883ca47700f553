import emojiFontUrl from '@fontsource/noto-color-emoji/files/noto-color-emoji-emoji-400-normal.woff2?url';
import chineseFontUrl from '@fontsource/noto-sans-sc/files/noto-sans-sc-chinese-simplified-400-normal.woff2?url';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import initCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';
import canvasKitWasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import dejaVuFontUrl from 'dejavu-fonts-ttf/ttf/DejaVuSans.ttf?url';

import type { SkiaApi } from '../../../src/platform/ImageProcessor';
import { addSystemFonts } from '../../standIns/systemFonts';
import { fetchBytes } from './fetchBytes';

export async function loadSkia(): Promise<SkiaApi> {
  const skia = JsiSkApi(await initCanvasKit({ locateFile: () => canvasKitWasmUrl }));
  const fonts = await Promise.all([emojiFontUrl, chineseFontUrl, dejaVuFontUrl].map(fetchBytes));
  return addSystemFonts(skia, () => fonts);
}

import type { SkTypeface } from '@shopify/react-native-skia';
import { compact, once } from 'es-toolkit';

import type { SkiaApi } from '../../src/platform/ImageProcessor';

/**
 * On a phone, a paragraph takes a missing glyph from the system's fonts. CanvasKit has none, so
 * this makes every paragraph of `skia` fall back on the given fonts.
 */
export function addSystemFonts(skia: SkiaApi, readFonts: () => Uint8Array[]): SkiaApi {
  const getTypefaces = once((): SkTypeface[] =>
    compact(
      readFonts().map((bytes) =>
        skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(bytes)),
      ),
    ),
  );

  return {
    ...skia,
    ParagraphBuilder: {
      Make(paragraphStyle, fontProvider = skia.TypefaceFontProvider.Make()) {
        const systemFamilies = getTypefaces().map((typeface, index) => {
          fontProvider.registerFont(typeface, `System ${index}`);
          return `System ${index}`;
        });
        const builder = skia.ParagraphBuilder.Make(paragraphStyle, fontProvider);
        const pushStyle = builder.pushStyle.bind(builder);
        builder.pushStyle = ({ fontFamilies = [], ...style }) =>
          pushStyle({ ...style, fontFamilies: [...fontFamilies, ...systemFamilies] });
        return builder;
      },
    },
  };
}

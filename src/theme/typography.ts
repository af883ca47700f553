import type { TextStyle } from 'react-native';

import type { FontName } from '../platform/FontFiles';

// A weight is chosen by its file. With `fontWeight`, Android would fall back to the system font.
export const TEXT_STYLES = {
  title: { fontFamily: 'Geist-SemiBold', fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: 'Geist-SemiBold', fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  row: { fontFamily: 'Geist-Medium', fontSize: 16, lineHeight: 22 },
  rowStrong: { fontFamily: 'Geist-SemiBold', fontSize: 16, lineHeight: 22 },
  body: { fontFamily: 'Geist-Regular', fontSize: 15, lineHeight: 20 },
  bodyMedium: { fontFamily: 'Geist-Medium', fontSize: 15, lineHeight: 20 },
  bodyStrong: { fontFamily: 'Geist-SemiBold', fontSize: 15, lineHeight: 20 },
  control: { fontFamily: 'Geist-SemiBold', fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: 'Geist-Regular', fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: 'Geist-SemiBold', fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: 'Geist-SemiBold', fontSize: 12, lineHeight: 16 },
  mono: { fontFamily: 'GeistMono-Medium', fontSize: 15, lineHeight: 20 },
} satisfies Record<string, TextStyle & { fontFamily: FontName }>;

export type TextVariant = keyof typeof TEXT_STYLES;

/** The `maxFontSizeMultiplier` of text in a header, or in a control whose size is fixed. */
export const COMPACT_FONT_SCALE = 1.25;
/** The same for labels that share a narrow row, where larger ones break inside a word. */
export const NARROW_FONT_SCALE = 1.1;

const MAX_FONT_SCALE = 2;
const MAX_SCALED_FONT_SIZE = 34;

/** As in both systems' own type scales, a title grows less than body text. */
export function getMaxFontScale(variant: TextVariant): number {
  return Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / TEXT_STYLES[variant].fontSize);
}

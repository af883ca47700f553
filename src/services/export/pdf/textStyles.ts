import type { FontName } from '../../../platform/FontFiles';
import type { ColorName } from '../../../theme/colors';

export const REPORT_FONTS = ['Geist-Regular', 'Geist-SemiBold'] as const satisfies FontName[];

export interface TextStyle {
  font: (typeof REPORT_FONTS)[number];
  /** In points. */
  fontSize: number;
  /** A multiple of `fontSize`. */
  lineHeight: number;
  color: ColorName;
  letterSpacing?: number;
}

const REGULAR = { font: 'Geist-Regular', lineHeight: 1.4, color: 'text' } as const;
const STRONG = { font: 'Geist-SemiBold', lineHeight: 1.3, color: 'text' } as const;
const MUTED = { ...REGULAR, color: 'textMuted' } as const;

export const TEXT_STYLES = {
  title: { ...STRONG, fontSize: 31, lineHeight: 1.2, letterSpacing: -0.6 },
  overline: { ...STRONG, fontSize: 10, color: 'primary', letterSpacing: 0.8 },
  heading: { ...STRONG, fontSize: 15 },
  subheading: { ...STRONG, fontSize: 12.5 },
  summary: { ...STRONG, fontSize: 11.5 },
  note: { ...REGULAR, fontSize: 11 },
  body: { ...REGULAR, fontSize: 9.5 },
  bodyStrong: { ...STRONG, fontSize: 9.5 },
  bodyMuted: { ...MUTED, fontSize: 9.5 },
  smallMuted: { ...MUTED, fontSize: 8.5 },
  badge: { ...STRONG, fontSize: 8.5 },
} satisfies Record<string, TextStyle>;

import type { ColorScheme } from '../platform/Appearance';
import { type Colors, DARK_COLORS, LIGHT_COLORS } from './colors';

export interface GradientStop {
  /** 0 to 1. */
  offset: number;
  color: string;
  opacity?: number;
}

export interface Theme {
  colorScheme: ColorScheme;
  colors: Colors;
  pageGradient: GradientStop[];
  /** The page's colour at its bottom edge. */
  pageEndColor: string;
  /** Values for the `boxShadow` style. */
  shadows: { card: string; smallCard: string; floating: string; primary: string; control: string };
}

const LIGHT_THEME: Theme = {
  colorScheme: 'light',
  colors: LIGHT_COLORS,
  pageGradient: [
    { offset: 0, color: '#FFFCF6' },
    { offset: 0.35, color: '#F5FAFF' },
    { offset: 0.72, color: '#EBF4FE' },
    { offset: 1, color: '#FBF7E9' },
  ],
  pageEndColor: '#F5F6F1',
  shadows: {
    card: '0 8px 26px rgba(66, 94, 138, 0.1)',
    smallCard: '0 3px 9px rgba(66, 94, 138, 0.08)',
    floating: '0 10px 30px rgba(42, 62, 96, 0.22)',
    primary: '0 10px 24px rgba(18, 105, 201, 0.3)',
    control: '0 1px 4px rgba(42, 62, 96, 0.16)',
  },
};

const DARK_THEME: Theme = {
  colorScheme: 'dark',
  colors: DARK_COLORS,
  pageGradient: [
    { offset: 0, color: '#10141B' },
    { offset: 0.5, color: '#0C121B' },
    { offset: 1, color: '#0B1522' },
  ],
  pageEndColor: '#0B1522',
  shadows: {
    card: '0 0 0 1px #222C3A',
    smallCard: '0 0 0 1px #222C3A',
    floating: '0 0 0 1px #293446, 0 10px 30px rgba(0, 0, 0, 0.5)',
    primary: '0 10px 24px rgba(18, 105, 201, 0.3)',
    control: '0 1px 4px rgba(0, 0, 0, 0.4)',
  },
};

export const THEMES: Record<ColorScheme, Theme> = { light: LIGHT_THEME, dark: DARK_THEME };

/** The dark theme on a black page, for the screens that a photo fills. */
export const MEDIA_THEME: Theme = {
  ...DARK_THEME,
  colors: { ...DARK_COLORS, page: DARK_COLORS.media },
  pageGradient: [],
};

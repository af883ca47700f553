/** Colours that lie on photos or stand for a tag, and so are the same in every theme. */
const FIXED_COLORS = {
  before: '#FFB938',
  onBefore: '#2B1A00',
  after: '#15803D',
  onAfter: '#FFFFFF',
  pending: '#F59E0B',
  brand: '#1269C9',
  brandDark: '#0F58AB',
  onBrand: '#FFFFFF',
  media: '#000000',
  onMedia: '#FFFFFF',
  mediaControl: 'rgba(255, 255, 255, 0.14)',
  mediaOverlay: 'rgba(16, 20, 27, 0.78)',
  mediaTint: 'rgba(16, 20, 27, 0.25)',
  siteArea: 'rgba(66, 145, 235, 0.16)',
  thumb: '#FFFFFF',
};

export const LIGHT_COLORS = {
  ...FIXED_COLORS,
  page: '#F5FAFF',
  backdrop: '#0B1220',
  surface: '#FFFFFF',
  inset: '#EAF1F9',
  border: '#DFE8F3',
  outline: '#8793A5',
  text: '#15191F',
  textMuted: '#566070',
  primary: '#1269C9',
  onPrimary: '#FFFFFF',
  primarySoft: '#E6F1FD',
  primaryBorder: '#C9DFF8',
  success: '#11733A',
  successSoft: '#DEF6E6',
  warning: '#8A5200',
  warningSoft: '#FFF1D6',
  danger: '#C22F2F',
  onDanger: '#FFFFFF',
  dangerSoft: '#FDECEC',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  ...FIXED_COLORS,
  page: '#0C121B',
  backdrop: '#000000',
  surface: '#171E29',
  inset: '#222C3A',
  border: '#293446',
  outline: '#66748A',
  text: '#F1F5FA',
  textMuted: '#9FABBD',
  primary: '#6DB3FF',
  onPrimary: '#07182B',
  primarySoft: '#16304D',
  primaryBorder: '#1D3E63',
  success: '#62D68E',
  successSoft: '#123322',
  warning: '#FFC65C',
  warningSoft: '#3A2C10',
  danger: '#FF8C8C',
  onDanger: '#2B0A0A',
  dangerSoft: '#3D1A1C',
};

export interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

export const TONE_COLORS = {
  primary: { foreground: 'primary', background: 'primarySoft' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
  neutral: { foreground: 'textMuted', background: 'inset' },
  before: { foreground: 'onBefore', background: 'before' },
  after: { foreground: 'onAfter', background: 'after' },
} as const satisfies Record<string, ColorPair>;

export type Tone = keyof typeof TONE_COLORS;

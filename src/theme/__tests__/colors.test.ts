import { DARK_COLORS, LIGHT_COLORS, TONE_COLORS } from '../colors';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_PAIRS = [
  ...['text', 'textMuted', 'primary', 'danger'].flatMap((foreground) =>
    ['page', 'surface', 'inset'].map((background) => ({ foreground, background })),
  ),
  ...Object.values(TONE_COLORS),
  { foreground: 'onPrimary', background: 'primary' },
  { foreground: 'onDanger', background: 'danger' },
  { foreground: 'onBrand', background: 'brand' },
];

/** WCAG 2's relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s colours', (_name, colors) => {
  it.each(TEXT_PAIRS)('$foreground on $background meets WCAG AA', ({ foreground, background }) => {
    const luminances = [colors[foreground], colors[background]].map(getLuminance);
    const contrast = (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

import { PALETTES } from '../../constants/theme';

const SURFACES = [
  'background',
  'surface',
  'raisedSurface',
  'accentTint',
  'successTint',
  'dangerTint',
];
const TEXT_COLORS = ['text', 'mutedText', 'accentText', 'successText', 'dangerText'];
const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [text, surface])),
  ['textOnAccent', 'accent'],
  ['textOnAccent', 'accentGradientEnd'],
];

/** Relative luminance as WCAG 2.2 defines it. */
function computeLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(...hexColors: string[]) {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('the %s palette', (_name, colors) => {
  it.each(TEXT_PAIRS)('gives %s on %s a contrast of 4.5', (text, surface) => {
    expect(computeContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(['background', 'surface'])('gives control borders on %s a contrast of 3', (surface) => {
    expect(computeContrastRatio(colors.controlBorder, colors[surface])).toBeGreaterThanOrEqual(3);
  });
});

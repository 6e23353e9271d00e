import { AVATAR_COLORS, DARK_COLORS, LIGHT_COLORS, TONE_COLORS } from './tokens.ts';

const MIN_CONTRAST_RATIO = 4.5;
const TEXT_COLORS = ['text', 'textMuted', 'accent', 'positive', 'danger'] as const;
const SURFACES = ['background', 'surface', 'surfaceMuted', 'accentMuted', 'accentCard'] as const;
const COLOR_PAIRS = [
  ...SURFACES.flatMap((fill) => TEXT_COLORS.map((content) => ({ fill, content }))),
  ...Object.values(TONE_COLORS),
  { fill: 'accent', content: 'onAccent' },
  { fill: 'positive', content: 'onAccent' },
  { fill: 'danger', content: 'onAccent' },
  { fill: 'surfaceRaised', content: 'text' },
] as const;

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor: string) {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return luminance + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrastRatio(...hexColors: [string, string]) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('text meets the WCAG AA contrast in the %s theme', (_name, colors) => {
  const failingPairs = COLOR_PAIRS.filter(
    ({ fill, content }) => getContrastRatio(colors[fill], colors[content]) < MIN_CONTRAST_RATIO,
  );

  expect(failingPairs).toEqual([]);
});

test.each(AVATAR_COLORS.fills)('an initial meets the WCAG AA contrast on %s', (fill) => {
  expect(getContrastRatio(fill, AVATAR_COLORS.text)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
});

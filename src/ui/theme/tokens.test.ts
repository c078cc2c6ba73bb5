import { palettes, tileColors, type ColorName } from './tokens';
import { TONE_COLORS } from './tone';

const MIN_TEXT_CONTRAST = 4.5;

/** The relative luminance of a `#rrggbb` color, as WCAG 2 defines it. */
function getLuminance(color: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((index) => {
    const channel = parseInt(color.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: string, second: string): number {
  const luminances = [first, second].map((color) => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_COLORS: ColorName[] = ['text', 'secondaryText', 'accent', 'success', 'warning', 'error'];
const SURFACES: ColorName[] = ['background', 'card'];
const COLOR_PAIRS: (readonly [ColorName, ColorName])[] = [
  ...TEXT_COLORS.flatMap((text) => SURFACES.map((surface) => [text, surface] as const)),
  ...Object.values(TONE_COLORS).map(
    ({ foreground, background }) => [foreground, background] as const,
  ),
  ['secondaryText', 'accentSurface'],
  ['error', 'fill'],
  ['text', 'raisedFill'],
  ['onColor', 'filledButton'],
];

describe.each(Object.entries(palettes))('the %s palette', (_scheme, palette) => {
  test.each(COLOR_PAIRS)('has readable %s on %s', (text, surface) => {
    expect(getContrast(palette[text], palette[surface])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

test.each(Object.entries(tileColors))('has readable white text on the %s tile', (_name, color) => {
  expect(getContrast(palettes.light.onColor, color)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

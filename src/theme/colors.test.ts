import { type ColorName, palettes } from './colors';

const MIN_TEXT_CONTRAST = 4.5;

const TEXT_PAIRS: [foreground: ColorName, background: ColorName][] = [
  ['text', 'raised'],
  ['textSecondary', 'background'],
  ['textSecondary', 'card'],
  ['textSecondary', 'input'],
  ['textSecondary', 'accentSubtle'],
  ['accent', 'background'],
  ['accent', 'accentSubtle'],
  ['onAccent', 'accent'],
  ['onInverse', 'inverse'],
  ['accentOnInverse', 'inverse'],
  ['success', 'successSubtle'],
  ['warning', 'warningSubtle'],
  ['error', 'errorSubtle'],
];

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((luminance, weight, index) => {
    const channel = parseInt(hexColor.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    const linear = channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linear;
  }, 0);
}

function getContrast(...colors: [string, string]): number {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(Object.entries(palettes))('text in the %s palette meets WCAG AA', (_name, colors) => {
  const failingPairs = TEXT_PAIRS.filter(
    ([foreground, background]) =>
      getContrast(colors[foreground], colors[background]) < MIN_TEXT_CONTRAST,
  );

  expect(failingPairs).toEqual([]);
});

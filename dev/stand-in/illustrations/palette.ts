export const WHITE = '#FBFAF7';
export const BLACK = '#222328';
export const CREAM = '#F2E9D4';
export const GUM = '#B47B3F';

// prettier-ignore
const NAMED_COLORS: Record<string, string> = {
  White: WHITE, Sail: '#F4EDDC', Cream: CREAM, Chalk: '#F3EFE4', Ivory: '#F6F0E1', Vanilla: '#F1E7D0',
  'Sea Salt': '#F1ECE0', Parchment: '#E9DDC2', Oatmeal: '#DED3BF', Beige: '#E3D5BC', Sand: '#CDB894',
  Mushroom: '#BFAE9A', Khaki: '#A89A74', Wheat: '#C9954F', Clay: '#B8694A', Mocha: '#6B4C3B',
  Cacao: '#5E4034', Brown: '#6A4733', Black: BLACK, Phantom: '#3E4045', Anthracite: '#45484F',
  Graphite: '#5F636B', Grey: '#AEB1B7', 'Heather Grey': '#BFC1C5', Cement: '#A2A4A8',
  'Rain Cloud': '#D3D6DB', Glacier: '#DDE6EA', Silver: '#C3C8CF', Gold: '#C9A54C', Navy: '#22305A',
  Midnight: '#1D2745', 'Royal Blue': '#2653B8', Royal: '#2653B8', 'University Blue': '#7DB0E3',
  'Sky Blue': '#93BDE6', Aqua: '#4FBFC8', Teal: '#1F7A80', Mint: '#A9DCC4', Sage: '#A9B79B',
  Green: '#1F7A4F', 'Pine Green': '#1B6446', 'Forest Green': '#244F39', 'Dark Green': '#21503C',
  Olive: '#626A42', Volt: '#D3E84A', Yellow: '#F2C230', Maize: '#F3BE34', Sunflower: '#EDB230',
  Mustard: '#CF9B2E', Orange: '#E2662A', Coral: '#F28268', Infrared: '#F4483F', Red: '#C4262E',
  Scarlet: '#C92A31', 'Team Red': '#82202D', Burgundy: '#772335', Maroon: '#65212D', Pink: '#F0A3BC',
  Rose: '#E4B3AE', Lilac: '#C0AEE0', Purple: '#5B3B9B',
};

// Longer names come first, so that "Pine Green" wins over "Green".
const COLOR_NAME_PATTERN = new RegExp(
  Object.keys(NAMED_COLORS)
    .sort((first, second) => second.length - first.length)
    .join('|'),
  'g',
);

export interface Palette {
  primary: string;
  /** The second colour of the name, else a tone of the first. */
  secondary: string;
  /** The third colour of the name, else `secondary`. */
  accent: string;
  colorCount: number;
  isMonochrome: boolean;
  hasGumSole: boolean;
}

function parseChannels(color: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

/** Returns `color` moved towards `target` by `ratio`, from 0 to 1. */
export function mixColors(color: string, target: string, ratio: number): string {
  const targetChannels = parseChannels(target);
  const channels = parseChannels(color).map((channel, index) =>
    Math.round(channel + ((targetChannels[index] ?? 0) - channel) * ratio),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

export function isDarkColor(color: string): boolean {
  const [red = 0, green = 0, blue = 0] = parseChannels(color);
  return 0.3 * red + 0.59 * green + 0.11 * blue < 105;
}

export function darkenColor(color: string, ratio: number): string {
  return mixColors(color, '#14110F', ratio);
}

/** Returns a tone that shows against `color`: lighter on a dark colour, else darker. */
export function getContrastTone(color: string, ratio: number): string {
  return isDarkColor(color) ? mixColors(color, '#FFFFFF', ratio) : darkenColor(color, ratio);
}

/** Reads the colours of a name such as "White Pine Green Black". Throws when it has none. */
export function createPalette(colourway: string): Palette {
  const colors = (colourway.match(COLOR_NAME_PATTERN) ?? []).map((name) => NAMED_COLORS[name]);
  const [primary, secondary, accent] = colors;
  if (!primary) {
    throw new Error(`colourway=${colourway} contains no name from NAMED_COLORS`);
  }
  const secondaryOrTone = secondary ?? getContrastTone(primary, 0.04);
  return {
    primary,
    secondary: secondaryOrTone,
    accent: accent ?? secondaryOrTone,
    colorCount: colors.length,
    isMonochrome: colourway.startsWith('Triple'),
    hasGumSole: colourway.endsWith('Gum'),
  };
}

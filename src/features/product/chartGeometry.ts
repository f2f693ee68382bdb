export type DailyPrices = readonly (number | null)[];

export interface ChartScale {
  width: number;
  height: number;
  dayCount: number;
  lowCents: number;
  highCents: number;
}

const TOP_PADDING = 22;
const BOTTOM_PADDING = 22;

/** Returns null when no series has a price. */
export function buildScale(
  series: readonly DailyPrices[],
  width: number,
  height: number,
): ChartScale | null {
  const prices = series.flat().filter((price) => price !== null);
  if (prices.length === 0) return null;
  const dayCount = Math.max(...series.map((dailyPrices) => dailyPrices.length));
  return { width, height, dayCount, lowCents: Math.min(...prices), highCents: Math.max(...prices) };
}

/** The left edge of a day. Each day is one step wide, so a single day is still a visible line. */
export function getX({ width, dayCount }: ChartScale, dayIndex: number): number {
  'worklet';
  return (dayIndex * width) / dayCount;
}

export function getDayIndex({ width, dayCount }: ChartScale, x: number): number {
  'worklet';
  return Math.min(Math.max(Math.floor((x * dayCount) / width), 0), dayCount - 1);
}

export function getY({ height, lowCents, highCents }: ChartScale, priceCents: number): number {
  const ratio = highCents === lowCents ? 0.5 : (highCents - priceCents) / (highCents - lowCents);
  return TOP_PADDING + ratio * (height - TOP_PADDING - BOTTOM_PADDING);
}

/** SVG paths of the step line and of the area under it. A day without a price is a gap in both. */
export function buildStepPaths(
  scale: ChartScale,
  prices: DailyPrices,
): { line: string; area: string } {
  let line = '';
  let area = '';
  prices.forEach((price, index) => {
    if (price === null) return;
    const left = getX(scale, index).toFixed(1);
    const right = getX(scale, index + 1).toFixed(1);
    const y = getY(scale, price).toFixed(1);
    const isRunStart = (prices[index - 1] ?? null) === null;
    const isRunEnd = (prices[index + 1] ?? null) === null;
    line += isRunStart ? `M${left} ${y}H${right}` : `V${y}H${right}`;
    area += `${isRunStart ? `M${left} ${scale.height}` : ''}V${y}H${right}`;
    if (isRunEnd) area += `V${scale.height}Z`;
  });
  return { line, area };
}

import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Gender, ProductSize } from './types';

type SizeRun = Omit<ProductSize, 'barcode'>[];

const CHART_PATH = path.join(__dirname, '../../../server/lowtop/modules/sizes/size_charts.csv');
const CHART_BRANDS: Record<string, string> = { Jordan: 'Nike', Converse: 'Converse Chuck Taylor' };
const EU_RANGES: Record<Gender, [minimum: number, maximum: number]> = {
  men: [40, 46],
  women: [36, 41],
  kids: [35.5, 40],
};

export const CLOTHING_SIZE_RUN: SizeRun = ['XS', 'S', 'M', 'L', 'XL', 'XXL'].map((key) => ({
  key,
}));

function readChartRows(): Record<string, string>[] {
  const [headers = [], ...rows] = readFileSync(CHART_PATH, 'utf8')
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(','));
  return rows.map((row) =>
    Object.fromEntries(headers.map((header, index) => [header, row[index] ?? ''])),
  );
}

const chartRows = readChartRows();

/** Returns the sizes that shops stock, labelled by the brand's own chart. */
export function getShoeSizeRun(brand: string, gender: Gender): SizeRun {
  const chartBrand = CHART_BRANDS[brand] ?? brand;
  const [minimum, maximum] = EU_RANGES[gender];
  const rows = chartRows.filter((row) => row.brand === chartBrand && row.gender === gender);
  // A repeated label (Nike UK 6) is dropped, so shops fall back to the EU size for that row.
  const getUniqueLabel = (system: string, label?: string) =>
    rows.filter((row) => row[system] === label).length === 1 ? label : undefined;
  return rows
    .map(({ eu = '', us, uk }) => ({
      key: eu,
      us: getUniqueLabel('us', us),
      uk: getUniqueLabel('uk', uk),
    }))
    .filter(({ key }) => parseFloat(key) >= minimum && parseFloat(key) <= maximum);
}

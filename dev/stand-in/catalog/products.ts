import { pickItem } from '../random';
import { CLOTHING_MODELS, SHOE_MODELS } from './models';
import { PREORDERS } from './scenarios';
import { CLOTHING_SIZE_RUN, getShoeSizeRun } from './sizeRuns';
import type { ModelRow, Product } from './types';

const DIGITS = [...'0123456789'];
const LETTERS = [...'ABCDEFGHJKLMNPRSTUVWXYZ'];

function fillPattern(pattern: string, seed: string): string {
  return pattern.replace(/[#@]/g, (placeholder, index: number) =>
    pickItem(placeholder === '#' ? DIGITS : LETTERS, seed, index),
  );
}

function createBarcode(styleCode: string, sizeIndex: number): string {
  const body = fillPattern('84########', styleCode) + String(sizeIndex).padStart(2, '0');
  const sum = [...body].reduce(
    (total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 1 : 3),
    0,
  );
  return `${body}${(10 - (sum % 10)) % 10}`;
}

function expandModel(brand: string, category: Product['category'], row: ModelRow): Product[] {
  const [model, silhouette, retailEuros, pattern, colourways, gender = 'men'] = row;
  const sizeRun = category === 'sneakers' ? getShoeSizeRun(brand, gender) : CLOTHING_SIZE_RUN;
  return colourways.split(', ').map((entry) => {
    const [colourway = entry, fixedStyleCode] = entry.split('=');
    const styleCode = fixedStyleCode ?? fillPattern(pattern, `${model} ${colourway} ${gender}`);
    return {
      styleCode,
      brand,
      model,
      colourway,
      gender,
      category,
      silhouette,
      retailEuros,
      sizes: sizeRun.map((size, index) => ({ ...size, barcode: createBarcode(styleCode, index) })),
      daysUntilRelease: PREORDERS[`${model} ${colourway}`],
    };
  });
}

function expandModels(models: Record<string, ModelRow[]>, category: Product['category']) {
  return Object.entries(models).flatMap(([brand, rows]) =>
    rows.flatMap((row) => expandModel(brand, category, row)),
  );
}

export const PRODUCTS: Product[] = [
  ...expandModels(SHOE_MODELS, 'sneakers'),
  ...expandModels(CLOTHING_MODELS, 'clothing'),
];

export function findProduct(styleCode: string): Product | undefined {
  return PRODUCTS.find((product) => product.styleCode === styleCode);
}

/** Returns the EAN-13 on the box of one size. Throws when the product has no such size. */
export function getBarcode(styleCode: string, sizeKey: string): string {
  const size = findProduct(styleCode)?.sizes.find(({ key }) => key === sizeKey);
  if (!size) {
    throw new Error(`No product with styleCode=${styleCode} and sizeKey=${sizeKey}`);
  }
  return size.barcode;
}

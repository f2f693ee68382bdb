import type { TFunction } from 'i18next';

import { formatSize, type SizeSystem } from '@/features/sizes/formatSize';
import type { Schemas } from '@/services/api/types';

import {
  findBestListing,
  findPreferredSize,
  findSize,
  type Listing,
  listListings,
} from './listings';

/** A size key, null for any size, or undefined for the user's own size. */
export type SizeChoice = string | null | undefined;

/** A product as the page shows it: in one size, or in any size when `sizeKey` is null. */
export interface Selection {
  product: Schemas['ProductDetail'];
  system: SizeSystem;
  sizeKey: string | null;
  sizeLabel: string | null;
  ranking: Schemas['Ranking'];
  listings: Listing[];
  bestListing: Listing | undefined;
}

/** Names the chart of a US size unless both it and `userGender` are men's: the numbers differ. */
function formatProductSize(
  t: TFunction<'sizes'>,
  product: Schemas['ProductDetail'],
  size: Schemas['SizeLabels'],
  system: SizeSystem,
  userGender: Schemas['Gender'],
): string {
  const text = formatSize(size, system, product.sizes);
  const { gender } = product;
  const isAdultUsSize = gender !== 'kids' && system === 'US' && size.label === null;
  return isAdultUsSize && [gender, userGender].includes('women')
    ? t(`genderedSize.${gender}`, { size: text })
    : text;
}

/** A chosen size that the product does not have selects any size. */
export function buildSelection(
  t: TFunction<'sizes'>,
  product: Schemas['ProductDetail'],
  choice: SizeChoice,
  system: SizeSystem,
  userGender = product.gender,
): Selection {
  const size = choice === undefined ? findPreferredSize(product) : findSize(product, choice);
  const sizeKey = size?.key ?? null;
  return {
    product,
    system,
    sizeKey,
    sizeLabel: size ? formatProductSize(t, product, size, system, userGender) : null,
    ranking: size?.ranking ?? product.anySize,
    listings: listListings(product, sizeKey),
    bestListing: findBestListing(product, sizeKey),
  };
}

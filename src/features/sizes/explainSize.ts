import type { TFunction } from 'i18next';

import type { Schemas } from '@/services/api/types';

import { formatSize, formatSizePreference, ONE_SIZE_KEY } from './formatSize';
import type { SizePreference } from './useSizePreference';

export interface SizeResolution {
  brand: string;
  gender: Schemas['Gender'];
  isClothing: boolean;
  isGeneric: boolean;
  /** The sizes that the server matched to the preference. */
  matches: Schemas['SizeLabels'][];
}

/** Puts into words what the user's size is in one chart. */
export function explainSize(
  t: TFunction<'sizes'>,
  preference: SizePreference,
  { brand, gender, isClothing, isGeneric, matches }: SizeResolution,
): string {
  const [match, secondMatch] = matches;
  const size = formatSizePreference(preference, isClothing ? 'clothing' : 'sneakers');
  if (size === null) return t('explanation.notSet');
  if (match?.key === ONE_SIZE_KEY) return t('explanation.oneSize');
  if (isClothing) return t('explanation.ownSize', { size });

  const { sizeSystem, sizeGender } = preference;
  if (gender === 'kids' && sizeGender !== 'kids') return t('explanation.kidsOnly');
  if (gender !== 'kids' && sizeGender === 'kids') return t('explanation.adultsOnly');
  if (!match || match.label !== null || (match.isApproximate && !isGeneric)) {
    return t('explanation.notInChart', { size, brand });
  }

  const euSize = formatSize(match, 'EU');
  const exactMatch = { ...match, isApproximate: false };
  const converted =
    sizeSystem === 'EU'
      ? `${formatSize(exactMatch, 'US')} / ${formatSize(exactMatch, 'UK')}`
      : euSize;
  if (isGeneric) return t('explanation.approximate', { size, converted });
  if (secondMatch) {
    return t('explanation.repeated', {
      size,
      first: euSize,
      second: formatSize(secondMatch, 'EU'),
      brand,
    });
  }
  if (sizeSystem === 'EU' && euSize !== size)
    return t('explanation.nearest', { size, converted: euSize, brand });
  if (gender !== sizeGender && formatSize(match, sizeSystem) !== size) {
    return t('explanation.otherGender', {
      size: t(`genderedSize.${sizeGender}`, { size }),
      converted: euSize,
      label: t(`genderedSize.${gender}`, { size: formatSize(match, sizeSystem) }),
      brand,
    });
  }
  return t('explanation.converted', { size, converted, brand });
}

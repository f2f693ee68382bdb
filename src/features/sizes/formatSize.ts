import type { Schemas } from '@/services/api/types';
import type { Preferences } from '@/stores/preferencesStore';

export type SizeSystem = Schemas['SizeSystem'];
export type SizeLabels = Schemas['SizeLabels'];

export const ONE_SIZE_KEY = 'One size';
export const SIZE_SYSTEMS = ['EU', 'US', 'UK'] as const satisfies SizeSystem[];

/** Writes thirds as glyphs: `42 2/3` gives "42⅔". */
export function formatFraction(value: string): string {
  return value.replace(/ 1\/3$/, '⅓').replace(/ 2\/3$/, '⅔');
}

function getApproximationPrefix(size: SizeLabels, system: SizeSystem): string {
  return size.isApproximate && system !== 'EU' ? '≈\u00a0' : '';
}

/** The number alone, for a control that already names the system: "42⅔", "≈ 9" or "M". */
export function formatSizeValue(size: SizeLabels, system: SizeSystem): string {
  if (size.label !== null) return formatFraction(size.label);
  return getApproximationPrefix(size, system) + formatFraction(size[`size${system}`]);
}

/** Whether another of `sizes` has the same number in `system`, as Nike's two UK 6 do. */
export function isLabelRepeated(
  size: SizeLabels,
  system: SizeSystem,
  sizes: readonly SizeLabels[],
): boolean {
  const field = `size${system}` as const;
  return sizes.some((other) => other.key !== size.key && other[field] === size[field]);
}

/** "EU 42⅔", "≈ US 9" or "M". A label that repeats in `sizes` also names its EU size. */
export function formatSize(
  size: SizeLabels,
  system: SizeSystem,
  sizes: readonly SizeLabels[] = [],
): string {
  if (size.label !== null) return formatFraction(size.label);
  const text = `${getApproximationPrefix(size, system)}${system} ${formatFraction(size[`size${system}`])}`;
  return isLabelRepeated(size, system, sizes) ? `${text} (${formatSize(size, 'EU')})` : text;
}

/** Formats a key whose labels are unknown: `42 2/3` gives "EU 42⅔", and `M` gives "M". */
export function formatSizeKey(sizeKey: string): string {
  return /^\d+(\.5| [12]\/3)?$/.test(sizeKey) ? `EU ${formatFraction(sizeKey)}` : sizeKey;
}

/** The user's own size for `category`, such as "US 9" or "M". Null when it is not set. */
export function formatSizePreference(
  preference: Pick<Preferences, 'sizeSystem' | 'size' | 'clothingSize'>,
  category: Schemas['Category'] | null = 'sneakers',
): string | null {
  if (category === 'clothing') return preference.clothingSize;
  return preference.size && `${preference.sizeSystem} ${formatFraction(preference.size)}`;
}

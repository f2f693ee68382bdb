import type { SizePreference } from '@/features/sizes/useSizePreference';
import type { Schemas } from '@/services/api/types';

/**
 * The keys of the sizes that carry the label of `preference`, for a stored product that the server
 * resolved for another one. Null when the size is not set, or only a conversion could find it.
 */
export function matchStoredSizes(
  { category, gender, sizes }: Schemas['ProductDetail'],
  { sizeSystem, size: shoeSize, sizeGender, clothingSize }: SizePreference,
): string[] | null {
  const isSameScale =
    sizeSystem === 'EU' ? (gender === 'kids') === (sizeGender === 'kids') : gender === sizeGender;
  const matches = sizes.filter((size) =>
    category === 'clothing'
      ? size.key === clothingSize
      : isSameScale && size[`size${sizeSystem}`] === shoeSize,
  );
  return matches.length > 0 ? matches.map(({ key }) => key) : null;
}

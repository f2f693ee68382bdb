import type { Schemas } from '@/services/api/types';

import type { SizeSystem } from './formatSize';

export const CLOTHING_SIZES = ['XS', 'S', 'M', 'L', 'XL', 'XXL', 'XXXL'];

function listHalfSizes(first: number, last: number, suffix = ''): string[] {
  return Array.from(
    { length: (last - first) * 2 + 1 },
    (_, index) => `${first + index / 2}${suffix}`,
  );
}

/**
 * The numbers that a user can state as their size. They are bundled because onboarding works
 * offline, and they convert nothing: the server resolves a number per brand, thirds included.
 */
export const SHOE_SIZES: Record<Schemas['Gender'], Record<SizeSystem, string[]>> = {
  men: { EU: listHalfSizes(36, 50), US: listHalfSizes(4, 16), UK: listHalfSizes(3, 15) },
  women: { EU: listHalfSizes(34.5, 45.5), US: listHalfSizes(4, 13), UK: listHalfSizes(1.5, 11) },
  kids: {
    EU: listHalfSizes(27, 40),
    US: [...listHalfSizes(10, 13.5, 'C'), ...listHalfSizes(1, 7, 'Y')],
    UK: [...listHalfSizes(9.5, 13.5), ...listHalfSizes(1, 6.5)],
  },
};

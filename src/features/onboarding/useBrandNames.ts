import { useQuery } from '@tanstack/react-query';

import { MIN_BRAND_COUNT } from '@/features/preferences/forYouChoices';
import type { Schemas } from '@/services/api/types';
import { useApi } from '@/services/api/useApi';

// prettier-ignore
const BUNDLED_BRANDS: Record<Schemas['Category'], string[]> = {
  sneakers: [
    'Nike', 'adidas', 'New Balance', 'Jordan', 'ASICS', 'Puma', 'Vans', 'Converse', 'Reebok',
    'Salomon', 'On', 'Hoka', 'Saucony',
  ],
  clothing: [
    'Nike', 'adidas', 'Jordan', 'New Balance', 'Puma', 'The North Face', 'Carhartt WIP', 'Stüssy',
    'Patagonia', 'Champion',
  ],
};

const STALE_TIME_MS = 60 * 60 * 1000;

export function includesBrand(brands: readonly string[], brand: string): boolean {
  return brands.some((other) => other.toLowerCase() === brand.toLowerCase());
}

/** The catalogue's brands, largest first. A bundled list stands in until they load, and offline. */
export function useBrandNames(category: Schemas['Category'] | null): string[] {
  const api = useApi();
  const { data } = useQuery({
    queryKey: ['brands', category],
    queryFn: ({ signal }) => api.get('/brands', { query: { category }, signal }),
    enabled: category !== null,
    staleTime: STALE_TIME_MS,
  });

  const names = data?.items.map(({ name }) => name) ?? [];
  if (names.length >= MIN_BRAND_COUNT) return names;
  return [
    ...names,
    ...BUNDLED_BRANDS[category ?? 'sneakers'].filter((name) => !includesBrand(names, name)),
  ];
}

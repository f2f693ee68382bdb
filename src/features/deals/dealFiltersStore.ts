import { z } from 'zod/v3';

import { createPersistedStore } from '@/stores/createPersistedStore';

import type { DealFilters } from './useDeals';

export const useDealFiltersStore = createPersistedStore<DealFilters>({
  name: 'dealFilters',
  version: 1,
  schema: z.object({
    category: z.enum(['sneakers', 'clothing']).nullable(),
    isMySizeOnly: z.boolean(),
  }),
  initialState: { category: null, isMySizeOnly: true },
});

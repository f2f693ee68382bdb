import { z } from 'zod/v3';

import type { Schemas } from '@/services/api/types';
import { useApi } from '@/services/api/useApi';
import { useOfflineQuery } from '@/services/api/useOfflineQuery';
import { usePriceParameters } from '@/stores/preferencesStore';

import { genderSchema, sizeLabelsSchema } from './sizeLabelsSchema';
import { getSizePreferenceKey, useSizePreference } from './useSizePreference';

export type SizeChart = Schemas['SizeChartResponse'];

const resultSchema = z.object({
  sizePreferenceKey: z.string(),
  charts: z.array(
    z.object({
      id: z.string(),
      brand: z.string(),
      gender: genderSchema,
      isClothing: z.boolean(),
      isGeneric: z.boolean(),
      rows: z.array(sizeLabelsSchema),
      preferredKeys: z.array(z.string()),
    }),
  ),
});

/** Every chart, readable offline. `preferredKeys` are for `data.sizePreferenceKey`. */
export function useSizeCharts() {
  const api = useApi();
  const { country: _country, ...query } = usePriceParameters();
  const sizePreferenceKey = getSizePreferenceKey(useSizePreference());
  return useOfflineQuery({
    queryKey: ['sizeCharts', sizePreferenceKey],
    queryFn: async ({ signal }) => ({
      sizePreferenceKey,
      charts: (await api.get('/size-charts', { query, signal })).items,
    }),
    storage: { name: 'sizeCharts', version: 1, schema: resultSchema },
  });
}

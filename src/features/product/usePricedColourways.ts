import { useQuery } from '@tanstack/react-query';

import type { Schemas } from '@/services/api/types';
import { useApi } from '@/services/api/useApi';

export const COLOURWAYS_KEY = 'colourways';

/** The colourways priced in `sizeKey`. Undefined while those prices are unknown, as when offline. */
export function usePricedColourways(product: Schemas['ProductDetail'], sizeKey: string | null) {
  const api = useApi();
  const { id, country, colourways, selectedSizeKeys } = product;
  const isInResponse = (selectedSizeKeys ?? []).join('|') === (sizeKey ?? '');

  const { data } = useQuery({
    queryKey: [COLOURWAYS_KEY, id, country, sizeKey],
    queryFn: ({ signal }) =>
      api.get('/products/{product_id}/colourways', {
        path: { product_id: id },
        query: { country, sizeKey: sizeKey ?? undefined },
        signal,
      }),
    enabled: !isInResponse && colourways.length > 1,
  });
  return isInResponse ? colourways : data?.items;
}

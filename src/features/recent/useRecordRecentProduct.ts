import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { ProductSnapshot } from './productSnapshot';
import { STORED_PRODUCT_KEY } from './queryKeys';
import { markProductOpened, removeRecentProducts, saveSnapshot } from './recentStorage';
import { useRecentListSync } from './useRecentListSync';

interface RequestOutcome {
  fetchedSnapshot: ProductSnapshot | undefined;
  isNotFound: boolean;
}

/** Keeps the open product first among the recent ones, with its latest response. */
export function useRecordRecentProduct(
  productId: string,
  { fetchedSnapshot, isNotFound }: RequestOutcome,
): void {
  const queryClient = useQueryClient();
  const syncRecentList = useRecentListSync();

  const recordProduct = useEffectEvent(async () => {
    if (isNotFound) {
      await removeRecentProducts([productId]);
    } else if (fetchedSnapshot) {
      queryClient.setQueryData([STORED_PRODUCT_KEY, productId], fetchedSnapshot);
      // A product that was merged into another answers with that one's id.
      if (fetchedSnapshot.product.id !== productId) await removeRecentProducts([productId]);
      await saveSnapshot(fetchedSnapshot);
    } else {
      await markProductOpened(productId);
    }
    await syncRecentList();
  });

  useEffect(() => void recordProduct(), [productId, fetchedSnapshot, isNotFound]);
}

import { useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/services/ServicesContext';

import { RECENT_LIST_KEY } from './queryKeys';
import { listRecentProducts } from './recentStorage';

/** Returns a function that brings the lists on screen and the stored images in line with storage. */
export function useRecentListSync() {
  const queryClient = useQueryClient();
  const { imageStore } = useServices();
  return async () => {
    const products = await listRecentProducts();
    queryClient.setQueryData(RECENT_LIST_KEY, products);
    await imageStore.retainImages(products.flatMap(({ imageUrl }) => imageUrl ?? []));
  };
}

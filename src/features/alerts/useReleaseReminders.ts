import { getProductName } from '@/utils/getProductName';

import { useAlerts } from './useAlerts';

/** The reminders that the phone shows itself. Undefined until the alerts are known. */
export function useReleaseReminders() {
  return useAlerts().data?.items.flatMap(({ type, state, channel, product, size }) =>
    type === 'release' && state !== 'paused' && channel === 'push' && product.releaseDate
      ? {
          productId: product.id,
          productName: getProductName(product),
          releaseDate: product.releaseDate,
          sizeKey: size,
        }
      : [],
  );
}

import type { IconName } from '@/components/Icon';

import type { AlertType } from './alertSchemas';

export const alertIcons = {
  price_drop: 'trending-down',
  restock: 'refresh',
  release: 'calendar-outline',
} as const satisfies Record<AlertType, IconName>;

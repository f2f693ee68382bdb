import { useEffect, useEffectEvent } from 'react';

import { useNotificationPermission } from '@/features/scheduling/useNotificationPermission';
import { useBackgroundSync } from '@/services/api/useBackgroundSync';
import { useServices } from '@/services/ServicesContext';
import { useUserKey } from '@/stores/sessionStore';

import { usePendingEmailChoice } from './emailChoice';
import { EmailOfferSheet } from './EmailOfferSheet';
import { ShopReturnBanner } from './ShopReturnBanner';
import { useAlertCache } from './useAlerts';
import { useSyncPushToken } from './useSyncPushToken';

export function AlertsEffects() {
  const { pushGateway } = useServices();
  const { permission } = useNotificationPermission();
  const syncPushToken = useSyncPushToken();
  const handlePush = useEffectEvent(useAlertCache().refreshAlerts);

  useBackgroundSync(['pushToken', useUserKey(), permission], async () => {
    if (permission !== undefined) await syncPushToken();
  });
  usePendingEmailChoice();
  useEffect(() => pushGateway.onReceive(() => handlePush()), [pushGateway]);

  return (
    <>
      <ShopReturnBanner />
      <EmailOfferSheet />
    </>
  );
}

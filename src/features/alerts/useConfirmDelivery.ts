import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/toastStore';
import { useNotificationPermission } from '@/features/scheduling/useNotificationPermission';
import { useServices } from '@/services/ServicesContext';
import { useSessionStore } from '@/stores/sessionStore';

import type { Alert } from './alertSchemas';
import { useChannelsQueryOptions } from './useAlerts';
import { useSyncPushToken } from './useSyncPushToken';

export type PushProblem = 'denied' | 'unavailable';

export interface EmailOffer {
  alert: Alert;
  problem: PushProblem;
}

const ASSUMED_CHANNELS = { isPushAvailable: true, isEmailAvailable: true };

/**
 * Returns a function to call once an alert is saved. It asks for notification permission and says
 * how the alert will arrive. When push cannot reach the user it resolves with an offer of e-mail.
 */
export function useConfirmDelivery() {
  const { t } = useTranslation('alerts');
  const queryClient = useQueryClient();
  const channelsQuery = useChannelsQueryOptions();
  const email = useSessionStore((session) => session.account?.email);
  const { haptics } = useServices();
  const { requestPermission } = useNotificationPermission();
  const syncPushToken = useSyncPushToken();

  async function findPushProblem(alert: Alert, hasGateway: boolean): Promise<PushProblem | null> {
    // A reminder is a local notification, which needs no gateway and no token.
    const isLocal = alert.type === 'release';
    if (!isLocal && !hasGateway) return 'unavailable';
    if ((await requestPermission()) !== 'granted') return 'denied';
    if (isLocal) return null;
    // AlertsEffects repeats a registration whose request failed.
    const result = await syncPushToken().catch(() => 'registered');
    return result === 'registered' ? null : 'unavailable';
  }

  return async (alert: Alert): Promise<EmailOffer | null> => {
    haptics.playSuccess();
    const channels = await queryClient.fetchQuery(channelsQuery).catch(() => ASSUMED_CHANNELS);
    if (alert.channel === 'email' && email && channels.isEmailAvailable) {
      showToast({ message: t('confirmation.email', { email }) });
      return null;
    }
    const problem = await findPushProblem(alert, channels.isPushAvailable);
    if (problem && channels.isEmailAvailable) return { alert, problem };
    const pushKey = alert.type === 'release' ? 'confirmation.reminder' : 'confirmation.push';
    showToast({ message: t(problem ? `confirmation.${problem}` : pushKey) });
    return null;
  };
}

import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/ServicesContext';
import type { PermissionState } from '@/services/types';

import { setChannels } from './channels';
import { useScheduleStore } from './scheduleStore';

const QUERY_KEY = ['notificationPermission'];

/** `permission` is undefined until it is read, and is read again on each foreground. */
export function useNotificationPermission() {
  const { t } = useTranslation('scheduling');
  const { localNotifications } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => localNotifications.getPermission(),
    staleTime: 0,
  });

  async function requestPermission(): Promise<PermissionState> {
    // Android 13 shows its prompt only once a channel exists.
    await setChannels(localNotifications, t);
    const result = await localNotifications.requestPermission();
    useScheduleStore.setState({ isPermissionRequested: true });
    queryClient.setQueryData(QUERY_KEY, result);
    return result;
  }

  return { permission, requestPermission };
}

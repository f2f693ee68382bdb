import { useApi } from '@/services/api/useApi';
import { useServices } from '@/services/ServicesContext';

/** Returns a function that makes the server's token for this phone follow the permission. */
export function useSyncPushToken() {
  const api = useApi();
  const { localNotifications, pushGateway } = useServices();

  return async (): Promise<'registered' | 'denied' | 'unavailable'> => {
    if ((await localNotifications.getPermission()) !== 'granted') {
      await api.delete('/push-token');
      return 'denied';
    }
    const token = await pushGateway.register();
    // A missing token can be temporary, so the server keeps the one that it has.
    if (token === null) return 'unavailable';
    await api.put('/push-token', { body: { token } });
    return 'registered';
  };
}

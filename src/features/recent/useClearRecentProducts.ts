import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/toastStore';

import { clearRecentProducts, saveSnapshot } from './recentStorage';
import { useRecentListSync } from './useRecentListSync';

/** Returns a function that clears the recent products and offers Undo. */
export function useClearRecentProducts() {
  const { t } = useTranslation(['recent', 'common']);
  const syncRecentList = useRecentListSync();

  return async () => {
    const snapshots = await clearRecentProducts();
    const restoreSnapshots = () => Promise.all(snapshots.map(saveSnapshot)).then(syncRecentList);
    showToast({
      message: t('cleared'),
      action: { label: t('common:undo'), onPress: () => void restoreSnapshots() },
    });
    await syncRecentList();
  };
}

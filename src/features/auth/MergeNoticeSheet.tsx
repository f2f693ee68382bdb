import { useTranslation } from 'react-i18next';

import { NoticeSheet } from './NoticeSheet';
import { useSignInStore } from './signInStore';

/** Tells the user what a limit dropped in the last merge. */
export function MergeNoticeSheet() {
  const { t } = useTranslation('auth');
  const { droppedSavedItemCount, droppedAlertCount } = useSignInStore();
  const closeSheet = () =>
    useSignInStore.setState({ droppedSavedItemCount: 0, droppedAlertCount: 0 });

  return (
    <NoticeSheet
      isOpen={droppedSavedItemCount + droppedAlertCount > 0}
      onClose={closeSheet}
      title={t('merge.title')}
      points={[
        droppedSavedItemCount > 0 && {
          icon: 'bookmark-outline',
          text: t('merge.savedItems', { count: droppedSavedItemCount }),
        },
        droppedAlertCount > 0 && {
          icon: 'notifications-outline',
          text: t('merge.alerts', { count: droppedAlertCount }),
        },
      ]}
      action={{ label: t('merge.confirm'), onPress: closeSheet }}
    />
  );
}

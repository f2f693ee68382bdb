import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/toastStore';
import { useApi } from '@/services/api/useApi';
import { useServices } from '@/services/ServicesContext';
import { type Account, saveSession } from '@/stores/sessionStore';

import { NoticeSheet } from './NoticeSheet';
import { isUnauthorized } from './requestErrors';

interface SignOutSheetProps {
  account: Account;
  isOpen: boolean;
  onClose: () => void;
}

export function SignOutSheet({ account, isOpen, onClose }: SignOutSheetProps) {
  const { t } = useTranslation('auth');
  const api = useApi();
  const { secureStorage } = useServices();
  const signOut = useMutation({
    mutationFn: async () => {
      const deviceId = account.nextDeviceId;
      await api.post('/auth/sign-out', { body: { newDeviceId: deviceId } }).catch((error) => {
        // An earlier attempt ended the session, and its response was lost.
        if (!isUnauthorized(error)) throw error;
      });
      await saveSession(secureStorage, { deviceId, account: null });
    },
    onSuccess: () => showToast({ message: t('signOut.done') }),
  });

  return (
    <NoticeSheet
      isOpen={isOpen}
      onClose={() => {
        signOut.reset();
        onClose();
      }}
      title={t('signOut.title')}
      points={[
        { icon: 'bookmark-outline', text: t('signOut.saved') },
        { icon: 'notifications-off-outline', text: t('signOut.alerts') },
        { icon: 'cloud-done-outline', text: t('signOut.account') },
      ]}
      error={signOut.error}
      action={{ label: t('signOut.action'), isLoading: signOut.isPending, onPress: signOut.mutate }}
    />
  );
}

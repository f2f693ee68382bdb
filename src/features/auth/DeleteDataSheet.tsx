import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/toastStore';
import { useApi } from '@/services/api/useApi';
import { useServices } from '@/services/ServicesContext';
import { resetPersistedStores } from '@/stores/createPersistedStore';
import { startAnonymousSession, useSessionStore } from '@/stores/sessionStore';
import { clearStoredValues } from '@/stores/storedValue';

import { NoticeSheet } from './NoticeSheet';

export function DeleteDataSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const { t } = useTranslation('auth');
  const api = useApi();
  const queryClient = useQueryClient();
  const { imageStore, secureStorage } = useServices();
  const isSignedIn = useSessionStore((session) => session.account !== null);
  const deletion = useMutation({
    mutationFn: async () => {
      await api.delete('/me');
      await clearStoredValues();
      queryClient.removeQueries();
      resetPersistedStores();
      await startAnonymousSession(secureStorage);
      await imageStore.retainImages([]);
    },
    onSuccess: () => showToast({ message: t('privacy.deleted') }),
  });

  return (
    <NoticeSheet
      isOpen={isOpen}
      onClose={() => {
        deletion.reset();
        onClose();
      }}
      title={t('privacy.deleteTitle')}
      points={[
        { icon: 'trash-outline', text: t('privacy.deleteLists') },
        isSignedIn && { icon: 'person-remove-outline', text: t('privacy.deleteAccount') },
        { icon: 'warning-outline', text: t('privacy.deleteIsFinal') },
      ]}
      error={deletion.error}
      action={{
        label: t('privacy.deleteConfirm'),
        variant: 'danger',
        isLoading: deletion.isPending,
        onPress: deletion.mutate,
      }}
    />
  );
}

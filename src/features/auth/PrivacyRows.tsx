import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Divider } from '@/components/Divider';
import { SettingsRow } from '@/components/SettingsRow';
import { showToast } from '@/components/toastStore';
import { useFailureToast } from '@/components/useFailureToast';
import { ApiError } from '@/services/api/ApiError';
import { useApi } from '@/services/api/useApi';
import { useServices } from '@/services/ServicesContext';
import { useSessionStore } from '@/stores/sessionStore';
import { useTheme } from '@/theme/ThemeProvider';
import { spacing } from '@/theme/tokens';

import { DeleteDataSheet } from './DeleteDataSheet';

function ExportRow({ isDisabled }: { isDisabled: boolean }) {
  const { t } = useTranslation('auth');
  const { colors } = useTheme();
  const api = useApi();
  const { fileExporter } = useServices();
  const showFailureToast = useFailureToast();
  const { mutate, isPending } = useMutation({
    mutationFn: async () =>
      fileExporter.exportFile({
        name: 'lowtop-data.json',
        mimeType: 'application/json',
        content: JSON.stringify(await api.get('/me/export'), null, 2),
      }),
  });

  function exportData() {
    mutate(undefined, {
      onError: (error) =>
        error instanceof ApiError
          ? showFailureToast(error, exportData)
          : showToast({ message: t('privacy.exportFailed') }),
    });
  }

  return (
    <SettingsRow
      icon="download-outline"
      title={t('privacy.export')}
      description={t('privacy.exportDescription')}
      trailing={isPending ? <ActivityIndicator color={colors.accent} /> : undefined}
      isDisabled={isDisabled || isPending}
      onPress={exportData}
    />
  );
}

export function PrivacyRows() {
  const { t } = useTranslation('auth');
  const { account, pendingAccount } = useSessionStore();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Until the merge completes, the data is split between the device and the account.
  const isMerging = pendingAccount !== undefined;

  return (
    <>
      <ExportRow isDisabled={isMerging} />
      <Divider inset={spacing.md} />
      <SettingsRow
        icon="trash-outline"
        title={t('privacy.delete')}
        description={t(account ? 'privacy.deleteAccountDescription' : 'privacy.deleteDescription')}
        isDestructive
        isDisabled={isMerging}
        onPress={() => setIsSheetOpen(true)}
      />
      <DeleteDataSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

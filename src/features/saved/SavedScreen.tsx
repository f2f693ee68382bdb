import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SettingsRow } from '@/components/SettingsRow';
import { TabHeader } from '@/components/TabHeader';
import { AlertsSection } from '@/features/alerts/AlertsSection';
import type { TabScreenProps } from '@/navigation/routes';
import { useSessionStore } from '@/stores/sessionStore';

import { SavedProducts } from './SavedProducts';

export function SavedScreen({ navigation }: TabScreenProps<'Saved'>) {
  const { t } = useTranslation('saved');
  const queryClient = useQueryClient();
  const isAnonymous = useSessionStore((session) => session.account === null);

  return (
    <Screen
      isScrollable
      header={<TabHeader title={t('title')} />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
    >
      <SavedProducts />
      <AlertsSection />
      {isAnonymous && (
        <RowGroup>
          <SettingsRow
            icon="cloud-upload-outline"
            title={t('signIn.title')}
            description={t('signIn.message')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </RowGroup>
      )}
    </Screen>
  );
}

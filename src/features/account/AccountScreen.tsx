import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SettingsRow } from '@/components/SettingsRow';
import { TabHeader } from '@/components/TabHeader';
import { Text } from '@/components/Text';
import { Wordmark } from '@/components/Wordmark';
import { AlertSettingsRows } from '@/features/alerts/AlertSettingsRows';
import { AccountCard } from '@/features/auth/AccountCard';
import { PrivacyRows } from '@/features/auth/PrivacyRows';
import { hasForYouChoices } from '@/features/preferences/forYouChoices';
import { DailyOffersRow } from '@/features/scheduling/DailyOffersRow';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { spacing } from '@/theme/tokens';

import { AppearanceGroup } from './AppearanceGroup';
import { DeliveryRows } from './DeliveryRows';

const DISCLOSURES = [
  ['commission', 'link-outline'],
  ['shops', 'storefront-outline'],
  ['affiliation', 'shield-checkmark-outline'],
] as const;

export function AccountScreen() {
  const { t } = useTranslation(['account', 'common']);
  return (
    <Screen
      isScrollable
      header={<TabHeader title={t('common:tabs.Account')} />}
      contentStyle={styles.content}
    >
      <AccountCard />
      <RowGroup title={t('groups.prices')}>
        <DeliveryRows />
      </RowGroup>
      <RowGroup title={t('common:tabs.ForYou')}>
        <ChoicesRow />
        <DailyOffersRow hasTestAction />
      </RowGroup>
      <RowGroup title={t('groups.alerts')}>
        <AlertSettingsRows />
      </RowGroup>
      <AppearanceGroup />
      <RowGroup title={t('groups.data')}>
        <PrivacyRows />
      </RowGroup>
      <RowGroup title={t('groups.about')}>
        {DISCLOSURES.map(([key, icon]) => (
          <SettingsRow
            key={key}
            icon={icon}
            title={t(`${key}.title`)}
            description={t(`${key}.text`)}
          />
        ))}
      </RowGroup>
      <View style={styles.signature}>
        <Wordmark />
        <Text variant="caption" color="textSecondary">
          {t('tagline')}
        </Text>
      </View>
    </Screen>
  );
}

function ChoicesRow() {
  const { t } = useTranslation(['account', 'common', 'onboarding']);
  const navigation = useNavigation();
  const { category, interest, brands } = usePreferencesStore((preferences) => preferences);
  const summary = [
    category && t(`common:category.${category}`),
    interest && t(`onboarding:interest.${interest}.title`),
    t('brandCount', { total: brands.length }),
  ];

  return (
    <SettingsRow
      icon="sparkles-outline"
      title={t('onboarding:choices.title')}
      description={
        hasForYouChoices({ category, brands }) ? summary.filter(Boolean).join(' · ') : t('notSet')
      }
      onPress={() => navigation.navigate('ForYouChoices')}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gutter },
  signature: { alignItems: 'center', paddingTop: spacing.sm },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { Divider } from '@/components/Divider';
import { SettingsRow } from '@/components/SettingsRow';
import { Toggle } from '@/components/Toggle';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme/tokens';

import { useDailyOffersSetting } from './useDailyOffersSetting';

/** The toggle of the 20:00 notification with its state, for a `RowGroup` or a card. */
export function DailyOffersRow({ hasTestAction = false }: { hasTestAction?: boolean }) {
  const { t } = useTranslation(['scheduling', 'common']);
  const { system } = useServices();
  const { isOn, isBlocked, description, setOn, sendTest } = useDailyOffersSetting();

  return (
    <>
      <SettingsRow
        icon="time-outline"
        title={t('setting.title')}
        description={description}
        trailing={<Toggle label={t('setting.title')} value={isOn} onChange={setOn} />}
      />
      {isBlocked && (
        <Banner
          tone="warning"
          icon="notifications-off-outline"
          message={t('setting.blocked')}
          action={{ label: t('common:openSettings'), onPress: system.openSettings }}
          style={styles.banner}
        />
      )}
      {isOn && hasTestAction && (
        <>
          <Divider inset={spacing.md} />
          <SettingsRow
            icon="paper-plane-outline"
            title={t('setting.sendTest')}
            trailing={false}
            onPress={sendTest}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});

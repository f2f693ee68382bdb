import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Divider } from '@/components/Divider';
import { SettingsRow } from '@/components/SettingsRow';
import { Toggle } from '@/components/Toggle';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme/tokens';

import { ActionPair } from './ActionPair';
import { useDailyOffersSetting } from './useDailyOffersSetting';

/** The toggle of the 20:00 notification with its state, for a `RowGroup` or a card. */
export function DailyOffersRow({ hasTestAction = false }: { hasTestAction?: boolean }) {
  const { t } = useTranslation(['scheduling', 'common']);
  const { system } = useServices();
  const { isOn, blockReason, description, setOn, sendTest } = useDailyOffersSetting();

  return (
    <>
      <SettingsRow
        icon="time-outline"
        title={t('setting.title')}
        description={description}
        trailing={<Toggle label={t('setting.title')} value={isOn} onChange={setOn} />}
      />
      {blockReason && (
        <View style={styles.blocked}>
          <Banner
            tone="warning"
            icon="notifications-off-outline"
            message={t(`setting.blocked.${blockReason}`)}
          />
          <ActionPair
            secondary={{ label: t('setting.keepOff'), onPress: () => setOn(false) }}
            primary={{ label: t('common:openSettings'), onPress: system.openSettings }}
            primaryVariant="inverse"
          />
        </View>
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
  blocked: { gap: spacing.sm, marginHorizontal: spacing.md, marginBottom: spacing.md },
});

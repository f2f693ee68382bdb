import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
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
        <View style={styles.blocked}>
          <Banner tone="warning" icon="notifications-off-outline" message={t('setting.blocked')} />
          <Button
            label={t('common:openSettings')}
            variant="secondary"
            size="small"
            onPress={system.openSettings}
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

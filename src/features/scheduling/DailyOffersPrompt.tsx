import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { SettingsRow } from '@/components/SettingsRow';
import { spacing } from '@/theme/tokens';

import { ActionPair } from './ActionPair';
import { DailyOffersRow } from './DailyOffersRow';
import { useScheduleStore } from './scheduleStore';
import { useDailyOffersSetting } from './useDailyOffersSetting';

/** Offers the 20:00 notification at the end of the first finished stack, and on no later date. */
export function DailyOffersPrompt({ stackDate }: { stackDate: string }) {
  const { t } = useTranslation('scheduling');
  const { isChosen, setOn } = useDailyOffersSetting();
  const promptDate = useScheduleStore((schedule) => schedule.promptDate);
  const promptAnswer = useScheduleStore((schedule) => schedule.promptAnswer);

  useEffect(() => {
    if (promptDate === null) useScheduleStore.setState({ promptDate: stackDate });
  }, [promptDate, stackDate]);

  if ((promptDate ?? stackDate) !== stackDate || promptAnswer === 'declined') return null;
  if (promptAnswer === 'accepted') {
    return (
      <Card padding={0}>
        <DailyOffersRow />
      </Card>
    );
  }
  if (isChosen) return null;

  const accept = () => {
    useScheduleStore.setState({ promptAnswer: 'accepted' });
    setOn(true);
  };
  const decline = () => useScheduleStore.setState({ promptAnswer: 'declined' });

  return (
    <Card padding={spacing.xs}>
      <SettingsRow icon="time-outline" title={t('offer.title')} description={t('offer.message')} />
      <View style={styles.actions}>
        <ActionPair
          secondary={{ label: t('offer.decline'), onPress: decline }}
          primary={{ label: t('offer.accept'), onPress: accept }}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { padding: spacing.md, paddingTop: spacing.xs },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { useServices } from '@/services/ServicesContext';
import { useSessionStore } from '@/stores/sessionStore';
import { spacing } from '@/theme/tokens';

import { useChooseEmail } from './emailChoice';
import type { EmailOffer } from './useConfirmDelivery';

interface EmailOfferContentProps {
  offer: EmailOffer;
  /** The user chose e-mail or Settings. */
  onDone: () => void;
  onDecline: () => void;
}

export function EmailOfferContent({ offer, onDone, onDecline }: EmailOfferContentProps) {
  const { t } = useTranslation(['alerts', 'common']);
  const { system } = useServices();
  const email = useSessionStore((session) => session.account?.email);
  const chooseEmail = useChooseEmail();

  return (
    <>
      <EmptyState
        isCompact
        icon="notifications-off-outline"
        tone="warning"
        title={t(`offer.${offer.problem}`)}
        message={email ? t('offer.signedIn', { email }) : t('offer.anonymous')}
      />
      <View style={styles.actions}>
        <Button
          icon="mail-outline"
          label={t('offer.accept')}
          onPress={() => {
            onDone();
            chooseEmail(offer.alert);
          }}
        />
        <Button variant="secondary" label={t('offer.decline')} onPress={onDecline} />
        {offer.problem === 'denied' && (
          <Button
            variant="text"
            size="small"
            label={t('offer.openSettings')}
            onPress={() => {
              onDone();
              void system.openSettings();
            }}
          />
        )}
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {t('offer.footnote')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});

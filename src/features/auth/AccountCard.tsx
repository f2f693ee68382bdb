import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import type { Tone } from '@/components/tones';
import { type Account, useSessionStore } from '@/stores/sessionStore';
import { spacing } from '@/theme/tokens';

import { formatEmail } from './formatEmail';
import { SignOutSheet } from './SignOutSheet';
import { useAccountMerge } from './useAccountMerge';

interface StatusCardProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

function StatusCard({ icon, tone, title, message, children }: PropsWithChildren<StatusCardProps>) {
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon={icon} tone={tone} size={48} />
        <View style={styles.texts}>
          <Text variant="subtitle">{title}</Text>
          <Text color="textSecondary">{message}</Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

function SignedInCard({ account }: { account: Account }) {
  const { t } = useTranslation('auth');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <StatusCard
        icon="person"
        title={account.email ? formatEmail(account.email) : t('card.account')}
        message={t('card.synced')}
      >
        <Button
          label={t('signOut.action')}
          variant="secondary"
          size="small"
          onPress={() => setIsSheetOpen(true)}
        />
      </StatusCard>
      <SignOutSheet account={account} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

function PendingCard() {
  const { t } = useTranslation(['auth', 'common']);
  const { hasFailed, retryMerge } = useAccountMerge();
  return (
    <StatusCard
      icon="cloud-offline-outline"
      tone="warning"
      title={t('progress.delayedTitle')}
      message={t('progress.delayedMessage')}
    >
      <Button
        label={t('common:retry')}
        variant="secondary"
        size="small"
        isLoading={!hasFailed}
        onPress={retryMerge}
      />
    </StatusCard>
  );
}

function AnonymousCard({ wasRevoked }: { wasRevoked: boolean }) {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  return (
    <StatusCard
      icon="person-outline"
      tone={wasRevoked ? 'warning' : 'accent'}
      title={t(wasRevoked ? 'card.revokedTitle' : 'card.title')}
      message={t(wasRevoked ? 'card.revokedMessage' : 'card.message')}
    >
      <Button label={t('card.signIn')} size="small" onPress={() => navigation.navigate('SignIn')} />
    </StatusCard>
  );
}

export function AccountCard() {
  const { account, pendingAccount, wasRevoked = false } = useSessionStore();
  if (account) return <SignedInCard account={account} />;
  return pendingAccount ? <PendingCard /> : <AnonymousCard wasRevoked={wasRevoked} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});

import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { RadioRow } from '@/components/RadioRow';
import { SettingsRow } from '@/components/SettingsRow';
import { Sheet } from '@/components/Sheet';
import { Toggle } from '@/components/Toggle';
import { useNotificationPermission } from '@/features/scheduling/useNotificationPermission';
import { useServices } from '@/services/ServicesContext';
import { updatePreferences, usePreferencesStore } from '@/stores/preferencesStore';
import { useSessionStore } from '@/stores/sessionStore';
import { spacing } from '@/theme/tokens';

import { useChooseEmail } from './emailChoice';
import { useQuietHoursText } from './quietHours';
import { useChannelsQueryOptions } from './useAlerts';

function QuietHoursRow() {
  const { t } = useTranslation('alerts');
  const isEnabled = usePreferencesStore((preferences) => preferences.quietHours);
  const period = useQuietHoursText();
  return (
    <SettingsRow
      icon="moon-outline"
      title={t('quietHours.title')}
      description={isEnabled ? period : t('quietHours.off')}
      trailing={
        <Toggle
          label={t('quietHours.title')}
          value={isEnabled}
          onChange={(quietHours) => updatePreferences({ quietHours })}
        />
      }
    />
  );
}

function ChannelRow() {
  const { t } = useTranslation('alerts');
  const { pushGateway, system } = useServices();
  const preferredChannel = usePreferencesStore((preferences) => preferences.channel);
  const email = useSessionStore((session) => session.account?.email);
  const channels = useQuery(useChannelsQueryOptions()).data;
  const { permission, requestPermission } = useNotificationPermission();
  const { data: hasToken } = useQuery({
    queryKey: ['hasPushToken'],
    queryFn: async () => (await pushGateway.register()) !== null,
    enabled: permission === 'granted',
  });
  const chooseEmail = useChooseEmail();
  const [isOpen, setIsOpen] = useState(false);

  const channel = email ? preferredChannel : 'push';
  const hasNoGateway = channels?.isPushAvailable === false;
  const hasNoMail = channels?.isEmailAvailable === false;
  const isDenied = permission === 'denied';
  const isUnavailable = hasNoGateway || hasToken === false;
  const pushProblem = isUnavailable ? t('offer.unavailable') : isDenied && t('offer.denied');
  const descriptions = {
    push: pushProblem || undefined,
    email: hasNoMail ? t('channel.emailUnavailable') : (email ?? t('channel.needsSignIn')),
  };

  function choosePush() {
    setIsOpen(false);
    updatePreferences({ channel: 'push' });
    if (!hasNoGateway) void requestPermission();
  }

  return (
    <>
      <SettingsRow
        icon="notifications-outline"
        title={t('channel.title')}
        value={t(`channel.${channel}`)}
        description={descriptions[channel]}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('channel.title')}
        subtitle={t('channel.subtitle')}
      >
        <View role="radiogroup" aria-label={t('channel.title')}>
          <RadioRow
            label={t('channel.push')}
            description={descriptions.push ?? t('channel.onThisPhone')}
            isSelected={channel === 'push'}
            onPress={choosePush}
          />
          <RadioRow
            label={t('channel.email')}
            description={descriptions.email}
            isSelected={channel === 'email'}
            isDisabled={hasNoMail}
            onPress={() => {
              setIsOpen(false);
              if (email) updatePreferences({ channel: 'email' });
              else chooseEmail();
            }}
          />
        </View>
        {isDenied && (
          <Button
            variant="secondary"
            label={t('offer.openSettings')}
            onPress={system.openSettings}
          />
        )}
      </Sheet>
    </>
  );
}

/** For a `RowGroup` in Account. */
export function AlertSettingsRows() {
  return (
    <>
      <QuietHoursRow />
      <Divider inset={spacing.md} />
      <ChannelRow />
    </>
  );
}

import { StackActions, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/toastStore';
import { useServices } from '@/services/ServicesContext';
import { updatePreferences } from '@/stores/preferencesStore';
import { type Session, useSessionStore } from '@/stores/sessionStore';

import { MergeNoticeSheet } from './MergeNoticeSheet';
import { useAccountMerge } from './useAccountMerge';
import { useSignedInMessage } from './useSignedInMessage';

const SIGN_IN_ROUTES = ['SignIn', 'EmailLink'];

/** Completes a pending sign-in, and reacts to the start and the end of a session. */
export function AuthEffects() {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { fileExporter, haptics } = useServices();
  const getSignedInMessage = useSignedInMessage();
  useAccountMerge();

  function closeSignInScreens() {
    const names = navigation.getState()?.routes.map(({ name }) => name) ?? [];
    const screenCount = names.reverse().findIndex((name) => !SIGN_IN_ROUTES.includes(name));
    if (screenCount > 0) navigation.dispatch(StackActions.pop(screenCount));
  }

  const handleSessionChange = useEffectEvent((session: Session, previous: Session) => {
    if (session.account && !previous.account) {
      closeSignInScreens();
      haptics.playSuccess();
      showToast({ message: getSignedInMessage(session.account) });
    }
    if (previous.account && !session.account) {
      const { id } = previous.account;
      queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(id) });
      // An anonymous user has no address.
      updatePreferences({ channel: 'push' });
    }
    if (session.deviceId !== previous.deviceId) fileExporter.deleteExportedFiles();
    if (session.wasRevoked && !previous.wasRevoked) {
      showToast({
        message: t('card.revokedTitle'),
        action: { label: t('card.signIn'), onPress: () => navigation.navigate('SignIn') },
      });
    }
  });
  useEffect(
    () => useSessionStore.subscribe((session, previous) => handleSessionChange(session, previous)),
    [],
  );

  return <MergeNoticeSheet />;
}

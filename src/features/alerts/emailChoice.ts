import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { showToast } from '@/components/toastStore';
import { useFlushPreferences } from '@/features/preferences/useFlushPreferences';
import { useBackgroundSync } from '@/services/api/useBackgroundSync';
import { useServices } from '@/services/ServicesContext';
import { createPersistedStore } from '@/stores/createPersistedStore';
import { updatePreferences } from '@/stores/preferencesStore';
import { useSessionStore } from '@/stores/sessionStore';

import { type Alert, alertInputSchema, buildAlertInput } from './alertSchemas';
import { useAlertActions } from './useAlertActions';
import { useAlertCache } from './useAlerts';

/** A sign-in after this long is no longer about the alert. */
const CHOICE_LIFETIME_MS = 60 * 60 * 1000;

/** Stored, because the sign-in link can cold-start the app. */
const usePendingChoiceStore = createPersistedStore({
  name: 'pendingEmailChoice',
  version: 1,
  schema: z.object({
    choice: z.object({ alert: alertInputSchema.nullable(), expiresAt: z.number() }).nullable(),
  }),
  initialState: { choice: null },
});

/** Returns a function that switches to e-mail, by way of sign-in when the user has no address. */
export function useChooseEmail() {
  const navigation = useNavigation();
  const { clock } = useServices();
  const hasEmail = useSessionStore((session) => Boolean(session.account?.email));

  return (alert?: Alert) => {
    const expiresAt = clock.now().getTime() + CHOICE_LIFETIME_MS;
    const choice = { alert: alert ? buildAlertInput(alert) : null, expiresAt };
    usePendingChoiceStore.setState({ choice });
    if (!hasEmail) navigation.navigate('SignIn', { reason: 'alert' });
  };
}

/** Applies the pending choice of e-mail once the user has a verified address. */
export function usePendingEmailChoice(): void {
  const { t } = useTranslation('alerts');
  const { clock } = useServices();
  const email = useSessionStore((session) => session.account?.email);
  const choice = usePendingChoiceStore((state) => state.choice);
  const flushPreferences = useFlushPreferences();
  const { saveAlert } = useAlertActions();
  const { refreshAlerts } = useAlertCache();

  useBackgroundSync(['pendingEmailChoice', email, choice], async () => {
    if (!choice || !email) return;
    if (clock.now().getTime() < choice.expiresAt) {
      // Take the account's preferences first, so that the channel below is a change to them.
      await flushPreferences();
      if (choice.alert) await saveAlert({ ...choice.alert, channel: 'email' });
      updatePreferences({ channel: 'email' });
      await flushPreferences();
      refreshAlerts();
      showToast({ message: t(choice.alert ? 'confirmation.email' : 'channel.chosen', { email }) });
    }
    usePendingChoiceStore.setState({ choice: null });
  });
}

/** Returns a function that keeps `alert` in the app only, and tells the user so. */
export function useDeclineEmail() {
  const { t } = useTranslation('alerts');
  const hasEmail = useSessionStore((session) => Boolean(session.account?.email));
  const { saveAlert, showFailure } = useAlertActions();

  return function declineEmail(alert: Alert): void {
    usePendingChoiceStore.setState({ choice: null });
    showToast({ message: t('confirmation.inApp') });
    // The server would otherwise fall back to the address.
    if (hasEmail) {
      saveAlert({ ...buildAlertInput(alert), isEmailDeclined: true }).catch((error) =>
        showFailure(error, () => declineEmail(alert)),
      );
    }
  };
}

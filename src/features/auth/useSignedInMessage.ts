import { useTranslation } from 'react-i18next';

import type { Account } from '@/stores/sessionStore';

export function useSignedInMessage() {
  const { t } = useTranslation('auth');
  return ({ email }: Account) =>
    email ? t('progress.signedIn', { email }) : t('progress.signedInWithoutEmail');
}

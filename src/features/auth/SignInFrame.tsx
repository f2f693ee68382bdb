import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { useSessionStore } from '@/stores/sessionStore';

import { formatEmail } from './formatEmail';
import { SignInProgress } from './SignInProgress';
import { useSignedInMessage } from './useSignedInMessage';

/** The screen of both sign-in routes. It shows `children` only to an anonymous user. */
export function SignInFrame({ children }: PropsWithChildren) {
  const { t } = useTranslation(['auth', 'common']);
  const navigation = useNavigation();
  const getSignedInMessage = useSignedInMessage();
  const { account, pendingAccount } = useSessionStore();
  // After a sign-in here, the progress view stays while the screen slides away.
  const [wasSignedInAtMount] = useState(account !== null);

  function renderContent() {
    if (account && wasSignedInAtMount) {
      return (
        <EmptyState
          icon="person"
          title={formatEmail(getSignedInMessage(account))}
          message={t('progress.switchHint')}
          action={{ label: t('common:done'), onPress: navigation.goBack }}
        />
      );
    }
    return account || pendingAccount ? <SignInProgress /> : children;
  }

  return (
    <Screen header={<StackHeader />} isScrollable>
      {renderContent()}
    </Screen>
  );
}

import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import type { StackScreenProps } from '@/navigation/routes';
import { hasErrorCode } from '@/services/api/ApiError';

import { formatEmail } from './formatEmail';
import { RequestErrorBanner } from './RequestErrorBanner';
import { isRefusal } from './requestErrors';
import { SignInFrame } from './SignInFrame';
import { SignInProgress } from './SignInProgress';
import { useSignInStore } from './signInStore';
import { useRedeemGrant } from './useRedeemGrant';
import { useRequestEmailLink } from './useRequestEmailLink';

const SPECIFIC_LINK_ERRORS = ['link_expired', 'link_used'] as const;

function RefusedLink({ error, onOpenSignIn }: { error: Error; onOpenSignIn: () => void }) {
  const { t } = useTranslation('auth');
  const email = useSignInStore((state) => state.request?.email);
  const linkRequest = useRequestEmailLink();
  const code = SPECIFIC_LINK_ERRORS.find((candidate) => hasErrorCode(error, candidate));
  return (
    <EmptyState
      icon="unlink-outline"
      tone="warning"
      title={t(`link.${code ?? 'link_invalid'}`)}
      message={
        email ? t('link.resendMessage', { email: formatEmail(email) }) : t('link.requestMessage')
      }
      action={{
        label: t(email ? 'code.resend' : 'link.request'),
        isLoading: linkRequest.isPending,
        onPress: email
          ? () => linkRequest.mutate(email, { onSuccess: onOpenSignIn })
          : onOpenSignIn,
      }}
    >
      <RequestErrorBanner error={linkRequest.error} />
    </EmptyState>
  );
}

function LinkRedemption({ token, onOpenSignIn }: { token: string; onOpenSignIn: () => void }) {
  const { t } = useTranslation('auth');
  // Someone else's link would move this phone's list into their account, so it needs consent.
  const [expectedEmail] = useState(() => useSignInStore.getState().request?.email);
  const { mutate, error, isIdle, variables } = useRedeemGrant();

  useEffect(() => {
    if (expectedEmail) mutate({ token, expectedEmail });
  }, [expectedEmail, mutate, token]);

  if ((isIdle && !expectedEmail) || hasErrorCode(error, 'link_email_mismatch')) {
    return (
      <EmptyState
        icon="phone-portrait-outline"
        title={t('link.confirmTitle')}
        message={t('link.confirmMessage')}
        action={{ label: t('link.confirm'), onPress: () => mutate({ token }) }}
      />
    );
  }
  if (!error) return <SignInProgress />;
  if (isRefusal(error)) return <RefusedLink error={error} onOpenSignIn={onOpenSignIn} />;
  return <ErrorState error={error} onRetry={() => mutate(variables ?? { token, expectedEmail })} />;
}

export function EmailLinkScreen({ route, navigation }: StackScreenProps<'EmailLink'>) {
  const token = route.params?.token ?? '';
  const openSignIn = () => navigation.popTo('SignIn', undefined, { merge: true });
  return (
    <SignInFrame>
      <LinkRedemption key={token} token={token} onOpenSignIn={openSignIn} />
    </SignInFrame>
  );
}

import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toastStore';
import { spacing } from '@/theme/tokens';

import { CODE_LENGTH, CodeInput } from './CodeInput';
import { formatEmail } from './formatEmail';
import { RequestErrorBanner } from './RequestErrorBanner';
import { isRefusal } from './requestErrors';
import { useSignInStore } from './signInStore';
import { StepHeading } from './StepHeading';
import { useErrorMessage } from './useErrorMessage';
import { useRedeemGrant } from './useRedeemGrant';
import { useRequestEmailLink } from './useRequestEmailLink';

export function CodeStep({ email }: { email: string }) {
  const { t } = useTranslation(['auth', 'common']);
  const getErrorMessage = useErrorMessage();
  const { control, handleSubmit, reset } = useForm({ defaultValues: { code: '' } });
  const redemption = useRedeemGrant();
  const linkRequest = useRequestEmailLink();
  const { error } = redemption;
  const isCodeRefused = isRefusal(error);

  const submitCode = handleSubmit(({ code }) =>
    redemption.mutate({ email, code }, { onError: (failure) => isRefusal(failure) && reset() }),
  );
  const resendMail = () =>
    linkRequest.mutate(email, {
      onSuccess: () => {
        reset();
        redemption.reset();
        showToast({ message: t('code.resent') });
      },
    });

  return (
    <>
      <StepHeading picture={<IconTile icon="mail-unread" size={56} />} title={t('code.title')}>
        {t('code.message')} <Text variant="subtitle">{formatEmail(email)}</Text>
      </StepHeading>
      <View style={styles.field}>
        <Controller
          control={control}
          name="code"
          render={({ field }) => (
            <CodeInput
              label={t('code.label')}
              value={field.value}
              hasError={isCodeRefused}
              onChange={(code) => {
                if (redemption.isPending || code === field.value) return;
                field.onChange(code);
                redemption.reset();
                if (code.length === CODE_LENGTH) void submitCode();
              }}
            />
          )}
        />
        <Text color={error ? 'error' : 'textSecondary'} role={error ? 'alert' : undefined}>
          {error ? getErrorMessage(error) : t(redemption.isPending ? 'code.checking' : 'code.hint')}
        </Text>
      </View>
      {error && !isCodeRefused && <Button label={t('common:retry')} onPress={submitCode} />}
      <RequestErrorBanner error={linkRequest.error} />
      <View style={styles.actions}>
        <Button
          label={t('code.resend')}
          variant="secondary"
          isLoading={linkRequest.isPending}
          onPress={resendMail}
        />
        <Button
          label={t('code.changeAddress')}
          variant="text"
          size="small"
          onPress={() => useSignInStore.setState({ request: { email, expiresAt: 0 } })}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  actions: { gap: spacing.sm },
});

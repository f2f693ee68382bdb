import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { hasErrorCode } from '@/services/api/ApiError';

import { RequestErrorBanner } from './RequestErrorBanner';
import { useSignInStore } from './signInStore';
import { useRequestEmailLink } from './useRequestEmailLink';

// Catches typing mistakes without a request. The server decides what is a valid address.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export function EmailForm() {
  const { t } = useTranslation('auth');
  const lastEmail = useSignInStore((state) => state.request?.email);
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { email: lastEmail ?? '' },
  });
  const linkRequest = useRequestEmailLink();
  const isAddressRefused = (error: unknown) => hasErrorCode(error, 'validation_failed');

  const submitForm = handleSubmit(({ email }) => {
    if (linkRequest.isPending) return;
    linkRequest.mutate(email.trim(), {
      onError: (error) => isAddressRefused(error) && setError('email', { type: 'server' }),
    });
  });

  return (
    <>
      <Controller
        control={control}
        name="email"
        rules={{ validate: (email) => EMAIL_PATTERN.test(email.trim()) }}
        render={({ field, fieldState }) => (
          <TextField
            label={t('signIn.email')}
            placeholder={t('signIn.emailPlaceholder')}
            value={field.value}
            error={fieldState.invalid ? t('errors.email') : undefined}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            onSubmitEditing={() => void submitForm()}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            maxLength={254}
          />
        )}
      />
      {!isAddressRefused(linkRequest.error) && <RequestErrorBanner error={linkRequest.error} />}
      <Button label={t('signIn.sendLink')} isLoading={linkRequest.isPending} onPress={submitForm} />
    </>
  );
}

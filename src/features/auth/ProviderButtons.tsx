import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme/tokens';

import { useRedeemGrant } from './useRedeemGrant';

export type Provider = 'apple' | 'google';

export function ProviderButtons({ providers }: { providers: Provider[] }) {
  const { t } = useTranslation('auth');
  const { apiUrl, authBrowser } = useServices();
  const redemption = useRedeemGrant();
  const signIn = useMutation({
    mutationFn: async (provider: Provider) => {
      const grant = await authBrowser.authorize(`${apiUrl}/auth/${provider}/authorize`);
      if (grant) await redemption.mutateAsync(grant);
    },
  });

  return (
    <View style={styles.buttons}>
      {signIn.isError && (
        <Banner tone="warning" icon="alert-circle" message={t('errors.provider')} />
      )}
      {providers.map((provider) => (
        <Button
          key={provider}
          label={t(`signIn.${provider}`)}
          icon={`logo-${provider}`}
          variant={provider === 'apple' ? 'inverse' : 'secondary'}
          isDisabled={signIn.isPending}
          isLoading={signIn.isPending && signIn.variables === provider}
          onPress={() => signIn.mutate(provider)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.md },
});

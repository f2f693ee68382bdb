import { useMutation } from '@tanstack/react-query';

import { useLanguage } from '@/i18n/useLanguage';
import { useApi } from '@/services/api/useApi';
import { useServices } from '@/services/ServicesContext';

import { useSignInStore } from './signInStore';

export function useRequestEmailLink() {
  const api = useApi();
  const language = useLanguage();
  const { clock } = useServices();
  return useMutation({
    mutationFn: (email: string) => api.post('/auth/email-link', { body: { email, language } }),
    onSuccess: ({ expiresInSeconds }, email) => {
      const expiresAt = clock.now().getTime() + expiresInSeconds * 1000;
      useSignInStore.setState({ request: { email, expiresAt } });
    },
  });
}

import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/services/api/useApi';

/** The sign-in methods that the server is configured for. */
export function useSignInMethods() {
  const api = useApi();
  return useQuery({
    queryKey: ['signInMethods'],
    queryFn: ({ signal }) => api.get('/auth/methods', { signal }),
  });
}

import type { AuthorizationGrant } from '@/services/types';

/** The user cancels, unless a test sets another outcome. */
export function createFakeAuthBrowser() {
  const openedEndpoints: string[] = [];
  let outcome: AuthorizationGrant | Error | null = null;
  return {
    async authorize(authorizationEndpoint: string) {
      openedEndpoints.push(authorizationEndpoint);
      if (outcome instanceof Error) throw outcome;
      return outcome;
    },
    setOutcome(value: AuthorizationGrant | Error | null) {
      outcome = value;
    },
    openedEndpoints,
  };
}

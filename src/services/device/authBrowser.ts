import { AuthRequest, type AuthSessionResult } from 'expo-auth-session';

import type { AuthBrowser } from '../types';

type Prompt = (request: AuthRequest, authorizationEndpoint: string) => Promise<AuthSessionResult>;

/** `redirectUri` must be one of the server's AUTH_REDIRECT_URLS. */
export function createAuthBrowser(redirectUri: string, prompt: Prompt): AuthBrowser {
  return {
    async authorize(authorizationEndpoint) {
      const request = new AuthRequest({ clientId: 'lowtop', redirectUri });
      const result = await prompt(request, authorizationEndpoint);
      if (result.type !== 'success' && result.type !== 'error') return null;
      if (result.error?.code === 'access_denied') return null;

      const authorizationCode = result.params.code;
      if (result.type === 'error' || !authorizationCode || !request.codeVerifier) {
        throw new Error(`Authorization failed: error=${result.error?.code}`);
      }
      return { authorizationCode, codeVerifier: request.codeVerifier };
    },
  };
}

export const authBrowser = createAuthBrowser(
  'lowtop://auth/callback',
  (request, authorizationEndpoint) => request.promptAsync({ authorizationEndpoint }),
);

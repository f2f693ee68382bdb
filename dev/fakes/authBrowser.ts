import type { AuthBrowser } from '@/services/types';

import { openPopup } from './shopBrowser';

/** The user cancels, unless a test sets the URL that the provider redirects to. */
export function createFakeAuthBrowser() {
  let redirectResult: string | null = null;
  return {
    openSession: async (_url: string, _redirectUrl: string) => redirectResult,
    setRedirectResult(url: string | null) {
      redirectResult = url;
    },
  };
}

/** Opens the provider in a tab, whose last page posts the redirect URL to its opener. */
export function createPopupAuthBrowser(): AuthBrowser {
  return {
    openSession: (url, redirectUrl) =>
      new Promise((resolve) => {
        addEventListener('message', ({ data }) => {
          if (typeof data === 'string' && data.startsWith(redirectUrl)) resolve(data);
        });
        void openPopup(url).then(() => resolve(null));
      }),
  };
}

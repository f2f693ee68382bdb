import { createAuthBrowser } from '@/services/device/authBrowser';
import type { AuthBrowser } from '@/services/types';

import { openPopup } from './shopBrowser';

/** Resolves with the URL that the tab's last page posts, or with null when the user closes it. */
async function waitForRedirect(url: string, redirectUri: string): Promise<string | null> {
  let redirectedUrl: string | null = null;
  const handleMessage = ({ data, source }: MessageEvent) => {
    if (typeof data !== 'string' || !data.startsWith(redirectUri)) return;
    redirectedUrl = data;
    (source as Window).close();
  };
  addEventListener('message', handleMessage);
  await openPopup(url);
  removeEventListener('message', handleMessage);
  return redirectedUrl;
}

/** The phone's OAuth client, with a browser tab in place of the system's sign-in sheet. */
export function createPopupAuthBrowser(standInUrl: string): AuthBrowser {
  const redirectUri = `${standInUrl}/identity/return`;
  return createAuthBrowser(redirectUri, async (request, authorizationEndpoint) => {
    const url = await request.makeAuthUrlAsync({ authorizationEndpoint });
    const redirectedUrl = await waitForRedirect(url, redirectUri);
    return redirectedUrl ? request.parseReturnUrl(redirectedUrl) : { type: 'cancel' };
  });
}

import { openAuthSessionAsync } from 'expo-web-browser';

import type { AuthBrowser } from '../types';

export const authBrowser: AuthBrowser = {
  async openSession(url, redirectUrl) {
    const result = await openAuthSessionAsync(url, redirectUrl);
    return result.type === 'success' ? result.url : null;
  },
};

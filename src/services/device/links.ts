import { addEventListener, getInitialURL } from 'expo-linking';

import type { UrlSource } from '../types';

let isInitialUrlConsumed = false;

export const links: UrlSource = {
  async getInitialUrl() {
    if (isInitialUrlConsumed) return null;
    isInitialUrlConsumed = true;
    return getInitialURL();
  },
  onOpenUrl(listener) {
    const subscription = addEventListener('url', (event) => listener(event.url));
    return () => subscription.remove();
  },
};

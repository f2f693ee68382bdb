import { addEventListener, getInitialURL } from 'expo-linking';

import type { UrlSource } from '../types';

export const links: UrlSource = {
  getInitialUrl: getInitialURL,
  onOpenUrl(listener) {
    const subscription = addEventListener('url', (event) => listener(event.url));
    return () => subscription.remove();
  },
};

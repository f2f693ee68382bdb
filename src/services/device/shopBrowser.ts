import { openBrowserAsync, WebBrowserResultType } from 'expo-web-browser';
import { AppState } from 'react-native';

import type { ShopBrowser } from '../types';

/** Resolves `returned` once the app has left the foreground and come back. */
function watchForReturn() {
  let hasLeft = false;
  let resolveReturn: () => void;
  const returned = new Promise<void>((resolve) => (resolveReturn = resolve));
  const subscription = AppState.addEventListener('change', (state) => {
    if (state !== 'active') hasLeft = true;
    else if (hasLeft) resolveReturn();
  });
  return { returned, stop: () => subscription.remove() };
}

export const shopBrowser: ShopBrowser = {
  async open(url) {
    const watcher = watchForReturn();
    try {
      const { type } = await openBrowserAsync(url);
      if (type === WebBrowserResultType.LOCKED) return 'busy';
      // iOS resolves when the page closes, Android as soon as it opens.
      if (type === WebBrowserResultType.OPENED) await watcher.returned;
      return 'returned';
    } catch {
      return 'failed';
    } finally {
      watcher.stop();
    }
  },
};

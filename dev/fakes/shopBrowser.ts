import type { ShopBrowser } from '@/services/types';

type OpenResult = Awaited<ReturnType<ShopBrowser['open']>>;

const POLL_INTERVAL_MS = 100;

/** Opens `url` in a browser tab, and resolves when that tab is closed. */
export function openPopup(url: string): Promise<OpenResult> {
  const popup = window.open(url);
  if (!popup) return Promise.resolve('failed');
  return new Promise((resolve) => {
    const timer = setInterval(() => {
      if (!popup.closed) return;
      clearInterval(timer);
      resolve('returned');
    }, POLL_INTERVAL_MS);
  });
}

/** By default the user returns from the shop at once. */
export function createFakeShopBrowser(openPage: ShopBrowser['open'] = async () => 'returned') {
  const openedUrls: string[] = [];
  let isFailing = false;
  return {
    async open(url: string): Promise<OpenResult> {
      openedUrls.push(url);
      return isFailing ? 'failed' : openPage(url);
    },
    setFailing(value: boolean) {
      isFailing = value;
    },
    openedUrls,
  };
}

import type { BrowserContext } from '@playwright/test';
import path from 'node:path';

import { REPOSITORY_ROOT } from '../../dev/scripts/serverProcess';

const BARCODE_READER_PATH = path.join(
  REPOSITORY_ROOT,
  'node_modules/zxing-wasm/dist/reader/zxing_reader.wasm',
);

/** Routes a context's requests as a phone would see them, and returns its airplane-mode switch. */
export async function configureNetwork(context: BrowserContext, appUrl: string) {
  let isOffline = false;
  const cachedImageUrls = new Set<string>();
  context.on('response', (response) => {
    if (response.ok() && response.request().resourceType() === 'image') {
      cachedImageUrls.add(response.url());
    }
  });

  // Chromium treats a page that a route fulfilled as public, and would block its loopback requests.
  await context.grantPermissions(['local-network-access']);
  // An offline phone still has its bundle and its image cache. `route.fetch` ignores offline mode.
  await context.route(
    (url) => isOffline && (url.href.startsWith(appUrl) || cachedImageUrls.has(url.href)),
    async (route) => route.fulfill({ response: await route.fetch() }),
  );
  await context.route(
    (url) => url.hostname !== '127.0.0.1',
    (route) => route.abort('blockedbyclient'),
  );
  // expo-camera loads its barcode decoder from a CDN.
  await context.route('**/zxing_reader.wasm', (route) =>
    route.fulfill({ path: BARCODE_READER_PATH }),
  );

  return async function setOffline(value: boolean): Promise<void> {
    isOffline = value;
    await context.setOffline(value);
  };
}

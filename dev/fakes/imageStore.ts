import type { ImageStore } from '@/services/types';

const CACHE_NAME = 'recent-images';

/** Keeps the stand-in's images in the browser's Cache Storage. It requests no other address. */
export function createFakeImageStore(standInUrl: string | undefined) {
  let retainedUrls: string[] = [];
  const openCache = async () => (standInUrl && globalThis.caches ? caches.open(CACHE_NAME) : null);

  const imageStore: ImageStore = {
    async retainImages(urls) {
      retainedUrls = urls;
      const cache = await openCache();
      if (!cache) return;
      const storedUrls = (await cache.keys()).map((request) => request.url);
      const missingUrls = urls.filter(
        (url) => url.startsWith(`${standInUrl}/`) && !storedUrls.includes(url),
      );
      await Promise.allSettled([
        ...storedUrls.filter((url) => !urls.includes(url)).map((url) => cache.delete(url)),
        ...missingUrls.map((url) => cache.add(url)),
      ]);
    },
    async findLocalUrl(url) {
      const response = await (await openCache())?.match(url);
      return response ? URL.createObjectURL(await response.blob()) : null;
    },
  };
  return { ...imageStore, getRetainedUrls: () => retainedUrls };
}

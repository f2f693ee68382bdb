import { Directory, File, Paths } from 'expo-file-system';
import { v5 as createNameUuid } from 'uuid';

import type { ImageStore } from '../types';

// The system may purge the cache directory, and with it expo-image's own copies.
const getDirectory = () => new Directory(Paths.document, 'recent-images');
const getFile = (url: string) => new File(getDirectory(), createNameUuid(url, createNameUuid.URL));

// Opening a product retains the images twice in a row, and two downloads would share one file.
const downloadingUrls = new Set<string>();

/** Downloads to the cache first, so that an interrupted download leaves no partial image. */
async function downloadImage(url: string): Promise<void> {
  const file = getFile(url);
  if (file.exists || downloadingUrls.has(url)) return;
  downloadingUrls.add(url);
  try {
    const download = await File.downloadFileAsync(url, new File(Paths.cache, file.name), {
      idempotent: true,
    });
    await download.move(file);
  } finally {
    downloadingUrls.delete(url);
  }
}

async function retainImages(urls: string[]): Promise<void> {
  const directory = getDirectory();
  directory.create({ idempotent: true });
  const retainedNames = urls.map((url) => getFile(url).name);
  for (const file of directory.list()) {
    if (!retainedNames.includes(file.name)) file.delete();
  }
  await Promise.allSettled(urls.map(downloadImage));
}

export const imageStore: ImageStore = {
  // A full disk costs the picture only: the next call tries again.
  retainImages: (urls) => retainImages(urls).catch(() => undefined),
  async findLocalUrl(url) {
    const file = getFile(url);
    return file.exists ? file.uri : null;
  },
};

import { File } from 'expo-file-system';

import { imageStore } from './imageStore';

const IMAGE_URL = 'http://127.0.0.1/dunk.png';
const OTHER_IMAGE_URL = 'http://127.0.0.1/samba.png';

afterEach(async () => {
  jest.restoreAllMocks();
  await imageStore.retainImages([]);
});

it('keeps a copy outside the cache directory', async () => {
  await imageStore.retainImages([IMAGE_URL]);

  expect(await imageStore.findLocalUrl(IMAGE_URL)).toMatch(/document.*recent-images/);
});

it('deletes the copy of an image that is no longer retained', async () => {
  await imageStore.retainImages([IMAGE_URL]);

  await imageStore.retainImages([OTHER_IMAGE_URL]);

  expect(await imageStore.findLocalUrl(IMAGE_URL)).toBeNull();
});

it('downloads an image once for concurrent calls', async () => {
  const download = jest.spyOn(File, 'downloadFileAsync');

  await Promise.all([imageStore.retainImages([IMAGE_URL]), imageStore.retainImages([IMAGE_URL])]);

  expect(download).toHaveBeenCalledTimes(1);
});

it('retries a failed download on the next call', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValueOnce(new Error('response has status 503'));
  await imageStore.retainImages([IMAGE_URL]);

  await imageStore.retainImages([IMAGE_URL]);

  expect(await imageStore.findLocalUrl(IMAGE_URL)).not.toBeNull();
});

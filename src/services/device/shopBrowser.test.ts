import { openBrowserAsync, type WebBrowserResult } from 'expo-web-browser';

import { setAppState } from '@test/phone';

import { shopBrowser } from './shopBrowser';

jest.mock('expo-web-browser', () => ({
  openBrowserAsync: jest.fn(),
  WebBrowserResultType: { LOCKED: 'locked', OPENED: 'opened' },
}));

const SHOP_URL = 'http://127.0.0.1/shop';

function stubResult(type: string): void {
  jest.mocked(openBrowserAsync).mockResolvedValue({ type } as WebBrowserResult);
}

test('on iOS, closing the page is the return', async () => {
  stubResult('cancel');

  expect(await shopBrowser.open(SHOP_URL)).toBe('returned');
});

test('on Android, the return is the next foreground after the page opened', async () => {
  stubResult('opened');
  const handleResult = jest.fn();
  void shopBrowser.open(SHOP_URL).then(handleResult);

  await setAppState('background');
  expect(handleResult).not.toHaveBeenCalled();

  await setAppState('active');
  expect(handleResult).toHaveBeenCalledWith('returned');
});

test('a double tap is not a return', async () => {
  stubResult('locked');

  expect(await shopBrowser.open(SHOP_URL)).toBe('busy');
});

test('a phone without a browser reports a failure', async () => {
  jest.mocked(openBrowserAsync).mockRejectedValue(new Error('No matching browser activity'));

  expect(await shopBrowser.open(SHOP_URL)).toBe('failed');
});

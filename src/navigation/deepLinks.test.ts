import { buildProductLink, parseDeepLink } from './deepLinks';

const API_URL = 'https://api.lowtop.example';

test('a product link keeps a fractional size', () => {
  const link = parseDeepLink(buildProductLink('abc', '42 2/3'), API_URL);

  expect(link?.action.payload).toMatchObject({
    name: 'Product',
    params: { productId: 'abc', sizeKey: '42 2/3' },
  });
});

test('a product link cannot set the preview', () => {
  const link = parseDeepLink('lowtop://product/abc?preview=x', API_URL);

  expect(link?.action.payload).toHaveProperty('params', { productId: 'abc' });
});

test('accepts the universal link of a sign-in mail', () => {
  expect(parseDeepLink(`${API_URL}/auth/email-link?token=t`, API_URL)?.screenName).toBe(
    'EmailLink',
  );
});

test.each([
  'lowtop://',
  'lowtop://auth/callback?code=1',
  'lowtop://product/%E0%A4%A',
  'lowtop://search?query=a&query=b',
  'https://api.lowtop.example.other.example/saved',
])('ignores %s', (url) => {
  expect(parseDeepLink(url, API_URL)).toBeNull();
});

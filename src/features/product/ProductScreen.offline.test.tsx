import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listRecentProducts } from '@/features/recent/recentStorage';
import type { Preferences } from '@/stores/preferencesStore';
import { apiStub, buildErrorResponse, NETWORK_FAILURE, TIMEOUT_FAILURE } from '@test/apiStub';
import { buildProductDetail, storeRecentProduct } from '@test/productFixtures';
import { renderProductScreen } from '@test/renderProductScreen';

const PRODUCT_PATH = '/products/{product_id}';
const CHEAPER_PRODUCT = buildProductDetail({}, { Kerbside: { '42': 7000 } });

const findBuyButton = (price: string) => screen.findByRole('button', { name: `Buy for ${price}` });
const neverRespond = () => new Promise<never>(() => undefined);

it('paints a stored product without waiting for a response', async () => {
  await storeRecentProduct();
  apiStub.on('get', PRODUCT_PATH, neverRespond);

  await renderProductScreen();

  expect(await findBuyButton('€89.95')).toBeOnTheScreen();
  expect(screen.queryByText(/prices from/)).not.toBeOnTheScreen();
});

it('marks a stored price as updating until the response arrives', async () => {
  await storeRecentProduct();
  apiStub.on('get', PRODUCT_PATH, neverRespond);

  await renderProductScreen();

  expect(await screen.findByTestId('best-price')).toHaveTextContent(/Updating…€89.95/);
});

it.each([
  ['Offline — prices from 09:30', NETWORK_FAILURE],
  ['Slow connection — prices from 09:30', TIMEOUT_FAILURE],
  ["Couldn't refresh — prices from 09:30", buildErrorResponse(500, 'internal_error')],
])('shows "%s" over the stored prices', async (message, failure) => {
  await storeRecentProduct();
  apiStub.on('get', PRODUCT_PATH, failure);

  await renderProductScreen();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it("names the date and the country of prices that are not today's or the user's", async () => {
  await storeRecentProduct(buildProductDetail(), { fetchedAt: Date.parse('2027-01-09T17:05:00Z') });
  apiStub.setOffline(true);

  await renderProductScreen({}, { preferences: { country: 'FR' } });

  expect(
    await screen.findByText('Offline — prices from 9 Jan, 18:05, for delivery to Spain'),
  ).toBeOnTheScreen();
});

it('picks sizes and shows their history offline', async () => {
  await storeRecentProduct();
  apiStub.setOffline(true);
  await renderProductScreen();

  fireEvent.press(await screen.findByRole('radio', { name: /^EU 43/ }));

  expect(
    screen.getByRole('slider', { name: 'Price history, between €102.00 and €112.00' }),
  ).toBeOnTheScreen();
});

describe('after the size preference has changed', () => {
  async function renderWithNewSize(preferences: Partial<Preferences>) {
    await storeRecentProduct(buildProductDetail({ preferredSizeKeys: ['42'] }), {
      sizePreferenceKey: 'EU|42|men|',
    });
    apiStub.setOffline(true);
    await renderProductScreen({}, { preferences });
  }

  it.each([
    [{ size: '43' }, 'EU 43'],
    [{ sizeSystem: 'US', size: '9.5' }, 'US 9.5'],
    [{ size: '42', clothingSize: 'L' }, 'EU 42'],
  ] as const)('opens in the size that has the label of %j', async (preferences, expectedSize) => {
    await renderWithNewSize(preferences);

    expect(await screen.findByText(`Best price in ${expectedSize}`)).toBeOnTheScreen();
  });

  it('says that prices are for any size when only a conversion could find it', async () => {
    await renderWithNewSize({ sizeSystem: 'US', size: '9.5', sizeGender: 'women' });

    expect(
      await screen.findByText('These prices are for any size, not for your US 9.5.'),
    ).toBeOnTheScreen();
  });
});

it('keeps the banner while a retry is in flight', async () => {
  await storeRecentProduct();
  apiStub.on('get', PRODUCT_PATH, TIMEOUT_FAILURE);
  await renderProductScreen();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  apiStub.on('get', PRODUCT_PATH, neverRespond);

  fireEvent.press(retryButton);
  await waitFor(() => expect(apiStub.getRequests('get', PRODUCT_PATH)).toHaveLength(2));

  expect(screen.getByText(/^Slow connection/)).toBeOnTheScreen();
});

it('shows the banner when the connection drops, and refreshes when it returns', async () => {
  apiStub.on('get', PRODUCT_PATH, buildProductDetail());
  const { services } = await renderProductScreen();
  await findBuyButton('€89.95');

  apiStub.setOffline(true);
  await act(async () => services.network.setOnline(false));
  expect(await screen.findByText(/^Offline — prices from/)).toBeOnTheScreen();

  apiStub.setOffline(false);
  apiStub.on('get', PRODUCT_PATH, CHEAPER_PRODUCT);
  await act(async () => services.network.setOnline(true));
  expect(await findBuyButton('€70.00')).toBeOnTheScreen();
  expect(screen.queryByText(/prices from/)).not.toBeOnTheScreen();
});

it('stores the picture of an opened product', async () => {
  apiStub.on('get', PRODUCT_PATH, buildProductDetail({ imageUrl: 'http://127.0.0.1/dunk.png' }));

  const { services } = await renderProductScreen();

  await waitFor(() =>
    expect(services.imageStore.getRetainedUrls()).toEqual(['http://127.0.0.1/dunk.png']),
  );
});

it('replaces a merged product with the one that it was merged into', async () => {
  await storeRecentProduct();
  apiStub.on('get', PRODUCT_PATH, { ...CHEAPER_PRODUCT, id: 'target' });

  await renderProductScreen();
  await findBuyButton('€70.00');

  await waitFor(async () => expect(await listRecentProducts()).toMatchObject([{ id: 'target' }]));
});

it('forgets a product that no longer exists', async () => {
  await storeRecentProduct();
  apiStub.on('get', PRODUCT_PATH, buildErrorResponse(404, 'product_not_found'));

  await renderProductScreen();
  await screen.findByText("We couldn't find this product");

  await waitFor(async () => expect(await listRecentProducts()).toEqual([]));
});

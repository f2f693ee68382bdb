import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import * as productNames from '@/utils/getProductName';
import { apiStub, buildErrorResponse, TIMEOUT_FAILURE } from '@test/apiStub';
import { buildBestOffer, buildPage, buildPricedProduct } from '@test/fixtures';
import { renderApp } from '@test/renderApp';

const buildProduct = (model: string) => buildPricedProduct({ id: model, model, colourway: '' });
const typeQuery = (text: string) => fireEvent.changeText(screen.getByRole('searchbox'), text);
const getLastQuery = () => apiStub.getRequests('get', '/products').at(-1)?.query;

async function openSearch(options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ initialUrl: 'lowtop://search', ...options });
  await screen.findByRole('searchbox');
  return app;
}

beforeEach(() => {
  apiStub.on('get', '/products', ({ query }) =>
    buildPage([buildProduct(query.query ? `Result for ${query.query}` : 'Popular pair')]),
  );
});

test('lists popular products before typing', async () => {
  await openSearch();

  expect(await screen.findByText('Popular pair')).toBeOnTheScreen();
});

test('sends one request for a burst of keystrokes', async () => {
  await openSearch();

  ['d', 'du', 'dunk'].forEach(typeQuery);
  await screen.findByText('Result for dunk');

  expect(apiStub.getRequests('get', '/products').map(({ query }) => query.query)).toEqual([
    '',
    'dunk',
  ]);
});

test('does not render the list again on a keystroke', async () => {
  await openSearch();
  await screen.findByText('Popular pair');
  const getProductName = jest.spyOn(productNames, 'getProductName');

  typeQuery('d');
  const renderCountAfterKeystroke = getProductName.mock.calls.length;
  await screen.findByText('Result for d');

  expect(renderCountAfterKeystroke).toBe(0);
  expect(getProductName).toHaveBeenCalled();
});

test('ignores a response that arrives after a newer one', async () => {
  let resolveSlowResponse = () => {};
  const slowResponse = new Promise<void>((resolve) => (resolveSlowResponse = resolve));
  apiStub.on('get', '/products', async ({ query }) => {
    if (query.query === 'slow') await slowResponse;
    return buildPage([buildProduct(`Result for ${query.query}`)]);
  });
  await openSearch({ initialUrl: 'lowtop://search?query=slow' });
  typeQuery('fast');
  await screen.findByText('Result for fast');

  await act(async () => resolveSlowResponse());

  expect(screen.getByText('Result for fast')).toBeOnTheScreen();
});

test('loads the next page at the end of the list', async () => {
  apiStub.on('get', '/products', ({ query }) =>
    query.cursor ? buildPage([buildProduct('Second')]) : buildPage([buildProduct('First')], '12'),
  );

  await openSearch();

  expect(await screen.findByText('Second')).toBeOnTheScreen();
});

test("requests prices for the user's country and size", async () => {
  await openSearch({ preferences: { country: 'GB', sizeSystem: 'UK', size: '8' } });

  await userEvent.press(screen.getByRole('checkbox', { name: 'In stock in UK 8' }));

  expect(getLastQuery()).toMatchObject({
    country: 'GB',
    sizeSystem: 'UK',
    size: '8',
    mySizeOnly: true,
  });
});

test('marks a converted price as approximate', async () => {
  const bestOffer = buildBestOffer({ priceCents: 10410, shopCurrency: 'GBP' });
  apiStub.on('get', '/products', buildPage([buildPricedProduct({ bestOffer })]));

  await openSearch();

  expect(await screen.findByText('≈ €104.10')).toBeOnTheScreen();
});

test('suggests the style code when nothing matches', async () => {
  apiStub.on('get', '/products', buildPage([]));

  await openSearch({ initialUrl: 'lowtop://search?query=zzz' });

  expect(await screen.findByText('No product found — try the style code.')).toBeOnTheScreen();
});

test('keeps a submitted search across a restart', async () => {
  const { services } = await openSearch();
  typeQuery('samba');
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
  screen.unmount();

  await renderApp({ services });
  await userEvent.press(screen.getByRole('tab', { name: 'Search' }));
  await userEvent.press(await screen.findByRole('button', { name: 'samba' }));

  expect(await screen.findByText('Result for samba')).toBeOnTheScreen();
});

test('says that the user is offline', async () => {
  apiStub.setOffline(true);

  await openSearch();

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('shows a server error instead of the previous results', async () => {
  await openSearch();
  await screen.findByText('Popular pair');
  apiStub.on('get', '/products', buildErrorResponse(500, 'internal_error'));

  typeQuery('dunk');

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(screen.queryByText('Popular pair')).not.toBeOnTheScreen();
});

test('retries after a timeout', async () => {
  apiStub.on('get', '/products', TIMEOUT_FAILURE);
  await openSearch();
  await screen.findByText('This is taking too long');
  apiStub.on('get', '/products', buildPage([buildProduct('Recovered')]));

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Recovered')).toBeOnTheScreen();
});

test('loads by itself on the first connection after an offline launch', async () => {
  apiStub.setOffline(true);
  const { services } = await openSearch();
  await screen.findByText("You're offline");
  apiStub.setOffline(false);

  await act(async () => services.network.setOnline(true));

  expect(await screen.findByText('Popular pair')).toBeOnTheScreen();
});

import { act, screen, userEvent } from '@testing-library/react-native';

import { useSessionStore } from '@/stores/sessionStore';
import { apiStub } from '@test/apiStub';
import { buildBestOffer } from '@test/fixtures';
import { renderWithProviders } from '@test/renderWithProviders';
import { buildSavedProduct, stubSavedItems } from '@test/savedFixtures';
import { SocketStub } from '@test/socketStub';

import { SavedProducts } from './SavedProducts';

const NAME = 'Dunk Low White Black';

const pressButton = async (name: string) =>
  userEvent.press(await screen.findByRole('button', { name }));

async function renderSavedItem(item = buildSavedProduct()) {
  stubSavedItems([item]);
  const app = await renderWithProviders(<SavedProducts />);
  await screen.findByText(NAME);
  return app;
}

async function removeSavedItem() {
  await pressButton('Edit saved products');
  await pressButton(`Remove ${NAME}`);
}

test('counts the products against the limit', async () => {
  await renderSavedItem();

  expect(screen.getByText('1/50')).toBeOnTheScreen();
});

test.each([
  [-1504, '€15.04 less than when saved'],
  [500, '€5.00 more than when saved'],
])('describes a price change of %d cents', async (priceChangeCents, expectedLabel) => {
  await renderSavedItem(buildSavedProduct({ priceChangeCents }));

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('marks a product with no offer as sold out', async () => {
  await renderSavedItem(buildSavedProduct({ bestOffer: null, priceChangeCents: null }));

  expect(screen.getByText('Sold out')).toBeOnTheScreen();
});

test('leads to Search when the list is empty', async () => {
  stubSavedItems([]);

  await renderWithProviders(<SavedProducts />);

  expect(await screen.findByRole('button', { name: 'Find a pair' })).toBeOnTheScreen();
});

test('restores a removed product with its saved price on Undo', async () => {
  const item = buildSavedProduct();
  await renderSavedItem(item);
  apiStub.on('delete', '/saved-items/{product_id}', () => void stubSavedItems([]));
  apiStub.on('put', '/saved-items/{product_id}', () => void stubSavedItems([item]));
  await removeSavedItem();
  await screen.findByText('0/50');

  await pressButton('Undo');

  expect(await screen.findByText('1/50')).toBeOnTheScreen();
  expect(apiStub.getRequests('put', '/saved-items/{product_id}')[0]?.body).toEqual({
    sizeKey: '42',
    savedShopPrice: item.savedShopPrice,
    savedAt: item.savedAt,
  });
});

test('keeps a product whose removal failed', async () => {
  await renderSavedItem();
  apiStub.setOffline(true);

  await removeSavedItem();

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(await screen.findByText(NAME)).toBeOnTheScreen();
});

test('shows the last list after an offline restart', async () => {
  const { services } = await renderSavedItem();
  screen.unmount();
  apiStub.setOffline(true);

  await renderWithProviders(<SavedProducts />, { services });

  expect(await screen.findByText(/^Offline — prices from/)).toBeOnTheScreen();
  expect(screen.getByText(NAME)).toBeOnTheScreen();
});

test("does not show another user's stored list", async () => {
  const { services } = await renderSavedItem();
  screen.unmount();
  apiStub.setOffline(true);
  useSessionStore.setState({ deviceId: '00000000-0000-4000-8000-0000000000d2' });

  await renderWithProviders(<SavedProducts />, { services });

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('shows a new price when the server reports a change', async () => {
  await renderSavedItem();
  SocketStub.getLatest().acceptSubscription();
  stubSavedItems([buildSavedProduct({ bestOffer: buildBestOffer({ priceCents: 8000 }) })]);

  await act(async () => SocketStub.getLatest().reportChange());

  expect(await screen.findByText('€80.00')).toBeOnTheScreen();
});

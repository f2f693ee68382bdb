import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildProductDetail, storeRecentProduct } from '@test/productFixtures';
import { renderWithProviders } from '@test/renderWithProviders';

import { RecentProductsRow } from './RecentProductsRow';
import { listRecentProducts } from './recentStorage';

beforeEach(async () => {
  await storeRecentProduct(buildProductDetail({ id: 'first', model: 'Cortez' }));
  await storeRecentProduct(buildProductDetail({ id: 'second', model: 'Blazer' }));
  await renderWithProviders(<RecentProductsRow />);
});

it('lists the most recently opened product first', async () => {
  expect(await screen.findByTestId('recent-products')).toHaveTextContent(/Blazer.*Cortez/);
});

it('clears the stored products', async () => {
  fireEvent.press(await screen.findByRole('button', { name: 'Clear recent products' }));
  await screen.findByText('Recent products cleared');

  expect(await listRecentProducts()).toEqual([]);
});

it('restores them in order on Undo', async () => {
  fireEvent.press(await screen.findByRole('button', { name: 'Clear recent products' }));
  const undoButton = await screen.findByRole('button', { name: 'Undo' });
  await waitFor(() => expect(screen.queryByTestId('recent-products')).not.toBeOnTheScreen());

  fireEvent.press(undoButton);

  expect(await screen.findByTestId('recent-products')).toHaveTextContent(/Blazer.*Cortez/);
});

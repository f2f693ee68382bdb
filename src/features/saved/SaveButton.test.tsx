import { screen, userEvent } from '@testing-library/react-native';

import { apiStub, buildErrorResponse } from '@test/apiStub';
import { PRODUCT_ID } from '@test/fixtures';
import { renderWithProviders } from '@test/renderWithProviders';
import { buildSavedProduct, stubSavedItems } from '@test/savedFixtures';

import { SaveButton } from './SaveButton';

async function pressSave() {
  stubSavedItems([]);
  await renderWithProviders(<SaveButton productId={PRODUCT_ID} sizeKey="42" />);
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
}

test('saves the product in the picked size', async () => {
  apiStub.on('post', '/saved-items', buildSavedProduct());

  await pressSave();
  await screen.findByText('Added to Saved');

  expect(apiStub.getRequests('post', '/saved-items')[0]?.body).toEqual({
    productId: PRODUCT_ID,
    sizeKey: '42',
  });
});

test('stays unsaved and says so when Saved is full', async () => {
  apiStub.on('post', '/saved-items', buildErrorResponse(409, 'saved_items_full'));

  await pressSave();

  expect(await screen.findByText('Saved is full (50). Remove one first.')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('offers to remove a product that is saved', async () => {
  stubSavedItems([buildSavedProduct()]);

  await renderWithProviders(<SaveButton productId={PRODUCT_ID} sizeKey={null} />);

  expect(await screen.findByRole('button', { name: 'Remove from Saved' })).toBeOnTheScreen();
});

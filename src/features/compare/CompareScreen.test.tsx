import { fireEvent, screen, within } from '@testing-library/react-native';

import { apiStub, buildErrorResponse } from '@test/apiStub';
import { buildPage, buildPricedProduct, PRODUCT_ID } from '@test/fixtures';
import { buildProductDetail } from '@test/productFixtures';
import { renderApp } from '@test/renderApp';

const SAMBA = {
  id: '00000000-0000-4000-8000-000000000002',
  brand: 'adidas',
  model: 'Samba OG',
  colourway: 'White',
};

function stubProducts(preferredSizeKeys: string[] | null = ['42']) {
  apiStub.on('get', '/products/{product_id}', ({ pathParameters }) =>
    pathParameters.product_id === SAMBA.id
      ? buildProductDetail({ ...SAMBA, preferredSizeKeys }, { Puntera: { '42': 9000 } })
      : buildProductDetail({ preferredSizeKeys }),
  );
  apiStub.on('get', '/products', buildPage([buildPricedProduct(), buildPricedProduct(SAMBA)]));
}

function openCompare(productId = '', otherProductId = '', size: string | null = '42') {
  return renderApp({
    initialUrl: `lowtop://compare?productId=${productId}&otherProductId=${otherProductId}`,
    preferences: { size },
  });
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

function getSlot(index: number) {
  return within(screen.getByTestId(`compare-slot-${index}`));
}

beforeEach(() => stubProducts());

test('names the product that is cheaper in the size', async () => {
  await openCompare(PRODUCT_ID, SAMBA.id);

  expect(await screen.findByText('Samba OG White is €4.95 cheaper in your size')).toBeOnTheScreen();
});

test('a screen reader hears which value is better', async () => {
  await openCompare(PRODUCT_ID, SAMBA.id);

  expect(
    await screen.findByLabelText('Samba OG White, €90.00, EU 42 · Puntera, better value'),
  ).toBeOnTheScreen();
});

test('a product chosen in the picker fills the empty slot', async () => {
  await openCompare(PRODUCT_ID);

  await pressButton('Add a product');
  await pressButton(/Samba OG White/);

  expect(await screen.findByRole('button', { name: 'Replace Samba OG White' })).toBeOnTheScreen();
});

test('the picker leaves out the product that is already compared', async () => {
  await openCompare(PRODUCT_ID);

  await pressButton('Add a product');

  const picker = within(await screen.findByTestId('product-picker'));
  await picker.findByText('Samba OG White');
  expect(picker.queryByText('Dunk Low White Black')).not.toBeOnTheScreen();
});

test('a failed search in the picker offers Retry, not "no results"', async () => {
  apiStub.on('get', '/products', buildErrorResponse(500, 'internal_error'));
  await openCompare(PRODUCT_ID);

  await pressButton('Add a product');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText(/No product found/)).not.toBeOnTheScreen();
});

test('Swap exchanges the columns', async () => {
  await openCompare(PRODUCT_ID, SAMBA.id);

  await pressButton('Swap sides');

  expect(await getSlot(0).findByText('Samba OG White')).toBeOnTheScreen();
});

test('Remove empties its slot', async () => {
  await openCompare(PRODUCT_ID, SAMBA.id);

  await pressButton('Remove Dunk Low White Black');

  expect(await getSlot(0).findByText('Add a product')).toBeOnTheScreen();
});

test('without a size, the size row asks for one', async () => {
  stubProducts(null);
  await openCompare(PRODUCT_ID, SAMBA.id, null);

  expect(await screen.findByRole('button', { name: 'Set my size' })).toBeOnTheScreen();
});

test('Retry loads a product whose request failed', async () => {
  apiStub.on('get', '/products/{product_id}', buildErrorResponse(500, 'internal_error'));
  await openCompare(PRODUCT_ID);
  await screen.findByText('Something went wrong');
  stubProducts();

  await pressButton('Retry');

  expect(await getSlot(0).findByText('Dunk Low White Black')).toBeOnTheScreen();
});

test('an unknown product says so', async () => {
  apiStub.on('get', '/products/{product_id}', buildErrorResponse(404, 'product_not_found'));
  await openCompare(PRODUCT_ID);

  expect(await screen.findByText('Product not found')).toBeOnTheScreen();
});

test('with no product, the screen explains what to do', async () => {
  await openCompare();

  expect(await screen.findByText('Torn between two?')).toBeOnTheScreen();
});

import { act, fireEvent, screen, within } from '@testing-library/react-native';

import type { Schemas } from '@/services/api/types';
import { apiStub, buildErrorResponse } from '@test/apiStub';
import { buildPage, PRODUCT_ID } from '@test/fixtures';
import { buildProductDetail } from '@test/productFixtures';
import { renderProductScreen } from '@test/renderProductScreen';
import { SocketStub } from '@test/socketStub';

const EU_42 = { preferences: { size: '42' } };

const COLOURWAYS: Schemas['Colourway'][] = [
  {
    id: PRODUCT_ID,
    colourway: 'White Black',
    imageUrl: null,
    priceCents: 9495,
    isConverted: false,
  },
  { id: 'sibling', colourway: 'Pine', imageUrl: null, priceCents: 11000, isConverted: true },
];

function stubProduct(...parameters: Parameters<typeof buildProductDetail>) {
  apiStub.on('get', '/products/{product_id}', buildProductDetail(...parameters));
}

const findBestPrice = async () => within(await screen.findByTestId('best-price'));
const pressRadio = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('radio', { name }));
const listShopNames = () =>
  screen
    .getAllByRole('button', { name: /^Buy at/ })
    .map(({ props }) => /at (.+) for/.exec(props.accessibilityLabel)?.[1]);

describe('opening', () => {
  it('paints the name from the route before the response', async () => {
    apiStub.on('get', '/products/{product_id}', () => new Promise(() => undefined));

    await renderProductScreen({
      preview: { brand: 'Nike', model: 'Cortez', colourway: 'Red', imageUrl: null },
    });

    expect(screen.getByRole('heading', { name: 'Cortez Red' })).toBeOnTheScreen();
  });

  it("shows the best price in the user's size", async () => {
    stubProduct({ preferredSizeKeys: ['42'] });

    await renderProductScreen({}, EU_42);

    expect(await screen.findByTestId('best-price')).toHaveTextContent(
      /Best price in EU 42.*€94.95Kerbside/,
    );
  });

  it("names a women's edition beside the brand", async () => {
    stubProduct({ gender: 'women', styleCode: 'DD1503-101' });

    await renderProductScreen();

    expect(await screen.findByText('Nike · Women · DD1503-101')).toBeOnTheScreen();
  });

  it('loads the product on Retry after a failure', async () => {
    await renderProductScreen();
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    stubProduct();

    fireEvent.press(retryButton);

    expect((await findBestPrice()).getByText('€89.95')).toBeOnTheScreen();
  });

  it('says that an unknown product was not found', async () => {
    apiStub.on('get', '/products/{product_id}', buildErrorResponse(404, 'product_not_found'));

    await renderProductScreen();

    expect(await screen.findByText("We couldn't find this product")).toBeOnTheScreen();
  });

  it('says the same of a malformed id', async () => {
    const errors = [{ field: 'path.product_id', message: 'Input should be a valid UUID' }];
    apiStub.on(
      'get',
      '/products/{product_id}',
      buildErrorResponse(422, 'validation_failed', { errors }),
    );

    await renderProductScreen({ productId: 'damaged' });

    expect(await screen.findByText("We couldn't find this product")).toBeOnTheScreen();
  });

  it('applies a live price change', async () => {
    stubProduct();
    await renderProductScreen();
    await findBestPrice();
    stubProduct({}, { Kerbside: { '42': 7000 } });

    await act(async () => SocketStub.getLatest().acceptSubscription());
    await act(async () => SocketStub.getLatest().reportChange());

    expect(await screen.findByRole('button', { name: 'Buy for €70.00' })).toBeOnTheScreen();
  });
});

describe('sizes', () => {
  it('hides the shops that have the picked size sold out', async () => {
    stubProduct();
    await renderProductScreen();

    await pressRadio(/^EU 43/);

    expect(listShopNames()).toEqual(['Norte Supply', 'Sole Yard']);
  });

  it('keeps the picked shoe when the system changes, and tells repeated labels apart', async () => {
    stubProduct();
    await renderProductScreen({ sizeKey: '40' });

    await pressRadio('UK');

    expect(screen.getByRole('radio', { name: 'UK 6 (EU 40), €91.95' })).toBeChecked();
  });

  it('offers the neighbouring sizes of one that is sold out everywhere', async () => {
    stubProduct({ preferredSizeKeys: ['41'] });
    await renderProductScreen({}, { preferences: { size: '41' } });
    expect(await screen.findByTestId('unavailable')).toHaveTextContent(
      /Sold out everywhere in EU 41.*EU 40 · €91.95/,
    );

    fireEvent.press(screen.getByRole('button', { name: 'EU 42 · €94.95' }));

    expect((await findBestPrice()).getByText('Best price in EU 42')).toBeOnTheScreen();
  });

  it("names the scanned size, with the user's own one tap away", async () => {
    stubProduct({ preferredSizeKeys: ['42'] });
    await renderProductScreen({ sizeKey: '43', isScanned: true }, EU_42);
    expect(await screen.findByText('The box you scanned is EU 43')).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('button', { name: 'Show my EU 42' }));

    expect((await findBestPrice()).getByText('Best price in EU 42')).toBeOnTheScreen();
  });

  it("says that a children's shoe is not priced in an adult's size", async () => {
    stubProduct({ gender: 'kids', preferredSizeKeys: [] });

    await renderProductScreen({}, EU_42);

    expect(
      await screen.findByText('These prices are for any size, not for your EU 42.'),
    ).toBeOnTheScreen();
  });

  it("names a men's US size as such for a user with a women's size", async () => {
    stubProduct({ preferredSizeKeys: ['39'] });

    await renderProductScreen(
      {},
      { preferences: { sizeSystem: 'US', size: '8', sizeGender: 'women' } },
    );

    expect(await screen.findByText("Best price in men's US 6.5")).toBeOnTheScreen();
  });

  it('says when the product does not have the size of its link', async () => {
    stubProduct();

    await renderProductScreen({ sizeKey: '48' });

    expect(await screen.findByText(/^No shop lists EU 48/)).toBeOnTheScreen();
  });
});

describe('shops', () => {
  it('opens the link of the picked size', async () => {
    stubProduct();
    const { services } = await renderProductScreen({ sizeKey: '43' });
    const open = jest.spyOn(services.shopBrowser, 'open');
    const buyButton = await screen.findByRole('button', { name: 'Buy for €102.00' });

    await act(async () => fireEvent.press(buyButton));

    expect(open).toHaveBeenCalledWith('http://127.0.0.1/norte-supply?size=43');
  });

  it("shows a converted pre-order beside the shop's own price", async () => {
    const product = buildProductDetail({}, { Kerbside: { '42': 10410 } });
    const changes = {
      shopCurrency: 'GBP',
      shopPriceCents: 8900,
      isPreorder: true,
      deliveryCents: null,
    };
    apiStub.on('get', '/products/{product_id}', {
      ...product,
      offers: product.offers.map((offer) => ({ ...offer, ...changes })),
    });

    await renderProductScreen();

    expect(await screen.findByTestId('shop-row')).toHaveTextContent(
      /≈ €104.10Delivery not publishedPre-order.*£89.00/,
    );
  });

  it('never calls a price without an exchange rate the best', async () => {
    const { anySize } = buildProductDetail();
    stubProduct({ anySize: { ...anySize, bestPriceCents: null } });

    await renderProductScreen();

    expect((await findBestPrice()).getByText("Price in the shop's currency")).toBeOnTheScreen();
  });

  it("lists a shop's price in every size when its row is pressed", async () => {
    stubProduct();
    await renderProductScreen();

    fireEvent.press(await screen.findByText(/^EU 40, 43/));

    expect(screen.getAllByTestId('shop-row')[1]).toHaveTextContent(/EU 40€99.00EU 41Sold out/);
  });

  it('shows the shops beyond the first five on request', async () => {
    stubProduct({}, Object.fromEntries([...'ABCDEFG'].map((name) => [name, { '42': 9000 }])));
    await renderProductScreen();

    fireEvent.press(await screen.findByRole('button', { name: 'Show all 7 shops' }));

    expect(listShopNames()).toHaveLength(7);
  });

  it('shares the price and a link to the picked size', async () => {
    stubProduct();
    const { services } = await renderProductScreen({ sizeKey: '42' });

    fireEvent.press(await screen.findByRole('button', { name: 'Share' }));

    expect(services.system.sharedMessages).toEqual([
      `Nike Dunk Low White Black, EU 42: €94.95 at Kerbside\nlowtop://product/${PRODUCT_ID}?sizeKey=42`,
    ]);
  });
});

describe('colourways', () => {
  it('prices them in the picked size', async () => {
    stubProduct({ colourways: COLOURWAYS });
    apiStub.on('get', '/products/{product_id}/colourways', ({ query }) =>
      buildPage(
        COLOURWAYS.map((colourway) => ({ ...colourway, priceCents: Number(query.sizeKey) * 100 })),
      ),
    );
    await renderProductScreen();

    await pressRadio(/^EU 43/);

    expect(await screen.findByRole('radio', { name: 'Pine, ≈ €43.00' })).toBeOnTheScreen();
  });

  it('keeps the picked size in another colourway', async () => {
    stubProduct({ colourways: COLOURWAYS });
    await renderProductScreen();
    await pressRadio(/^EU 43/);
    stubProduct({ id: 'sibling', colourway: 'Pine' }, { Kerbside: { '42': 11000, '43': 12000 } });

    await pressRadio(/^Pine/);

    expect(await screen.findByRole('button', { name: 'Buy for €120.00' })).toBeOnTheScreen();
  });

  it('leads back when the other colourway cannot be loaded', async () => {
    stubProduct({ colourways: COLOURWAYS });
    await renderProductScreen();
    await findBestPrice();
    apiStub.setOffline(true);
    await pressRadio(/^Pine/);

    fireEvent.press(await screen.findByRole('button', { name: 'Back to White Black' }));

    expect((await findBestPrice()).getByText('€89.95')).toBeOnTheScreen();
  });
});

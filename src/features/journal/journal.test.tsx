import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiStub, buildErrorResponse } from '@test/apiStub';
import { buildArticle, buildSpan } from '@test/contentFixtures';
import { buildPage, buildPricedProduct } from '@test/fixtures';
import { renderApp } from '@test/renderApp';
import { renderWithProviders } from '@test/renderWithProviders';

import { ArticleBlock } from './ArticleBlock';
import type { Block } from './useArticles';

const LINK_URL = 'http://127.0.0.1/guide';
const linkBlock: Block = { type: 'paragraph', spans: [buildSpan('the guide', LINK_URL)] };

test('an article opens from the list', async () => {
  const article = buildArticle([{ type: 'heading', spans: [buildSpan('Thirds')] }]);
  apiStub.on('get', '/articles', buildPage([article]));
  apiStub.on('get', '/articles/{slug}', article);
  await renderApp({ initialUrl: 'lowtop://journal' });

  fireEvent.press(await screen.findByText('Sizes explained'));

  expect(await screen.findByRole('heading', { name: 'Thirds' })).toBeOnTheScreen();
});

test('a withdrawn article leads to the journal', async () => {
  apiStub.on('get', '/articles', buildPage([]));
  apiStub.on('get', '/articles/{slug}', buildErrorResponse(404, 'article_not_found'));
  await renderApp({ initialUrl: 'lowtop://journal/sizes' });

  fireEvent.press(await screen.findByRole('button', { name: 'Open the journal' }));

  expect(await screen.findByText('Nothing to read yet')).toBeOnTheScreen();
});

test('a link opens in the browser', async () => {
  const { services } = await renderWithProviders(<ArticleBlock block={linkBlock} />);
  const open = jest.spyOn(services.shopBrowser, 'open').mockResolvedValue('returned');

  fireEvent.press(screen.getByRole('link', { name: 'the guide' }));

  await waitFor(() => expect(open).toHaveBeenCalledWith(LINK_URL));
});

test('a link that fails to open says so', async () => {
  const { services } = await renderWithProviders(<ArticleBlock block={linkBlock} />);
  services.shopBrowser.setFailing(true);

  fireEvent.press(screen.getByRole('link', { name: 'the guide' }));

  expect(await screen.findByText('That page could not be opened')).toBeOnTheScreen();
});

test.each([
  [{}, '€94.95'],
  [{ bestOffer: null, isSizeApplied: true }, 'No offers in your size'],
])('the card of a product with %j reads "%s"', async (overrides, expected) => {
  const product = buildPricedProduct(overrides);
  await renderWithProviders(<ArticleBlock block={{ type: 'product', product }} />);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

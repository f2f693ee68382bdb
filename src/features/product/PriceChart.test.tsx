import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { apiStub } from '@test/apiStub';
import { buildProductDetail } from '@test/productFixtures';
import { renderProductScreen } from '@test/renderProductScreen';
import { renderWithProviders } from '@test/renderWithProviders';

import { buildStepPaths } from './chartGeometry';
import { PriceChart } from './PriceChart';
import * as shopRowModule from './ShopRow';

const scrubTo = (x: number) =>
  act(async () => fireGestureHandler(getByGestureTestId('price-chart-pan'), [{ x }]));

it('draws a day without an offer as a gap', () => {
  const scale = { width: 30, height: 144, dayCount: 3, lowCents: 100, highCents: 200 };

  expect(buildStepPaths(scale, [200, null, 100]).line).toBe('M0.0 22.0H10.0M20.0 122.0H30.0');
});

it.each([
  [0, '9 Jan · €110.00'],
  [150, '10 Jan · No offer'],
  [999, 'Today · €95.00'],
])('scrubbing to x=%d shows "%s"', async (x, expectedText) => {
  await renderWithProviders(
    <PriceChart series={[{ prices: [11000, null, 9500] }]} startDate="2027-01-09" currency="EUR" />,
  );

  await scrubTo(x);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('steps back a week for a screen reader', async () => {
  const { prices } = buildProductDetail().anySize.history;
  await renderWithProviders(
    <PriceChart series={[{ prices }]} startDate="2026-10-14" currency="EUR" />,
  );

  fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(await screen.findByText('4 Jan · €89.95')).toBeOnTheScreen();
});

it('renders no shop row while it is scrubbed', async () => {
  const shopRow = jest.spyOn(shopRowModule, 'ShopRow');
  apiStub.on('get', '/products/{product_id}', buildProductDetail());
  await renderProductScreen();
  await screen.findByRole('slider');
  await act(async () => undefined);
  const renderCount = shopRow.mock.calls.length;

  await scrubTo(0);
  await screen.findByText('14 Oct · €99.95');

  expect(renderCount).toBeGreaterThan(0);
  expect(shopRow).toHaveBeenCalledTimes(renderCount);
});

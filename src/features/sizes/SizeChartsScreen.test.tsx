import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';

import type { StackParamList } from '@/navigation/routes';
import { apiStub } from '@test/apiStub';
import { buildPage, buildSizeLabels } from '@test/fixtures';
import type { LaunchOptions } from '@test/prepareLaunch';
import { NIKE_SIZES } from '@test/productFixtures';
import { renderWithProviders } from '@test/renderWithProviders';

import { SizeChartsScreen } from './SizeChartsScreen';
import type { SizeChart } from './useSizeCharts';

const Stack = createNativeStackNavigator<StackParamList>();
const PUMA_41 = buildSizeLabels({ key: '41', sizeEU: '41' });
const PUMA_42 = buildSizeLabels({ sizeUS: '9', sizeUK: '8', cm: '27' });
const OWN_ROW_LABEL = 'EU 42, US 8.5, UK 7.5, cm 26.5, Your size';

function buildChart(
  brand: string,
  gender: SizeChart['gender'],
  rows: SizeChart['rows'],
): SizeChart {
  const id = `${brand.toLowerCase()}:${gender}`;
  return { id, brand, gender, rows, isClothing: false, isGeneric: false, preferredKeys: ['42'] };
}

function renderScreen(options: LaunchOptions = { preferences: { size: '42' } }) {
  return renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SizeCharts" component={SizeChartsScreen} />
    </Stack.Navigator>,
    options,
  );
}

const pressRadio = async (name: string) =>
  fireEvent.press(await screen.findByRole('radio', { name }));

beforeEach(() => {
  const charts = [
    buildChart('Nike', 'men', NIKE_SIZES),
    buildChart('Nike', 'women', [buildSizeLabels({ sizeUS: '10' })]),
    buildChart('Puma', 'men', [PUMA_41, PUMA_42]),
  ];
  apiStub.on('get', '/size-charts', buildPage(charts));
});

it("marks the user's row", async () => {
  await renderScreen();

  expect(await screen.findByLabelText(OWN_ROW_LABEL)).toBeOnTheScreen();
});

it.each([
  ['Puma', /^EU 42, US 9,/],
  ['Women', /^EU 42, US 10,/],
])('shows the chart of %s when it is chosen', async (name, expectedRow) => {
  await renderScreen();

  await pressRadio(name);

  expect(screen.getByLabelText(expectedRow)).toBeOnTheScreen();
});

it("converts the user's size to another brand, by number and by length", async () => {
  const conversion = { source: buildSizeLabels(), matches: [PUMA_42], lengthMatches: [PUMA_41] };
  apiStub.on('get', '/size-charts/conversion', conversion);
  await renderScreen();

  await pressRadio('Convert');

  expect(await screen.findByText(/try EU 41 in Puma/)).toBeOnTheScreen();
  expect(screen.getByTestId('conversion')).toHaveTextContent(/EU42US9UK8/);
});

it('shows the charts offline after a restart', async () => {
  const { services } = await renderScreen();
  await screen.findByLabelText(OWN_ROW_LABEL);
  screen.unmount();
  apiStub.setOffline(true);

  await renderScreen({ services });

  expect(await screen.findByLabelText(OWN_ROW_LABEL)).toBeOnTheScreen();
});

it('explains how to measure without a connection', async () => {
  apiStub.setOffline(true);
  await renderScreen();
  await screen.findByText("You're offline");

  await pressRadio('Measure');

  expect(screen.getByText('Stand on a sheet of paper')).toBeOnTheScreen();
});

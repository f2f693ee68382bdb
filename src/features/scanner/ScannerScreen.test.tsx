import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { apiStub, buildErrorResponse } from '@test/apiStub';
import { buildProductSummary, PRODUCT_ID } from '@test/fixtures';
import { resumeApp } from '@test/phone';
import { renderApp } from '@test/renderApp';

// The native view becomes a plain one, whose props receive the camera's events.
jest.mock('expo-camera', () => ({ CameraView: jest.requireActual('react-native').View }));

const BARCODE = '197597036953';

const pressButton = async (name: string) =>
  userEvent.press(await screen.findByRole('button', { name }));
const getLookups = () => apiStub.getRequests('get', '/barcodes/{code}');
const openScanner = (options: Parameters<typeof renderApp>[0] = {}) =>
  renderApp({ initialUrl: 'lowtop://scan', ...options });

async function scanCode(code: string, eventCount = 1) {
  const camera = await screen.findByTestId('camera');
  await act(async () => {
    for (let index = 0; index < eventCount; index += 1)
      camera.props.onBarcodeScanned({ data: code });
  });
}

async function submitTypedCode(code: string) {
  await pressButton('Type a barcode or style code');
  fireEvent.changeText(await screen.findByLabelText('Barcode or style code'), code);
  await pressButton('Find product');
}

const waitForProductRequest = () =>
  waitFor(() =>
    expect(apiStub.getRequests('get', '/products/{product_id}')[0]?.path).toBe(
      `/products/${PRODUCT_ID}`,
    ),
  );

beforeEach(() => {
  apiStub.on('get', '/barcodes/{code}', {
    productId: PRODUCT_ID,
    size: '42',
    product: buildProductSummary(),
  });
});

test('opens the product of a known barcode', async () => {
  await openScanner();

  await scanCode(BARCODE);

  await waitForProductRequest();
});

test('confirms a match with a haptic', async () => {
  const { services } = await openScanner();

  await scanCode(BARCODE);

  await waitFor(() => expect(services.haptics.played).toEqual(['success']));
});

test('looks up a flood of camera events once', async () => {
  await openScanner();

  await scanCode(BARCODE, 20);
  await waitForProductRequest();

  expect(getLookups()).toHaveLength(1);
});

test('releases the camera and the torch while the product is open', async () => {
  await openScanner();
  await pressButton('Turn the torch on');
  expect(screen.getByTestId('camera')).toHaveProp('enableTorch', true);

  await scanCode(BARCODE);
  await waitForProductRequest();

  expect(screen.queryByTestId('camera', { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test('says that a code with a wrong check digit is not readable', async () => {
  apiStub.on('get', '/barcodes/{code}', buildErrorResponse(422, 'barcode_invalid'));
  await openScanner();

  await scanCode('197597036954');

  expect(await screen.findByText('Code not readable')).toBeOnTheScreen();
});

test('searches by the title of an unknown barcode', async () => {
  apiStub.on(
    'get',
    '/barcodes/{code}',
    buildErrorResponse(404, 'barcode_not_found', { title: 'Air Max 97' }),
  );
  await openScanner();
  await scanCode(BARCODE);

  await pressButton('Search by name');

  expect(await screen.findByRole('searchbox')).toHaveDisplayValue('Air Max 97');
});

test('retries a scan that failed offline', async () => {
  await openScanner();
  apiStub.setOffline(true);
  await scanCode(BARCODE);
  await screen.findByText("You're offline");
  apiStub.setOffline(false);

  await pressButton('Retry');

  await waitForProductRequest();
});

test('accepts a typed barcode with spaces when the camera is denied', async () => {
  await openScanner({ cameraPermission: 'denied' });

  await submitTypedCode('1 97597 03695 3');

  await waitFor(() => expect(getLookups()[0]?.pathParameters).toEqual({ code: BARCODE }));
});

test('keeps a typed barcode of the wrong length beside its error', async () => {
  await openScanner();

  await submitTypedCode('19759703695');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^Code not readable/);
  expect(screen.getByLabelText('Barcode or style code')).toHaveDisplayValue('19759703695');
});

test('searches for a typed style code', async () => {
  await openScanner();

  await submitTypedCode('CW2288-111');

  expect(await screen.findByRole('searchbox')).toHaveDisplayValue('CW2288-111');
});

test('starts the camera after permission is granted in Settings', async () => {
  const { services } = await openScanner({ cameraPermission: 'denied' });
  await pressButton('Open Settings');

  services.camera.setPermission('granted');
  await resumeApp();

  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test('explains a camera that fails to start', async () => {
  await openScanner();

  fireEvent(await screen.findByTestId('camera'), 'mountError');

  expect(screen.getByText("The camera didn't start")).toBeOnTheScreen();
});

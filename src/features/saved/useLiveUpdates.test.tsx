import { act, screen } from '@testing-library/react-native';

import { setAppState } from '@test/phone';
import { renderWithProviders } from '@test/renderWithProviders';
import { SocketStub } from '@test/socketStub';

import { useLiveUpdates } from './useLiveUpdates';

function Subscriber() {
  useLiveUpdates(['a'], () => undefined);
  return null;
}

const listSocketStates = () =>
  SocketStub.instances.map((socket) => (socket.isClosed ? 'closed' : 'open'));

test('closes the socket in the background', async () => {
  await renderWithProviders(<Subscriber />);

  await setAppState('background');

  expect(listSocketStates()).toEqual(['closed']);
});

test('opens a new socket in the foreground', async () => {
  await renderWithProviders(<Subscriber />);
  await setAppState('background');

  await setAppState('active');

  expect(listSocketStates()).toEqual(['closed', 'open']);
});

test('replaces the socket when the network returns', async () => {
  const { services } = await renderWithProviders(<Subscriber />);

  await act(async () => services.network.setOnline(true));

  expect(listSocketStates()).toEqual(['closed', 'open']);
});

test('closes the socket on unmount', async () => {
  await renderWithProviders(<Subscriber />);

  screen.unmount();

  expect(listSocketStates()).toEqual(['closed']);
});

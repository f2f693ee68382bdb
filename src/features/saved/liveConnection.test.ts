import { SocketStub } from '@test/socketStub';

import { openLiveConnection } from './liveConnection';

const MAX_RECONNECT_DELAY_MS = 30_000;

function openSubscribedConnection() {
  const onChange = jest.fn();
  const connection = openLiveConnection('https://api.lowtop.example', ['a', 'b'], onChange);
  const socket = SocketStub.getLatest();
  socket.acceptSubscription();
  return { connection, onChange, socket };
}

jest.useFakeTimers();

test('subscribes to the products over TLS', () => {
  const { socket } = openSubscribedConnection();

  expect(socket).toMatchObject({
    url: 'wss://api.lowtop.example/live',
    sentMessages: [{ productIds: ['a', 'b'] }],
  });
});

test('does not report the first confirmation as a change', () => {
  const { onChange } = openSubscribedConnection();

  expect(onChange).not.toHaveBeenCalled();
});

test('reports a possible change after reconnecting', () => {
  const { onChange, socket } = openSubscribedConnection();

  socket.onclose?.();
  jest.advanceTimersByTime(MAX_RECONNECT_DELAY_MS);
  SocketStub.getLatest().acceptSubscription();

  expect(SocketStub.instances).toHaveLength(2);
  expect(onChange).toHaveBeenCalledTimes(1);
});

test('stops reconnecting once closed', () => {
  const { connection, socket } = openSubscribedConnection();
  socket.onclose?.();

  connection.close();
  jest.advanceTimersByTime(MAX_RECONNECT_DELAY_MS);

  expect(SocketStub.instances).toHaveLength(1);
});

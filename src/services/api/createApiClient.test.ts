import axios from 'axios';
import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createApiClient } from './createApiClient';

axios.defaults.adapter = 'http';

let server: Server;

/** A client of a real loopback server, so that errors are the ones that axios really raises. */
async function createLoopbackClient(handleRequest: RequestListener) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return createApiClient(`http://127.0.0.1:${port}`, () => ({ 'X-Device-Id': 'device-1' }));
}

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

test('escapes path parameters', async () => {
  const api = await createLoopbackClient((request, response) =>
    response.end(JSON.stringify(request.url)),
  );

  expect(await api.get('/barcodes/{code}', { path: { code: '../a?b' } })).toBe(
    '/barcodes/..%2Fa%3Fb',
  );
});

test('sends the session headers', async () => {
  const api = await createLoopbackClient((request, response) =>
    response.end(JSON.stringify(request.headers)),
  );

  expect(await api.get('/health')).toMatchObject({ 'x-device-id': 'device-1' });
});

test.each([
  [409, '{"code":"saved_items_full"}', { kind: 'rejected', code: 'saved_items_full' }],
  [502, '<h1>Bad gateway</h1>', { kind: 'server' }],
  [200, '<h1>Log in to this Wi-Fi</h1>', { kind: 'offline' }],
])('classifies status %d with the body %s', async (status, body, expectedError) => {
  const api = await createLoopbackClient((_request, response) =>
    response.writeHead(status).end(body),
  );

  await expect(api.get('/health')).rejects.toMatchObject(expectedError);
});

test('classifies a dropped connection as offline', async () => {
  const api = await createLoopbackClient((request) => request.socket.destroy());

  await expect(api.get('/health')).rejects.toMatchObject({ kind: 'offline' });
});

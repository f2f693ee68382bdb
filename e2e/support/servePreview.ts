import express from 'express';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { EXPO_ENVIRONMENT } from '../../dev/scripts/expoEnvironment';
import { REPOSITORY_ROOT } from '../../dev/scripts/serverProcess';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dev/dist');

/** Global setup: exports and serves the browser preview, unless E2E_APP_URL names a running one. */
export default async function servePreview() {
  if (process.env.E2E_APP_URL) {
    return undefined;
  }
  execFileSync('npx', ['expo', 'export', '--platform', 'web', '--output-dir', 'dist', 'dev'], {
    cwd: REPOSITORY_ROOT,
    env: { ...process.env, ...EXPO_ENVIRONMENT },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const server = express().use(express.static(OUTPUT_DIRECTORY)).listen(0, '127.0.0.1');
  await once(server, 'listening');
  process.env.E2E_APP_URL = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return () => {
    server.close();
    server.closeAllConnections();
  };
}

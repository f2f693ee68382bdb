import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';

import { PYTHON_PATH } from './serverProcess';

const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install --retries 1 -r server/requirements.txt';

export function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

export function checkServerPackages(): void {
  if (spawnSync(PYTHON_PATH, ['-c', 'import fastapi, psycopg, uvicorn']).status !== 0) {
    exitWithError(`The server's packages are missing. Run: ${INSTALL_COMMAND}`);
  }
}

/** `ports` maps the name of an environment variable to its port. */
export async function checkPortsAreFree(ports: Record<string, number>): Promise<void> {
  for (const [variableName, port] of Object.entries(ports)) {
    const server = createServer();
    try {
      await once(server.listen(port, '127.0.0.1'), 'listening');
    } catch {
      exitWithError(`Port ${port} is unavailable: stop its process, or set ${variableName}.`);
    }
    await once(server.close(), 'close');
  }
}

export function getLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  return (
    process.env.LAN_ADDRESS ??
    lanInterface?.address ??
    exitWithError("No network address found: join the phone's Wi-Fi, or set LAN_ADDRESS.")
  );
}

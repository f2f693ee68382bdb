import { concurrently } from 'concurrently';
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { EXPO_ENVIRONMENT } from './expoEnvironment';
import { PORTS } from './ports';
import { checkPortsAreFree, checkServerPackages, getLanAddress } from './prerequisites';
import { getServerEnvironment, PYTHON_PATH, REPOSITORY_ROOT, STAFF_EMAIL } from './serverProcess';
import { startStandIn } from '../stand-in/server';

const CACHE_DIRECTORY = path.join(REPOSITORY_ROOT, '.cache');

/** Returns this clone's key, which is stored so that sign-ins survive a restart. */
function loadSecretKey(): string {
  const keyPath = path.join(CACHE_DIRECTORY, 'dev-secret-key');
  if (!existsSync(keyPath)) {
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    writeFileSync(keyPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(keyPath, 'utf8');
}

/** Creates, migrates and seeds the database. On failure the child has printed the remedy. */
async function prepareDatabase(env: NodeJS.ProcessEnv, shouldReset: boolean): Promise<void> {
  const commandArguments = ['-m', 'dev.server', 'prepare', ...(shouldReset ? ['--reset'] : [])];
  const child = spawn(PYTHON_PATH, commandArguments, { env, stdio: 'inherit' });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) {
    process.exit(1);
  }
}

async function runDevelopmentStack(): Promise<void> {
  const { values: options } = parseArgs({
    options: { lan: { type: 'boolean' }, reset: { type: 'boolean', default: false } },
  });
  process.chdir(REPOSITORY_ROOT);
  checkServerPackages();
  await checkPortsAreFree(PORTS);

  const lanAddress = options.lan ? getLanAddress() : undefined;
  const host = lanAddress ?? '127.0.0.1';
  const apiUrl = `http://${host}:${PORTS.API_PORT}`;
  const standIn = await startStandIn({
    httpPort: PORTS.STAND_IN_PORT,
    smtpPort: PORTS.SMTP_PORT,
    lanAddress,
  });
  const serverEnvironment = {
    ...getServerEnvironment(standIn, loadSecretKey()),
    PUBLIC_URL: apiUrl,
    UPLOAD_DIRECTORY: path.join(CACHE_DIRECTORY, 'uploads'),
  };
  await prepareDatabase(serverEnvironment, options.reset);

  console.log(`
  App (browser preview)  http://localhost:${PORTS.EXPO_PORT}
  API                    ${apiUrl}
  Staff console          ${apiUrl}/admin (sign in as ${STAFF_EMAIL})
  Stand-in shops         ${standIn.url}
  Mail inbox             ${standIn.url}/mail

  Set an alert in the app, then run \`npm run dev:change\`. Ctrl-C stops everything.
`);

  const python = path.relative(REPOSITORY_ROOT, PYTHON_PATH);
  const bindAddress = options.lan ? '0.0.0.0' : host;
  const { result } = concurrently(
    [
      {
        command: `exec ${python} -m dev.server serve --host ${bindAddress} --port ${PORTS.API_PORT}`,
        env: serverEnvironment,
      },
      { command: `exec ${python} -m dev.server worker`, env: serverEnvironment },
      {
        command: `exec expo start dev --dev-client --port ${PORTS.EXPO_PORT} ${options.lan ? '--lan' : '--localhost'}`,
        env: {
          ...EXPO_ENVIRONMENT,
          REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
          EXPO_PUBLIC_API_URL: apiUrl,
          EXPO_PUBLIC_STAND_IN_URL: standIn.url,
        },
      },
    ],
    // Raw mode gives Expo the terminal, for its QR code and shortcuts.
    { raw: true, killOthersOn: ['success', 'failure'], successCondition: 'first' },
  );
  await result.catch(() => (process.exitCode = 1));
  await standIn.close();
}

void runDevelopmentStack();

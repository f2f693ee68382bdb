import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import {
  getServerEnvironment,
  PYTHON_PATH,
  REPOSITORY_ROOT,
} from '../../dev/scripts/serverProcess';
import type { StandIn } from '../../dev/stand-in/server';

export type ApiProcess = ReturnType<typeof startApiProcess>;

/** Starts the real API for one worker. dev/server/e2e.py describes the protocol. */
export function startApiProcess(standIn: StandIn, now: string) {
  const child = spawn(PYTHON_PATH, ['-m', 'dev.server', 'serve-tests', now], {
    cwd: REPOSITORY_ROOT,
    env: getServerEnvironment(standIn, randomBytes(32).toString('hex')),
  });
  const closed = once(child, 'close');
  const outputLines = createInterface(child.stdout)[Symbol.asyncIterator]();
  let log = '';
  child.stderr.on('data', (chunk) => (log += chunk));
  child.stdin.on('error', (error) => (log += `${error.message}\n`));

  return {
    /** Restarts the API on a fresh copy of the demo data, and returns its URL. */
    async restart(): Promise<string> {
      child.stdin.write('\n');
      const { value: url, done } = await outputLines.next();
      if (done) {
        await closed;
        throw new Error(`The API process exited:\n${log}`);
      }
      log = '';
      return url;
    },
    /** Returns what the API logged since the last restart. */
    getLog: () => log,
    async stop(): Promise<void> {
      child.stdin.end();
      await closed;
    },
  };
}

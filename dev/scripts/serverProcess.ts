import path from 'node:path';

import type { StandIn } from '../stand-in/server';

export const REPOSITORY_ROOT = path.join(__dirname, '../..');
export const PYTHON_PATH = path.join(REPOSITORY_ROOT, 'server/.venv/bin/python');
export const STAFF_EMAIL = 'staff@lowtop.example';

const DEFAULT_DATABASE_URL = 'postgresql://lowtop:lowtop@127.0.0.1:5432/lowtop';

/** Returns the environment in which `python -m dev.server` runs from `REPOSITORY_ROOT`. */
export function getServerEnvironment(standIn: StandIn, secretKey: string): NodeJS.ProcessEnv {
  return {
    ...process.env,
    ...standIn.environment,
    DATABASE_URL: process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
    SECRET_KEY: secretKey,
    STAFF_EMAILS: STAFF_EMAIL,
    PYTHONPATH: path.join(REPOSITORY_ROOT, 'server'),
  };
}

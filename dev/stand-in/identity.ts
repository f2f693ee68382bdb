import { Router } from 'express';

import type { StandInContext } from './context';

/** The identity provider, mounted at /identity. */
export function createIdentityRouter(_context: StandInContext): Router {
  return Router();
}

/** Returns the server settings that point at this provider. */
export function getIdentityEnvironment(_standInUrl: string): Record<string, string> {
  return {};
}

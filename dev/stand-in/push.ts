import { Router } from 'express';

import type { StandInContext } from './context';

/** The push gateway, mounted at /push. */
export function createPushRouter(context: StandInContext): Router {
  const router = Router();
  let messages: unknown[] = [];
  context.onReset(() => {
    messages = [];
  });

  router.post('/send', (request, response) => {
    messages.push(request.body);
    response.status(202).json({});
  });
  router.get('/messages', (_request, response) => {
    response.json(messages);
  });
  return router;
}

/** Returns the server settings that point at this gateway. */
export function getPushEnvironment(standInUrl: string): Record<string, string> {
  return { PUSH_GATEWAY_URL: `${standInUrl}/push/send` };
}

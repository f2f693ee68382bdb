import { Router } from 'express';

import type { StandInContext } from './context';

/** What the server posts to PUSH_GATEWAY_URL. */
export interface GatewayMessage {
  id: string;
  tokens: string[];
  title: string;
  body: string;
  data: { url: string };
}

/** The push gateway, mounted at /push. Phones poll /receive instead of using APNs or FCM. */
export function createPushRouter(context: StandInContext): Router {
  const router = Router();
  let messages: GatewayMessage[] = [];
  const unreadMessages = new Map<string, GatewayMessage[]>();
  context.onReset(() => {
    messages = [];
    unreadMessages.clear();
  });

  router.post('/send', (request, response) => {
    const message: GatewayMessage = request.body;
    messages.push(message);
    for (const token of message.tokens) {
      unreadMessages.set(token, [...(unreadMessages.get(token) ?? []), message]);
    }
    response.status(202).json({});
  });
  router.get('/messages', (_request, response) => {
    response.json(messages);
  });
  router.post('/receive/:token', ({ params: { token } }, response) => {
    response.json(unreadMessages.get(token) ?? []);
    unreadMessages.delete(token);
  });
  return router;
}

/** Returns the server settings that point at this gateway. */
export function getPushEnvironment(standInUrl: string): Record<string, string> {
  return { PUSH_GATEWAY_URL: `${standInUrl}/push/send` };
}

import express, { type ErrorRequestHandler } from 'express';
import { EventEmitter, once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { z } from 'zod';

import { createArtworkRouter } from './artwork';
import { getMadridDay } from './calendar';
import { findProduct } from './catalog/products';
import { STYLE_CODES } from './catalog/scenarios';
import type { StandInContext } from './context';
import { createIdentityRouter, getIdentityEnvironment } from './identity';
import { renderIllustration } from './illustrations/render';
import { renderIndexPage } from './indexPage';
import { createMailService } from './mail';
import { createPushRouter, getPushEnvironment } from './push';
import { renderRates } from './rates';
import { createShopsRouter } from './shops/router';

export interface StandInOptions {
  /** 0, the default, selects a free port. */
  httpPort?: number;
  smtpPort?: number;
  /** When set, HTTP binds every interface and links use this address. SMTP stays on loopback. */
  lanAddress?: string;
  getNow?: () => Date;
}

export interface StandIn {
  url: string;
  /** The server settings that point at this stand-in. */
  environment: Record<string, string>;
  /** Discards offer changes, mail and push messages. */
  reset: () => void;
  close: () => Promise<void>;
}

const LOOPBACK_ADDRESS = '127.0.0.1';

const handleValidationError: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof z.ZodError) {
    response.status(400).type('text').send(z.prettifyError(error));
    return;
  }
  next(error);
};

function createApp(context: StandInContext, mailRouter: express.Router) {
  const app = express();
  // The browser preview runs on another port and fetches images and push messages.
  app.use((_request, response, next) => {
    response.set({ 'Access-Control-Allow-Origin': '*', 'Access-Control-Allow-Headers': '*' });
    next();
  });
  app.use(express.json(), express.urlencoded());
  app.get('/', (_request, response) => {
    response.send(renderIndexPage());
  });
  app.get('/rates.xml', (_request, response) => {
    response.type('xml').send(renderRates(context.getToday()));
  });
  app.get('/images/:styleCode.svg', (request, response) => {
    const product = findProduct(request.params.styleCode);
    if (!product || product.styleCode === STYLE_CODES.deadImage) {
      response.sendStatus(404);
      return;
    }
    response.type('svg').set('Cache-Control', 'max-age=86400');
    response.send(renderIllustration(product.silhouette, product.colourway));
  });
  app.use(createShopsRouter(context));
  app.use('/artwork', createArtworkRouter());
  app.use('/mail', mailRouter);
  app.use('/push', createPushRouter(context));
  app.use('/identity', createIdentityRouter(context));
  app.use(handleValidationError);
  return app;
}

/** Starts the external services: shops, exchange rates, SMTP, push gateway and identity provider. */
export async function startStandIn(options: StandInOptions = {}): Promise<StandIn> {
  const { httpPort = 0, smtpPort = 0, lanAddress, getNow = () => new Date() } = options;
  const httpServer = createServer().listen(httpPort, lanAddress ? '0.0.0.0' : LOOPBACK_ADDRESS);
  await once(httpServer, 'listening');

  const events = new EventEmitter();
  const url = `http://${lanAddress ?? LOOPBACK_ADDRESS}:${(httpServer.address() as AddressInfo).port}`;
  const context: StandInContext = {
    publicUrl: url,
    getToday: () => getMadridDay(getNow()),
    onReset: (listener) => events.on('reset', listener),
  };
  const { smtpServer, router: mailRouter } = createMailService(context);
  httpServer.on('request', createApp(context, mailRouter));

  const smtpListener = smtpServer.listen(smtpPort, LOOPBACK_ADDRESS);
  smtpServer.on('error', (error) => console.error(`SMTP stand-in: ${error.message}`));
  await once(smtpListener, 'listening');

  return {
    url,
    environment: {
      STAND_IN_URL: url,
      SMTP_URL: `smtp://${LOOPBACK_ADDRESS}:${(smtpListener.address() as AddressInfo).port}`,
      MAIL_FROM: 'Lowtop <hello@lowtop.example>',
      ...getPushEnvironment(url),
      ...getIdentityEnvironment(url),
    },
    reset: () => events.emit('reset'),
    close: async () => {
      httpServer.close();
      httpServer.closeAllConnections();
      await new Promise<void>((resolve) => smtpServer.close(resolve));
    },
  };
}

import { type Request, Router } from 'express';
import {
  createHash,
  generateKeyPair,
  generateKeyPairSync,
  type KeyObject,
  randomUUID,
} from 'node:crypto';
import { promisify } from 'node:util';
import { z } from 'zod';

import type { StandInContext } from './context';
import { renderConsentPage, renderFormPostPage, renderReturnPage } from './identityPages';

const CLIENT_IDS = { apple: 'example.lowtop.web', google: 'lowtop.apps.example' };
const GOOGLE_CLIENT_SECRET = 'stand-in-google-secret';
const APPLE_TEAM_ID = 'STANDIN000';
const APPLE_KEY_ID = 'STANDINKEY';
const SIGNING_KEY_ID = 'stand-in';

type Provider = keyof typeof CLIENT_IDS;

const authorizationSchema = z.object({
  client_id: z.string(),
  redirect_uri: z.url(),
  response_type: z.literal('code'),
  response_mode: z.literal('form_post').optional(),
  state: z.string(),
  nonce: z.string(),
});
const consentSchema = z.object({ email: z.string(), action: z.enum(['continue', 'cancel']) });

type Grant = z.infer<typeof authorizationSchema> & { email: string };

/** The key that Apple would issue to the team. It signs the server's client secret. */
const appleClientKey = generateKeyPairSync('ec', { namedCurve: 'P-256' });

let signingKey: Promise<{ publicKey: KeyObject; privateKey: KeyObject }> | undefined;

function getSigningKey() {
  signingKey ??= promisify(generateKeyPair)('rsa', { modulusLength: 2048 });
  return signingKey;
}

async function isClientAuthentic(provider: Provider, issuer: string, request: Request) {
  const { client_id: clientId, client_secret: secret } = request.body ?? {};
  if (clientId !== CLIENT_IDS[provider]) return false;
  if (provider === 'google') return secret === GOOGLE_CLIENT_SECRET;

  const { decodeJwt, jwtVerify } = await import('jose');
  try {
    await jwtVerify(secret, appleClientKey.publicKey, {
      issuer: APPLE_TEAM_ID,
      subject: clientId,
      audience: issuer,
      // The server's clock is controllable, so its secret is checked at its own time of issue.
      currentDate: new Date((decodeJwt(secret).iat ?? 0) * 1000),
    });
    return true;
  } catch {
    return false;
  }
}

async function signIdToken(provider: Provider, issuer: string, grant: Grant): Promise<string> {
  const { SignJWT } = await import('jose');
  const isVerified = provider === 'apple' ? 'true' : true;
  return new SignJWT({ nonce: grant.nonce, email: grant.email, email_verified: isVerified })
    .setProtectedHeader({ alg: 'RS256', kid: SIGNING_KEY_ID })
    .setIssuer(issuer)
    .setAudience(grant.client_id)
    .setSubject(createHash('sha256').update(`${provider}:${grant.email}`).digest('hex'))
    .setIssuedAt()
    .setExpirationTime('10m')
    .sign((await getSigningKey()).privateKey);
}

function createProviderRouter(context: StandInContext, provider: Provider): Router {
  const router = Router();
  const issuer = `${context.publicUrl}/identity/${provider}`;
  const grantsByCode = new Map<string, Grant>();
  let revokedTokens: string[] = [];
  context.onReset(() => {
    grantsByCode.clear();
    revokedTokens = [];
  });

  router.get('/auth/authorize', (request, response) => {
    authorizationSchema.parse(request.query);
    response.send(renderConsentPage(provider));
  });
  router.post('/auth/authorize', (request, response) => {
    const authorization = authorizationSchema.parse(request.query);
    const { email, action } = consentSchema.parse(request.body);
    const fields: Record<string, string> = { state: authorization.state };
    if (action === 'continue') {
      fields.code = randomUUID();
      grantsByCode.set(fields.code, { ...authorization, email });
    } else {
      fields.error = provider === 'apple' ? 'user_cancelled_authorize' : 'access_denied';
    }
    if (authorization.response_mode === 'form_post') {
      response.send(renderFormPostPage(authorization.redirect_uri, fields));
    } else {
      response.redirect(303, `${authorization.redirect_uri}?${new URLSearchParams(fields)}`);
    }
  });
  router.post(['/auth/token', '/auth/revoke'], async (request, response, next) => {
    if (await isClientAuthentic(provider, issuer, request)) next();
    else response.status(400).json({ error: 'invalid_client' });
  });
  router.post('/auth/token', async (request, response) => {
    const grant = grantsByCode.get(request.body.code);
    grantsByCode.delete(request.body.code);
    if (!grant || grant.redirect_uri !== request.body.redirect_uri) {
      response.status(400).json({ error: 'invalid_grant' });
      return;
    }
    response.json({
      token_type: 'Bearer',
      access_token: randomUUID(),
      refresh_token: provider === 'apple' ? randomUUID() : undefined,
      id_token: await signIdToken(provider, issuer, grant),
    });
  });
  router.post('/auth/revoke', (request, response) => {
    revokedTokens.push(request.body.token);
    response.end();
  });
  router.get('/auth/keys', async (_request, response) => {
    const key = (await getSigningKey()).publicKey.export({ format: 'jwk' });
    response.json({ keys: [{ ...key, kid: SIGNING_KEY_ID, alg: 'RS256', use: 'sig' }] });
  });
  router.get('/revoked-tokens', (_request, response) => {
    response.json(revokedTokens);
  });
  return router;
}

/** Apple's and Google's OpenID Connect endpoints, mounted at /identity. Any address signs in. */
export function createIdentityRouter(context: StandInContext): Router {
  const router = Router();
  router.use('/apple', createProviderRouter(context, 'apple'));
  router.use('/google', createProviderRouter(context, 'google'));
  // The browser preview's redirect URL: a browser cannot receive lowtop:// links.
  router.get('/return', (_request, response) => {
    response.send(renderReturnPage());
  });
  return router;
}

/** Returns the server settings that point at this provider. */
export function getIdentityEnvironment(standInUrl: string): Record<string, string> {
  const googleUrl = `${standInUrl}/identity/google`;
  return {
    AUTH_REDIRECT_URLS: `lowtop://auth/callback,${standInUrl}/identity/return`,
    GOOGLE_CLIENT_ID: CLIENT_IDS.google,
    GOOGLE_CLIENT_SECRET,
    GOOGLE_ISSUER: googleUrl,
    GOOGLE_AUTHORIZATION_URL: `${googleUrl}/auth/authorize`,
    GOOGLE_TOKEN_URL: `${googleUrl}/auth/token`,
    GOOGLE_KEYS_URL: `${googleUrl}/auth/keys`,
    APPLE_ISSUER: `${standInUrl}/identity/apple`,
    APPLE_CLIENT_ID: CLIENT_IDS.apple,
    APPLE_TEAM_ID,
    APPLE_KEY_ID,
    APPLE_PRIVATE_KEY: String(appleClientKey.privateKey.export({ type: 'pkcs8', format: 'pem' })),
  };
}

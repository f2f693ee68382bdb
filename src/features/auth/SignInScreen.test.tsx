import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import type { Schemas } from '@/services/api/types';
import { useSessionStore } from '@/stores/sessionStore';
import { apiStub, buildErrorResponse, NETWORK_FAILURE } from '@test/apiStub';
import { buildIssuedSession } from '@test/authFixtures';
import { resumeApp } from '@test/phone';
import { stubPreferences } from '@test/recommendationFixtures';
import { renderSignInRoutes } from '@test/renderSignInRoutes';

import { useSignInStore } from './signInStore';

const EMAIL = 'alex@example.com';
const SIGNED_IN = `Signed in as ${EMAIL}`;
const NOTHING_DROPPED = { droppedSavedItemCount: 0, droppedAlertCount: 0 };

const pressButton = async (name: string) =>
  userEvent.press(await screen.findByRole('button', { name }));

async function requestMail(email = EMAIL) {
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), email);
  await pressButton('Send me a link');
}

async function enterCode(code = '123456') {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
}

function stubMethods(methods: Schemas['SignInMethods']['methods']) {
  apiStub.on('get', '/auth/methods', { methods });
}

beforeEach(() => {
  stubPreferences();
  stubMethods(['email', 'apple', 'google']);
  apiStub.on('post', '/auth/email-link', { expiresInSeconds: 900 });
  apiStub.on('post', '/auth/token', buildIssuedSession());
  apiStub.on('post', '/auth/merge', NOTHING_DROPPED);
});

describe('methods', () => {
  test('offers only what the server is configured for', async () => {
    stubMethods(['google']);
    await renderSignInRoutes('SignIn');

    expect(await screen.findByText('Continue with Google')).toBeOnTheScreen();
    expect(screen.queryByText('Continue with Apple')).not.toBeOnTheScreen();
    expect(screen.queryByText('Send me a link')).not.toBeOnTheScreen();
  });

  test('explains that no method is configured', async () => {
    stubMethods([]);
    await renderSignInRoutes('SignIn');

    expect(await screen.findByText("Sign-in isn't available yet")).toBeOnTheScreen();
  });

  test('refuses a malformed address without a request', async () => {
    await renderSignInRoutes('SignIn');

    await requestMail('alex@');

    expect(await screen.findByText(/Enter an address like/)).toBeOnTheScreen();
    expect(apiStub.getRequests('post', '/auth/email-link')).toEqual([]);
  });

  test('explains a rate limit', async () => {
    apiStub.on('post', '/auth/email-link', buildErrorResponse(429, 'rate_limited'));
    await renderSignInRoutes('SignIn');

    await requestMail();

    expect(await screen.findByText(/Too many attempts/)).toBeOnTheScreen();
  });

  test('sends the grant of a provider to the server', async () => {
    const grant = { authorizationCode: 'code', codeVerifier: 'verifier' };
    const { services } = await renderSignInRoutes('SignIn');
    services.authBrowser.setOutcome(grant);

    await pressButton('Continue with Apple');

    expect(await screen.findByText(SIGNED_IN)).toBeOnTheScreen();
    expect(apiStub.getRequests('post', '/auth/token')[0]?.body).toEqual(grant);
  });

  test('reports a failure at the provider', async () => {
    const { services } = await renderSignInRoutes('SignIn');
    services.authBrowser.setOutcome(new Error('server_error'));

    await pressButton('Continue with Google');

    expect(await screen.findByText(/We couldn't sign you in/)).toBeOnTheScreen();
  });
});

describe('code', () => {
  test('submits a pasted code without its spaces', async () => {
    await renderSignInRoutes('SignIn');
    await requestMail();

    await enterCode('123 456');

    await screen.findByText(SIGNED_IN);
    const [request] = apiStub.getRequests('post', '/auth/token');
    expect(request?.body).toEqual({ email: EMAIL, code: '123456' });
  });

  test('returns to the previous screen after sign-in', async () => {
    await renderSignInRoutes('SignIn');
    await requestMail();

    await enterCode();

    expect(await screen.findByText('Synced across your phones')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Back' })).not.toBeOnTheScreen();
  });

  test('explains a wrong code', async () => {
    apiStub.on('post', '/auth/token', buildErrorResponse(400, 'code_invalid'));
    await renderSignInRoutes('SignIn');
    await requestMail();

    await enterCode();

    expect(await screen.findByText(/That code isn't right/)).toBeOnTheScreen();
  });

  test('keeps the code for Retry when the server is unreachable', async () => {
    await renderSignInRoutes('SignIn');
    await requestMail();
    apiStub.setOffline(true);
    await enterCode();
    await screen.findByText(/You're offline/);
    apiStub.setOffline(false);

    await pressButton('Retry');

    expect(await screen.findByText(SIGNED_IN)).toBeOnTheScreen();
  });

  test('resends the mail to the same address', async () => {
    await renderSignInRoutes('SignIn');
    await requestMail();

    await pressButton('Resend e-mail');

    await screen.findByText('We sent you a new e-mail');
    const requests = apiStub.getRequests('post', '/auth/email-link');
    expect(requests.map(({ body }) => body.email)).toEqual([EMAIL, EMAIL]);
  });

  test('keeps the typed address when the user goes back to change it', async () => {
    await renderSignInRoutes('SignIn');
    await requestMail();

    await pressButton('Use a different address');

    expect(await screen.findByLabelText('E-mail address')).toHaveDisplayValue(EMAIL);
  });
});

describe('link', () => {
  test('asks before it uses a link that this phone did not request', async () => {
    await renderSignInRoutes('EmailLink');

    expect(await screen.findByText('Sign in on this phone?')).toBeOnTheScreen();
    expect(apiStub.getRequests('post', '/auth/token')).toEqual([]);
  });

  test('uses a link to the requested address without asking', async () => {
    useSignInStore.setState({ request: { email: EMAIL, expiresAt: 0 } });
    apiStub.on('post', '/auth/token', () => new Promise<never>(() => undefined));

    await renderSignInRoutes('EmailLink');

    await screen.findByText('Signing you in…');
    const requests = apiStub.getRequests('post', '/auth/token');
    expect(requests.map(({ body }) => body)).toEqual([{ token: 't', expectedEmail: EMAIL }]);
  });

  test('asks before it uses a link to another address than the requested one', async () => {
    useSignInStore.setState({ request: { email: 'sam@example.com', expiresAt: 0 } });
    apiStub.on('post', '/auth/token', ({ body }) =>
      body.expectedEmail ? buildErrorResponse(400, 'link_email_mismatch') : buildIssuedSession(),
    );
    await renderSignInRoutes('EmailLink');
    await screen.findByText('Sign in on this phone?');

    await pressButton('Sign in');

    expect(await screen.findByText(SIGNED_IN)).toBeOnTheScreen();
  });

  test('leads from a used link to a new one', async () => {
    apiStub.on('post', '/auth/token', buildErrorResponse(400, 'link_used'));
    await renderSignInRoutes('EmailLink');
    await pressButton('Sign in');
    await screen.findByText('This link was already used');

    await pressButton('Get a new link');

    expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  });

  test('does not switch the account of a signed-in user', async () => {
    await renderSignInRoutes('EmailLink', { account: {} });

    expect(await screen.findByText(/first sign out in Account/)).toBeOnTheScreen();
  });
});

describe('merge', () => {
  async function signInWithFailingMerge() {
    apiStub.on('post', '/auth/merge', NETWORK_FAILURE);
    await renderSignInRoutes('EmailLink');
    await pressButton('Sign in');
    await screen.findByRole('heading', { name: 'Almost signed in' });
  }

  test('leaves the user anonymous while the server is unreachable', async () => {
    await signInWithFailingMerge();

    expect(useSessionStore.getState().account).toBeNull();
  });

  test("waits until the server has the phone's preferences", async () => {
    apiStub.on('patch', '/preferences', NETWORK_FAILURE);
    await renderSignInRoutes('EmailLink');

    await pressButton('Sign in');

    await screen.findByRole('heading', { name: 'Almost signed in' });
    expect(apiStub.getRequests('post', '/auth/merge')).toEqual([]);
  });

  test('is retried on foreground, with a renewed token', async () => {
    await signInWithFailingMerge();
    apiStub.on('post', '/auth/refresh', { accessToken: 'renewed', expiresInSeconds: 3600 });
    apiStub.on('post', '/auth/merge', ({ headers }) =>
      headers.Authorization === 'Bearer renewed'
        ? NOTHING_DROPPED
        : buildErrorResponse(401, 'token_expired'),
    );

    await resumeApp();

    expect(await screen.findByText(SIGNED_IN)).toBeOnTheScreen();
  });

  test('tells the user how many saved items the limit dropped', async () => {
    apiStub.on('post', '/auth/merge', { ...NOTHING_DROPPED, droppedSavedItemCount: 3 });
    await renderSignInRoutes('EmailLink');

    await pressButton('Sign in');

    expect(await screen.findByText(/removed the 3 oldest/)).toBeOnTheScreen();
  });
});

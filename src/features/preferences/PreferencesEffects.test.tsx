import { act, screen, waitFor } from '@testing-library/react-native';

import { updatePreferences, usePreferencesStore } from '@/stores/preferencesStore';
import { useSessionStore } from '@/stores/sessionStore';
import { apiStub, buildErrorResponse, TIMEOUT_FAILURE } from '@test/apiStub';
import { buildAccount } from '@test/authFixtures';
import { resumeApp } from '@test/phone';
import type { LaunchOptions } from '@test/prepareLaunch';
import { FOR_YOU_CHOICES, stubPreferences } from '@test/recommendationFixtures';
import { renderWithProviders } from '@test/renderWithProviders';

import { PreferencesEffects } from './PreferencesEffects';

const ACCOUNT = buildAccount();

const renderEffects = (options?: LaunchOptions) =>
  renderWithProviders(<PreferencesEffects />, options);
const signIn = () => act(async () => useSessionStore.setState({ account: ACCOUNT }));
const waitForLocal = (expected: object) =>
  waitFor(() => expect(usePreferencesStore.getState()).toMatchObject(expected));

it("uploads the preferences with the phone's language and time zone", async () => {
  const server = stubPreferences();

  await renderEffects({
    preferences: FOR_YOU_CHOICES,
    locale: 'es-MX',
    timeZone: 'America/Mexico_City',
  });

  await waitFor(() =>
    expect(server).toMatchObject({
      ...FOR_YOU_CHOICES,
      language: 'es',
      timeZone: 'America/Mexico_City',
    }),
  );
});

it('uploads a change made offline when the network returns', async () => {
  const server = stubPreferences();
  apiStub.setOffline(true);
  const { services } = await renderEffects();
  await act(async () => services.network.setOnline(false));
  await act(async () => updatePreferences({ country: 'FR' }));

  apiStub.setOffline(false);
  await act(async () => services.network.setOnline(true));

  await waitFor(() => expect(server.country).toBe('FR'));
});

it("takes an existing account's preferences after sign-in", async () => {
  stubPreferences();
  await renderEffects({ preferences: { size: '44', theme: 'dark' } });
  stubPreferences({ ...FOR_YOU_CHOICES, country: 'DE', language: 'es' });

  await signIn();

  await waitForLocal({ ...FOR_YOU_CHOICES, country: 'DE', theme: 'dark', language: 'system' });
});

it('does not overwrite an account that has no size and no choices', async () => {
  const expected = { country: 'FR', channel: 'email', quietHours: false } as const;
  stubPreferences();
  await renderEffects();
  stubPreferences(expected);

  await signIn();

  await waitForLocal(expected);
});

it('keeps a change made between sign-in and the first synchronisation', async () => {
  stubPreferences();
  await renderEffects();
  const account = stubPreferences(FOR_YOU_CHOICES);
  apiStub.setOffline(true);
  await signIn();
  await act(async () => updatePreferences({ country: 'PT' }));

  apiStub.setOffline(false);
  await resumeApp();

  await waitFor(() => expect(account).toMatchObject({ ...FOR_YOU_CHOICES, country: 'PT' }));
});

it('skips onboarding when the account has preferences but no choices', async () => {
  stubPreferences();
  await renderEffects({ preferences: { onboardingStatus: 'pending' } });
  stubPreferences({ country: 'FR' });

  await signIn();

  await waitForLocal({ onboardingStatus: 'skipped', country: 'FR' });
});

it('continues onboarding with a new account', async () => {
  stubPreferences();
  await renderEffects({ preferences: { onboardingStatus: 'pending' } });
  const account = stubPreferences({ language: 'es' });

  await signIn();

  await waitFor(() => expect(account.language).toBe('en'));
  expect(usePreferencesStore.getState().onboardingStatus).toBe('pending');
});

it('ends onboarding when the account already has choices', async () => {
  stubPreferences();
  await renderEffects({ preferences: { onboardingStatus: 'pending' } });
  stubPreferences(FOR_YOU_CHOICES);

  await signIn();

  await waitForLocal({ onboardingStatus: 'completed' });
});

it("merges an offline change with another phone's, after a restart", async () => {
  const account = stubPreferences(FOR_YOU_CHOICES);
  const { services } = await renderEffects({ account: ACCOUNT });
  await waitForLocal(FOR_YOU_CHOICES);
  screen.unmount();

  updatePreferences({ size: '43' });
  account.country = 'IT';
  await renderEffects({ services });

  await waitForLocal({ size: '43', country: 'IT' });
  expect(account).toMatchObject({ size: '43', country: 'IT' });
});

it("never combines a size with another phone's size system", async () => {
  const account = stubPreferences({ sizeSystem: 'US', size: '9' });
  await renderEffects({ account: ACCOUNT });
  await waitForLocal({ size: '9' });
  Object.assign(account, { sizeSystem: 'UK', size: '8' });

  await act(async () => updatePreferences({ size: '10' }));

  await waitFor(() => expect(account).toMatchObject({ sizeSystem: 'US', size: '10' }));
});

it('uploads a change that reverts one whose response was lost', async () => {
  const account = stubPreferences(FOR_YOU_CHOICES);
  await renderEffects({ account: ACCOUNT });
  await waitForLocal(FOR_YOU_CHOICES);
  apiStub.on('patch', '/preferences', ({ body }) => {
    Object.assign(account, body);
    return body.country === 'FR' ? TIMEOUT_FAILURE : account;
  });
  await act(async () => updatePreferences({ country: 'FR' }));
  await waitFor(() => expect(account.country).toBe('FR'));

  await act(async () => updatePreferences({ country: 'ES' }));

  await waitFor(() => expect(account.country).toBe('ES'));
});

it('keeps a change made while a request is in flight', async () => {
  const account = stubPreferences(FOR_YOU_CHOICES);
  await renderEffects({ account: ACCOUNT });
  await waitForLocal(FOR_YOU_CHOICES);
  apiStub.on('patch', '/preferences', ({ body }) => {
    updatePreferences({ size: '45' });
    return Object.assign(account, body);
  });

  await resumeApp();

  await waitFor(() => expect(account.size).toBe('45'));
});

it('uploads the other fields when the server rejects the time zone', async () => {
  const server = stubPreferences();
  const rejection = buildErrorResponse(422, 'validation_failed', {
    errors: [{ field: 'body.timeZone' }],
  });
  apiStub.on('patch', '/preferences', ({ body }) =>
    body.timeZone ? rejection : Object.assign(server, body),
  );

  await renderEffects({ preferences: { country: 'PT' }, timeZone: 'GMT+01:00' });

  await waitFor(() => expect(server.country).toBe('PT'));
});

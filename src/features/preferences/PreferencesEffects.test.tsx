import { act, screen, waitFor } from '@testing-library/react-native';

import { updatePreferences, usePreferencesStore } from '@/stores/preferencesStore';
import { useSessionStore } from '@/stores/sessionStore';
import { apiStub, buildErrorResponse } from '@test/apiStub';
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

it("gives a new account the phone's preferences", async () => {
  stubPreferences();
  await renderEffects({ preferences: FOR_YOU_CHOICES });
  const account = stubPreferences();

  await signIn();

  await waitFor(() => expect(account).toMatchObject(FOR_YOU_CHOICES));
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

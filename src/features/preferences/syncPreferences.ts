import { z } from 'zod/v3';

import type { Language } from '@/i18n/languages';
import { ApiError } from '@/services/api/ApiError';
import type { ApiClient } from '@/services/api/createApiClient';
import { createPersistedStore } from '@/stores/createPersistedStore';
import {
  type Preferences,
  updatePreferences,
  usePreferencesStore,
} from '@/stores/preferencesStore';
import { useSessionStore } from '@/stores/sessionStore';
import { createSerialQueue } from '@/utils/createSerialQueue';

import { hasForYouChoices } from './forYouChoices';

/** The preferences that follow an account across phones. Theme and language stay on the phone. */
export function selectSyncedPreferences(preferences: Preferences) {
  const { theme: _theme, language: _language, onboardingStatus: _status, ...synced } = preferences;
  return synced;
}

/** Uploaded for the server's mail and local date, and never downloaded. */
export interface PhoneLocale {
  language: Language;
  timeZone: string;
}

type ServerPreferences = ReturnType<typeof selectSyncedPreferences> & PhoneLocale;
type Field = keyof ServerPreferences;
export type SyncMode = 'upload' | 'full';

/** The server's last response: the base of the three-way merge. */
const useBaselineStore = createPersistedStore({
  name: 'preferencesBaseline',
  version: 1,
  schema: z.object({ userKey: z.string().nullable(), values: z.record(z.unknown()) }),
  initialState: { userKey: null, values: {} },
});

const validationErrorSchema = z.object({ errors: z.array(z.object({ field: z.string() })) });

const enqueueTask = createSerialQueue();

function getUserKey(): string {
  const { account, deviceId } = useSessionStore.getState();
  return account?.id ?? deviceId;
}

function filterFields<Values extends Partial<ServerPreferences>>(
  values: Values,
  isIncluded: (field: Field) => boolean,
) {
  const entries = Object.entries(values).filter(([field]) => isIncluded(field as Field));
  return Object.fromEntries(entries) as Partial<Values>;
}

function isEqual(left: unknown, right: unknown): boolean {
  return JSON.stringify(left) === JSON.stringify(right);
}

/** A field that the server rejects, such as an unknown time zone, must not block the others. */
async function uploadChanges(api: ApiClient, body: Partial<ServerPreferences>) {
  try {
    return await api.patch('/preferences', { body });
  } catch (error) {
    const validation = validationErrorSchema.safeParse(error instanceof ApiError && error.body);
    if (!validation.success) throw error;
    const rejectedFields = validation.data.errors.map(({ field }) => field.split('.')[1]);
    return api.patch('/preferences', {
      body: filterFields(body, (field) => !rejectedFields.includes(field)),
    });
  }
}

/** An account that was set up on another phone keeps its preferences; a new one takes these. */
async function getFirstAccountChanges(api: ApiClient, local: ServerPreferences) {
  const { category, size, clothingSize } = await api.get('/preferences');
  const isSetUp = Boolean(category ?? size ?? clothingSize);
  return isSetUp ? { language: local.language, timeZone: local.timeZone } : local;
}

/** Takes each value of `response` that the user did not change while the request was in flight. */
function applyResponse(response: ServerPreferences, atRequest: ServerPreferences): void {
  const current = usePreferencesStore.getState();
  const { language: _language, timeZone: _timeZone, ...synced } = response;
  const changes = filterFields(synced, (field) => {
    const value = current[field as keyof typeof synced];
    return isEqual(value, atRequest[field]) && !isEqual(value, response[field]);
  });
  if (Object.keys(changes).length > 0) updatePreferences(changes);

  const isSignedIn = useSessionStore.getState().account !== null;
  if (isSignedIn && current.onboardingStatus === 'pending' && hasForYouChoices(response)) {
    updatePreferences({ onboardingStatus: 'completed' });
  }
}

/**
 * Uploads the phone's changes and applies those of the account's other phones. In `upload` mode it
 * makes no request when the phone has no unsent change. Rejects with `ApiError`; nothing is lost.
 */
export function syncPreferences(api: ApiClient, locale: PhoneLocale, mode: SyncMode) {
  return enqueueTask(async () => {
    const userKey = getUserKey();
    const local = { ...selectSyncedPreferences(usePreferencesStore.getState()), ...locale };
    const baseline = useBaselineStore.getState();
    const hasBaseline = baseline.userKey === userKey;
    let changes = filterFields(local, (field) => !isEqual(local[field], baseline.values[field]));
    if (mode === 'upload' && hasBaseline && Object.keys(changes).length === 0)
      return { hasCountryChanged: false };

    // Only this phone writes an anonymous user's preferences, so all of its values stand.
    if (useSessionStore.getState().account === null) changes = local;
    else if (!hasBaseline) changes = await getFirstAccountChanges(api, local);
    if (getUserKey() !== userKey) return { hasCountryChanged: false };

    const response = await uploadChanges(api, changes);
    if (getUserKey() !== userKey) return { hasCountryChanged: false };
    useBaselineStore.setState({ userKey, values: response });
    applyResponse(response, local);
    return { hasCountryChanged: hasBaseline && response.country !== baseline.values.country };
  });
}

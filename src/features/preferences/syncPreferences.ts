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
import { selectUserKey, useSessionStore } from '@/stores/sessionStore';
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

/** A size means nothing without its system and chart, so these fields change together. */
const SIZE_FIELDS: Field[] = ['size', 'sizeSystem', 'sizeGender'];

/**
 * The server's last response, without the fields of an unconfirmed upload: the base of the
 * three-way merge. Until an account's first response, it is the anonymous user's.
 */
const useBaselineStore = createPersistedStore({
  name: 'preferencesBaseline',
  version: 1,
  schema: z.object({ userKey: z.string().nullable(), values: z.record(z.unknown()) }),
  initialState: { userKey: null, values: {} },
});

const validationErrorSchema = z.object({ errors: z.array(z.object({ field: z.string() })) });

const enqueueTask = createSerialQueue();

const getUserKey = () => selectUserKey(useSessionStore.getState());

function filterFields<Values extends Partial<ServerPreferences>>(
  values: Values,
  isIncluded: (field: Field) => boolean,
) {
  const entries = Object.entries(values).filter(([field]) => isIncluded(field as Field));
  return Object.fromEntries(entries) as Partial<Values>;
}

function addDependentFields(fields: Field[]): Field[] {
  return fields.some((field) => SIZE_FIELDS.includes(field)) ? [...fields, ...SIZE_FIELDS] : fields;
}

function listChangedFields(values: Partial<ServerPreferences>, base: Record<string, unknown>) {
  const fields = Object.keys(values) as Field[];
  return addDependentFields(
    fields.filter((field) => JSON.stringify(values[field]) !== JSON.stringify(base[field])),
  );
}

/** A field that the server rejects, such as an unknown time zone, must not block the others. */
async function uploadChanges(api: ApiClient, body: Partial<ServerPreferences>) {
  try {
    return await api.patch('/preferences', { body });
  } catch (error) {
    const validation = validationErrorSchema.safeParse(error instanceof ApiError && error.body);
    if (!validation.success) throw error;
    const rejectedFields = addDependentFields(
      validation.data.errors.map(({ field }) => field.split('.')[1] as Field),
    );
    return api.patch('/preferences', {
      body: filterFields(body, (field) => !rejectedFields.includes(field)),
    });
  }
}

/**
 * Takes each value of `response` that the user did not change while the request was in flight, and
 * returns whether any differed.
 */
function applyResponse(response: ServerPreferences, atRequest: ServerPreferences): boolean {
  const current = selectSyncedPreferences(usePreferencesStore.getState());
  const editedFields = listChangedFields(current, { ...atRequest });
  const fields = listChangedFields(current, { ...response }).filter(
    (field) => !editedFields.includes(field),
  );
  if (fields.length === 0) return false;
  const { language: _language, timeZone: _timeZone, ...synced } = response;
  updatePreferences(filterFields(synced, (field) => fields.includes(field)));
  return true;
}

/** Onboarding would replace the preferences that a sign-in restored. */
function endOnboarding(): void {
  const preferences = usePreferencesStore.getState();
  if (preferences.onboardingStatus !== 'pending') return;
  updatePreferences({ onboardingStatus: hasForYouChoices(preferences) ? 'completed' : 'skipped' });
}

/**
 * Uploads the phone's changes and applies those of the account's other phones. In `upload` mode it
 * makes no request when the phone has no unsent change. Rejects with `ApiError`; nothing is lost.
 */
export function syncPreferences(api: ApiClient, locale: PhoneLocale, mode: SyncMode) {
  return enqueueTask(async () => {
    const userKey = getUserKey();
    const isSignedIn = useSessionStore.getState().account !== null;
    const local = { ...selectSyncedPreferences(usePreferencesStore.getState()), ...locale };
    const baseline = useBaselineStore.getState();
    const isFirstSync = baseline.userKey !== userKey;
    const changedFields = baseline.userKey ? listChangedFields(local, baseline.values) : [];
    if (mode === 'upload' && !isFirstSync && changedFields.length === 0) {
      return { hasCountryChanged: false };
    }

    // If the response is lost, the server's values of these fields are unknown.
    useBaselineStore.setState({
      values: filterFields(baseline.values, (field) => !changedFields.includes(field)),
    });
    // Only this phone writes an anonymous user's preferences, so all of its values stand.
    const changes = filterFields(local, (field) => !isSignedIn || changedFields.includes(field));
    const response = await uploadChanges(api, { ...changes, ...locale });
    if (getUserKey() !== userKey) return { hasCountryChanged: false };

    const hasNewValues = applyResponse(response, local);
    if (isSignedIn && isFirstSync && hasNewValues) endOnboarding();
    // Stored last: with a newer baseline, the phone's old values would pass for changes.
    useBaselineStore.setState({ userKey, values: response });
    const hasCountryChanged = isFirstSync
      ? changedFields.includes('country')
      : response.country !== baseline.values.country;
    return { hasCountryChanged };
  });
}

import { z } from 'zod/v3';

import { createPersistedStore } from '@/stores/createPersistedStore';

const schema = z.object({
  /** The last sign-in mail. Stored, because the system can end the app while the user reads it. */
  request: z.object({ email: z.string(), expiresAt: z.number() }).nullable(),
  /** What the last merge dropped, until the user has read it. */
  droppedSavedItemCount: z.number(),
  droppedAlertCount: z.number(),
});

export const useSignInStore = createPersistedStore<z.infer<typeof schema>>({
  name: 'signIn',
  version: 1,
  schema,
  initialState: { request: null, droppedSavedItemCount: 0, droppedAlertCount: 0 },
});

import { z } from 'zod/v3';

import { createPersistedStore } from '@/stores/createPersistedStore';

const scheduleSchema = z.object({
  /** What was last given to the phone, nearest first, after the triggers that recently elapsed. */
  triggers: z.array(z.object({ id: z.string(), channelId: z.string(), fireAtMs: z.number() })),
  /** The last known list, which stands until the alerts have loaded. */
  releaseReminders: z.array(
    z.object({
      productId: z.string(),
      productName: z.string(),
      sizeKey: z.string().nullable(),
      releaseDate: z.string(),
    }),
  ),
  /** False on a phone that has never shown the system prompt. */
  isPermissionRequested: z.boolean(),
  /** The stack at whose end the 20:00 notification was offered. */
  promptDate: z.string().nullable(),
  promptAnswer: z.enum(['accepted', 'declined']).nullable(),
});

export const useScheduleStore = createPersistedStore<z.infer<typeof scheduleSchema>>({
  name: 'notificationSchedule',
  version: 1,
  schema: scheduleSchema,
  initialState: {
    triggers: [],
    releaseReminders: [],
    isPermissionRequested: false,
    promptDate: null,
    promptAnswer: null,
  },
});

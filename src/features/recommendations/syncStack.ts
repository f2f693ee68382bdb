import { hasErrorCode } from '@/services/api/ApiError';
import type { ApiClient } from '@/services/api/createApiClient';
import type { Clock } from '@/services/types';
import { createSerialQueue } from '@/utils/createSerialQueue';

import { removePendingReaction, saveStack, useStackStore } from './stackStore';

// One queue for both directions, so that a download never returns a state older than an upload.
const enqueueTask = createSerialQueue();

async function uploadPendingReactions(api: ApiClient): Promise<void> {
  for (const [cardId, reaction] of Object.entries(useStackStore.getState().pendingReactions)) {
    try {
      await api.put('/recommendations/{card_id}/reaction', {
        path: { card_id: cardId },
        body: { reaction },
      });
    } catch (error) {
      if (!hasErrorCode(error, 'card_not_found')) throw error;
    }
    removePendingReaction(cardId, reaction);
  }
}

/** Rejects with `ApiError` at the first failure. The remaining answers stay pending. */
export function uploadReactions(api: ApiClient): Promise<void> {
  return enqueueTask(() => uploadPendingReactions(api));
}

/**
 * Uploads the answers first, because they shape the stack that the server may now build. An aborted
 * download stores nothing, so it cannot replace the stack of the current scope.
 */
export function downloadStack(
  api: ApiClient,
  clock: Clock,
  scope: string,
  signal: AbortSignal,
): Promise<void> {
  return enqueueTask(async () => {
    await uploadPendingReactions(api);
    const { date, items } = await api.get('/recommendations', { signal });
    saveStack({ scope, date, cards: items, fetchedAt: clock.now().getTime() });
  });
}

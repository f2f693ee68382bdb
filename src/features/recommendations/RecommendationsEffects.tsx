import { useApi } from '@/services/api/useApi';
import { useBackgroundSync } from '@/services/api/useBackgroundSync';

import { useStackStore } from './stackStore';
import { uploadReactions } from './syncStack';

/** Uploads answers, including those given offline or before a restart. */
export function RecommendationsEffects() {
  const api = useApi();
  const pendingReactions = useStackStore((state) => state.pendingReactions);

  useBackgroundSync(['reactionsSync', pendingReactions], () => uploadReactions(api));
  return null;
}

import { useInfiniteQuery } from '@tanstack/react-query';

import { cursorPaging } from '@/services/api/paging';
import type { Schemas } from '@/services/api/types';
import { useApi } from '@/services/api/useApi';
import { usePreferencesStore } from '@/stores/preferencesStore';

export type Release = Schemas['Release'];

export function useReleases() {
  const api = useApi();
  const country = usePreferencesStore((preferences) => preferences.country);
  return useInfiniteQuery({
    queryKey: ['releases', country],
    queryFn: ({ pageParam, signal }) =>
      api.get('/releases', { query: { country, cursor: pageParam }, signal }),
    ...cursorPaging,
  });
}

import { z } from 'zod/v3';

import { createPersistedStore } from '@/stores/createPersistedStore';

const MAX_QUERY_COUNT = 8;

/** Newest first. */
export const useRecentSearchesStore = createPersistedStore<{ queries: string[] }>({
  name: 'recentSearches',
  version: 1,
  schema: z.object({ queries: z.array(z.string()) }),
  initialState: { queries: [] },
});

export function addRecentSearch(text: string): void {
  const query = text.trim();
  if (query === '') return;
  useRecentSearchesStore.setState(({ queries }) => {
    const otherQueries = queries.filter((other) => other.toLowerCase() !== query.toLowerCase());
    return { queries: [query, ...otherQueries].slice(0, MAX_QUERY_COUNT) };
  });
}

export function setRecentSearches(queries: string[]): void {
  useRecentSearchesStore.setState({ queries });
}

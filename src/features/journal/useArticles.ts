import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useLiveUpdates } from '@/features/saved/useLiveUpdates';
import { cursorPaging } from '@/services/api/paging';
import type { Schemas } from '@/services/api/types';
import { useApi } from '@/services/api/useApi';
import { usePriceParameters } from '@/stores/preferencesStore';

export type ArticleSummary = Schemas['ArticleSummary'];
export type Block = Schemas['ArticleDetail']['body'][number];

export function useArticles() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['articles'],
    queryFn: ({ pageParam, signal }) =>
      api.get('/articles', { query: { cursor: pageParam }, signal }),
    ...cursorPaging,
  });
}

/** One article. It is fetched again when the price of one of its products changes. */
export function useArticle(slug: string) {
  const api = useApi();
  const priceParameters = usePriceParameters();
  const query = useQuery({
    queryKey: ['article', slug, priceParameters],
    queryFn: ({ signal }) =>
      api.get('/articles/{slug}', { path: { slug }, query: priceParameters, signal }),
  });
  const blocks = query.data?.body ?? [];
  const productIds = blocks.flatMap((block) => (block.type === 'product' ? block.product.id : []));
  useLiveUpdates(productIds, () => void query.refetch());
  return query;
}

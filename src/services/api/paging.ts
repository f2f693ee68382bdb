/** The options of `useInfiniteQuery` for a list that answers with `{items, nextCursor}`. */
export const cursorPaging = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor,
};

/** The items of every loaded page. One that moved between two requests appears once. */
export function listPageItems<Item>(
  data: { pages: { items: Item[] }[] } | undefined,
  getKey: (item: Item) => string,
): Item[] {
  const items = data?.pages.flatMap((page) => page.items) ?? [];
  return [...new Map(items.map((item) => [getKey(item), item])).values()];
}

import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { ErrorState } from './ErrorState';
import { QueryState } from './QueryState';
import { useBottomPadding } from './useBottomPadding';
import { useRefreshControl } from './useRefreshControl';

const DISABLED = { disabled: true };

interface PagedListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'getItemType' | 'numColumns' | 'stickyHeaderIndices' | 'testID'
> {
  ref?: Ref<FlashListRef<Item>>;
  query: UseInfiniteQueryResult<unknown>;
  items: Item[];
  /** Stays on screen in every state. */
  header?: ReactElement;
  /** Shown while the first page loads, and after the items while the next one does. */
  skeleton: ReactNode;
  empty: ReactNode;
  /** For a list that shares its screen with other sections. */
  isCompact?: boolean;
  /** Default: refetch `query`. */
  onRefresh?: () => Promise<unknown>;
}

/** The pages of `query`, with every loading and failure state. Items bring their own gutters. */
export function PagedList<Item>({
  query,
  items,
  header,
  skeleton,
  empty,
  isCompact,
  onRefresh = query.refetch,
  ...listProps
}: PagedListProps<Item>) {
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const paddedSkeleton = <View style={styles.skeleton}>{skeleton}</View>;
  const hasPageFailed = query.isFetchNextPageError && !query.isFetching;

  const loadNextPage = () => {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  };

  return (
    <FlashList
      {...listProps}
      data={items}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      maintainVisibleContentPosition={DISABLED}
      contentContainerStyle={{ paddingBottom }}
      onEndReached={hasPageFailed ? undefined : loadNextPage}
      onEndReachedThreshold={1}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <View style={!isCompact && styles.fullState}>
          <QueryState query={query} skeleton={paddedSkeleton} isCompact={isCompact}>
            {() => empty}
          </QueryState>
        </View>
      }
      ListFooterComponent={
        hasPageFailed ? (
          <ErrorState error={query.error} onRetry={loadNextPage} isCompact />
        ) : query.isFetchingNextPage ? (
          paddedSkeleton
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: spacing.gutter },
  fullState: { minHeight: 480 },
});

import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { ProductTile, ProductTileSkeleton } from '@/components/ProductTile';
import { QueryState } from '@/components/QueryState';
import { SectionHeader } from '@/components/SectionHeader';
import { SkeletonGroup } from '@/components/Skeleton';
import { StaleDataBanner } from '@/components/StaleDataBanner';
import { useBottomPadding } from '@/components/useBottomPadding';
import { useRefreshControl } from '@/components/useRefreshControl';
import { RecentProductsRow } from '@/features/recent/RecentProductsRow';
import { useOpenProduct } from '@/navigation/useOpenProduct';
import type { Schemas } from '@/services/api/types';
import { spacing } from '@/theme/tokens';

import { RecentSearches } from './RecentSearches';
import { addRecentSearch } from './recentSearchesStore';
import { type SearchFilters, useProductSearch } from './useProductSearch';

const CELL_PADDING = 6;
/** The narrowest screen, divided by the text scale, on which two tiles fit their prices. */
const MIN_TWO_COLUMN_WIDTH = 260;
/** Text such as `cw2288 111` or `384990-01`, unlike `jordan 4` or `new balance 2002r`. */
const STYLE_CODE_PATTERN = /^[a-z]{0,3}\d{3}[\w .-]{2,}$/i;

interface SearchResultsProps {
  query: string;
  filters: SearchFilters;
  onChangeText: (text: string) => void;
  onChangeFilters: (filters: SearchFilters) => void;
}

function SkeletonGrid({ tileCount, columnCount }: { tileCount: number; columnCount: number }) {
  return (
    <SkeletonGroup style={styles.skeletonGrid}>
      {Array.from({ length: tileCount }, (_, index) => (
        <View key={index} style={{ width: `${100 / columnCount}%`, padding: CELL_PADDING }}>
          <ProductTileSkeleton />
        </View>
      ))}
    </SkeletonGroup>
  );
}

function NoResults({ query, filters, onChangeFilters }: Omit<SearchResultsProps, 'onChangeText'>) {
  const { t } = useTranslation('search');
  const navigation = useNavigation();
  const isFiltered = Boolean(filters.category ?? filters.mySizeOnly);
  return (
    <EmptyState
      icon="search-outline"
      title={query === '' ? t('empty.noProducts') : t('empty.title')}
      message={isFiltered ? t('empty.filteredHint') : t('empty.hint')}
      action={
        isFiltered
          ? {
              label: t('empty.clearFilters'),
              variant: 'secondary',
              onPress: () => onChangeFilters({}),
            }
          : {
              label: t('empty.scan'),
              variant: 'secondary',
              icon: 'barcode-outline',
              onPress: () => navigation.navigate('Scanner'),
            }
      }
    />
  );
}

/** Memoised, so that a keystroke renders only the field until the debounced query changes. */
export const SearchResults = memo(function SearchResults({
  query,
  filters,
  onChangeText,
  onChangeFilters,
}: SearchResultsProps) {
  const { t } = useTranslation('search');
  const search = useProductSearch(query, filters);
  const openProduct = useOpenProduct();
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl(search.refetch);
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale >= MIN_TWO_COLUMN_WIDTH ? 2 : 1;
  const listRef = useRef<FlashListRef<Schemas['PricedProduct']>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filters]);

  const loadNextPage = () => {
    if (search.hasNextPage && !search.isFetching && !search.error) void search.fetchNextPage();
  };

  return (
    <FlashList
      ref={listRef}
      data={search.data}
      numColumns={columnCount}
      keyExtractor={(product) => product.id}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      contentContainerStyle={{ paddingHorizontal: spacing.gutter - CELL_PADDING, paddingBottom }}
      renderItem={({ item: product }) => (
        <View style={[styles.cell, search.isPlaceholderData && styles.outdatedCell]}>
          <ProductTile
            product={product}
            caption={STYLE_CODE_PATTERN.test(query) ? product.styleCode : null}
            style={styles.tile}
            onPress={() => {
              addRecentSearch(query);
              openProduct(product);
            }}
          />
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {!search.isFetchNextPageError && <StaleDataBanner query={search} style={styles.banner} />}
          {query === '' && (
            <>
              <RecentSearches onSelect={onChangeText} />
              <RecentProductsRow />
              {(search.data?.length ?? !search.error) ? (
                <SectionHeader title={t('popular')} style={styles.popularHeader} />
              ) : null}
            </>
          )}
        </View>
      }
      ListEmptyComponent={
        <QueryState
          query={search.isPlaceholderData ? { ...search, data: undefined } : search}
          skeleton={<SkeletonGrid tileCount={6} columnCount={columnCount} />}
        >
          {() => <NoResults query={query} filters={filters} onChangeFilters={onChangeFilters} />}
        </QueryState>
      }
      ListFooterComponent={
        search.isFetchingNextPage ? (
          <SkeletonGrid tileCount={columnCount} columnCount={columnCount} />
        ) : search.isFetchNextPageError ? (
          <ErrorState isCompact error={search.error} onRetry={search.fetchNextPage} />
        ) : null
      }
    />
  );
});

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingHorizontal: CELL_PADDING },
  banner: { marginVertical: CELL_PADDING },
  popularHeader: { paddingTop: spacing.md, paddingBottom: CELL_PADDING },
  cell: { flex: 1, padding: CELL_PADDING },
  outdatedCell: { opacity: 0.6 },
  tile: { flexGrow: 1 },
  skeletonGrid: { flexDirection: 'row', flexWrap: 'wrap' },
});

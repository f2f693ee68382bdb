import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { ProductTile, ProductTileSkeleton } from '@/components/ProductTile';
import { SectionHeader } from '@/components/SectionHeader';
import { SkeletonGroup } from '@/components/Skeleton';
import { StaleDataBanner } from '@/components/StaleDataBanner';
import { RecentProductsRow } from '@/features/recent/RecentProductsRow';
import { useOpenProduct } from '@/navigation/useOpenProduct';
import type { Schemas } from '@/services/api/types';
import { spacing } from '@/theme/tokens';

import { RecentSearches } from './RecentSearches';
import { addRecentSearch } from './recentSearchesStore';
import { type SearchFilters, useProductSearch } from './useProductSearch';

const CELL_PADDING = 6;
const SKELETON_TILE_COUNT = 6;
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

function SkeletonGrid({ columnCount }: { columnCount: number }) {
  return (
    <SkeletonGroup style={styles.skeletonGrid}>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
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
  const { width, fontScale } = useWindowDimensions();
  const columnCount = width / fontScale >= MIN_TWO_COLUMN_WIDTH ? 2 : 1;
  const listRef = useRef<FlashListRef<Schemas['PricedProduct']>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, filters]);

  const products = search.data ?? [];
  const skeleton = <SkeletonGrid columnCount={columnCount} />;

  return (
    <PagedList
      ref={listRef}
      query={search}
      items={products}
      numColumns={columnCount}
      keyExtractor={(product) => product.id}
      skeleton={skeleton}
      // A vertically centred message would be behind the keyboard.
      isCompact
      empty={
        search.isPlaceholderData ? (
          <View style={styles.gutters}>{skeleton}</View>
        ) : (
          <NoResults query={query} filters={filters} onChangeFilters={onChangeFilters} />
        )
      }
      header={
        <View style={[styles.gutters, styles.header]}>
          {!search.isFetchNextPageError && <StaleDataBanner query={search} style={styles.banner} />}
          {query === '' && (
            <>
              <RecentSearches onSelect={onChangeText} />
              <RecentProductsRow />
              {(search.isPending || products.length > 0) && (
                <SectionHeader title={t('popular')} style={styles.popularHeader} />
              )}
            </>
          )}
        </View>
      }
      renderItem={({ item: product, index }) => (
        <View
          style={[
            styles.cell,
            index % columnCount === 0 && styles.firstCell,
            index % columnCount === columnCount - 1 && styles.lastCell,
            search.isPlaceholderData && styles.outdatedCell,
          ]}
        >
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
    />
  );
});

const styles = StyleSheet.create({
  gutters: { paddingHorizontal: spacing.gutter },
  header: { gap: spacing.xs },
  banner: { marginVertical: CELL_PADDING },
  popularHeader: { paddingTop: spacing.md, paddingBottom: CELL_PADDING },
  cell: { flexGrow: 1, padding: CELL_PADDING },
  firstCell: { paddingLeft: spacing.gutter },
  lastCell: { paddingRight: spacing.gutter },
  outdatedCell: { opacity: 0.6 },
  tile: { flexGrow: 1 },
  skeletonGrid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -CELL_PADDING },
});

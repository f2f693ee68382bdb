import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { SearchField } from '@/components/SearchField';
import { Sheet, type SheetProps } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useRecentProducts } from '@/features/recent/useRecentProducts';
import { SEARCH_DEBOUNCE_MS, useProductSearch } from '@/features/search/useProductSearch';
import type { Schemas } from '@/services/api/types';
import { spacing } from '@/theme/tokens';
import { useDebouncedValue } from '@/utils/useDebouncedValue';

import { PickerRow, PickerRowsSkeleton } from './PickerRow';

/** While search works, more recent products than this would hide its suggestions. */
const ONLINE_RECENT_COUNT = 5;

interface PickerProps {
  /** The products that are already in the comparison. */
  excludedIds: readonly (string | undefined)[];
  /** Limits the popular products that show before the user types. */
  suggestedCategory: Schemas['Category'] | undefined;
  onSelect: (productId: string) => void;
}

function ListHeading({ title }: { title: string }) {
  return (
    <Text variant="captionStrong" color="textSecondary" role="heading" style={styles.heading}>
      {title}
    </Text>
  );
}

/** Memoised, so that a keystroke renders only the field until the debounced query changes. */
const PickerResults = memo(function PickerResults({
  query,
  excludedIds,
  suggestedCategory,
  onSelect,
}: PickerProps & { query: string }) {
  const { t } = useTranslation(['compare', 'search']);
  const insets = useSafeAreaInsets();
  const isBrowsing = query === '';
  const search = useProductSearch(query, isBrowsing ? { category: suggestedCategory } : {});

  // Recent products open offline, so all of them show when the search fails.
  const recentCount = search.error ? undefined : isBrowsing ? ONLINE_RECENT_COUNT : 0;
  const recentProducts = useRecentProducts()
    .filter(({ id }) => !excludedIds.includes(id))
    .slice(0, recentCount);
  const hiddenIds = [...excludedIds, ...recentProducts.map(({ id }) => id)];
  const products = search.data?.filter(({ id }) => !hiddenIds.includes(id)) ?? [];

  const renderStatus = () => {
    if (search.error) return <ErrorState isCompact error={search.error} onRetry={search.refetch} />;
    if (products.length > 0) return search.isFetchingNextPage ? <PickerRowsSkeleton /> : null;
    if (search.isFetching) return <PickerRowsSkeleton />;
    return (
      <EmptyState
        isCompact
        icon="search-outline"
        title={t(isBrowsing ? 'search:empty.noProducts' : 'search:empty.title')}
        message={t('search:empty.hint')}
      />
    );
  };

  return (
    <BottomSheetFlatList<Schemas['PricedProduct']>
      data={products}
      keyExtractor={(product: Schemas['PricedProduct']) => product.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
      onEndReached={() => {
        if (search.hasNextPage && !search.isFetching && !search.error) void search.fetchNextPage();
      }}
      renderItem={({ item }: { item: Schemas['PricedProduct'] }) => (
        <PickerRow product={item} onPress={() => onSelect(item.id)} />
      )}
      ListHeaderComponent={
        <View>
          {recentProducts.length > 0 && <ListHeading title={t('picker.recent')} />}
          {recentProducts.map((product) => (
            <PickerRow key={product.id} product={product} onPress={() => onSelect(product.id)} />
          ))}
          {isBrowsing && products.length > 0 && <ListHeading title={t('search:popular')} />}
        </View>
      }
      ListFooterComponent={renderStatus()}
    />
  );
});

function ProductPicker(props: PickerProps) {
  const { t } = useTranslation('search');
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim(), SEARCH_DEBOUNCE_MS);
  return (
    <View style={styles.picker}>
      <SearchField placeholder={t('placeholder')} value={text} onChangeText={setText} />
      <PickerResults query={query} {...props} />
    </View>
  );
}

/** Chooses a product from the recent ones or by search. */
export function ProductPickerSheet({
  isOpen,
  onClose,
  ...props
}: PickerProps & Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const { t } = useTranslation('compare');
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      height="full"
      title={t('picker.title')}
      testID="product-picker"
    >
      <ProductPicker {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, gap: spacing.xs },
  heading: { paddingTop: spacing.md, paddingBottom: spacing.xxs },
});

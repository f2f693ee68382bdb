import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { StaleProductBanner } from '@/features/product/ProductNotices';
import { useProduct } from '@/features/product/useProduct';
import type { StackScreenProps } from '@/navigation/routes';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { spacing } from '@/theme/tokens';

import { buildComparison, SLOT_INDEXES, type SlotIndex } from './comparison';
import { HistoryComparison } from './HistoryComparison';
import { MetricTable, MetricTableSkeleton } from './MetricTable';
import { ProductPickerSheet } from './ProductPickerSheet';
import { ProductSlot } from './ProductSlot';
import { Verdict } from './Verdict';

export function CompareScreen({ navigation, route }: StackScreenProps<'Compare'>) {
  const { t } = useTranslation('compare');
  const { t: translateSize } = useTranslation('sizes');
  const system = usePreferencesStore((preferences) => preferences.sizeSystem);
  const userGender = usePreferencesStore((preferences) => preferences.sizeGender);
  const [pickerIndex, setPickerIndex] = useState<SlotIndex | null>(null);

  const { productId, otherProductId } = route.params ?? {};
  const productIds = [productId || undefined, otherProductId || undefined] as const;
  const queries = [useProduct(productIds[0]), useProduct(productIds[1])] as const;
  const selectedQueries = queries.filter((_query, index) => productIds[index] !== undefined);
  const comparison = buildComparison(
    translateSize,
    queries.map((query) => query.data),
    system,
    userGender,
  );

  const setProductId = (index: SlotIndex, id: string | undefined) =>
    navigation.setParams(index === 0 ? { productId: id } : { otherProductId: id });
  const refetchProducts = () => Promise.all(selectedQueries.map((query) => query.refetch()));

  const [oldestStaleQuery] = queries
    .filter((query) => query.error && query.data)
    .sort((first, second) => first.dataUpdatedAt - second.dataUpdatedAt);
  const hasProduct = queries.some((query) => query.data);
  const isLoading = selectedQueries.some((query) => !query.data && !query.error);

  const swapButton = (
    <IconButton
      icon="swap-horizontal"
      label={t('swap')}
      onPress={() => navigation.setParams({ productId: otherProductId, otherProductId: productId })}
    />
  );

  return (
    <Screen
      isScrollable
      header={
        <StackHeader title={t('title')} trailing={selectedQueries.length === 2 && swapButton} />
      }
      onRefresh={refetchProducts}
      testID="compare-screen"
    >
      {oldestStaleQuery && <StaleProductBanner query={oldestStaleQuery} />}
      <View style={styles.slots}>
        {SLOT_INDEXES.map((index) => (
          <View key={index} style={styles.slot} testID={`compare-slot-${index}`}>
            <ProductSlot
              query={productIds[index] === undefined ? undefined : queries[index]}
              onChoose={() => setPickerIndex(index)}
              onRemove={() => setProductId(index, undefined)}
            />
          </View>
        ))}
      </View>

      {selectedQueries.length === 0 && (
        <EmptyState
          icon="git-compare-outline"
          title={t('empty.title')}
          message={t('empty.message')}
        />
      )}
      {!hasProduct && isLoading && <MetricTableSkeleton />}
      {hasProduct && (
        <>
          <Verdict comparison={comparison} />
          <MetricTable comparison={comparison} />
          <HistoryComparison comparison={comparison} />
        </>
      )}

      <ProductPickerSheet
        isOpen={pickerIndex !== null}
        excludedIds={productIds}
        suggestedCategory={queries[pickerIndex === 0 ? 1 : 0].data?.category}
        onSelect={(id) => {
          if (pickerIndex !== null) setProductId(pickerIndex, id);
          setPickerIndex(null);
        }}
        onClose={() => setPickerIndex(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  slots: { flexDirection: 'row', gap: spacing.md },
  slot: { flex: 1 },
});

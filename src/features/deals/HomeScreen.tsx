import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountrySheet } from '@/components/CountrySheet';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { ProductRowsSkeleton } from '@/components/ProductRow';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { StaleDataBanner } from '@/components/StaleDataBanner';
import { RecentProductsRow } from '@/features/recent/RecentProductsRow';
import { formatSizePreference } from '@/features/sizes/formatSize';
import { SizePreferenceSheet } from '@/features/sizes/SizePreferenceSheet';
import { useFormat } from '@/i18n/useFormat';
import { listPageItems } from '@/services/api/paging';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { spacing } from '@/theme/tokens';

import { DealFilterChips } from './DealFilterChips';
import { useDealFiltersStore } from './dealFiltersStore';
import { DealRow } from './DealRow';
import { FeaturedDeals } from './FeaturedDeals';
import { HomeHeader } from './HomeHeader';
import { ShortcutTiles } from './ShortcutTiles';
import { type Deal, type DealFilters, useDeals, useDealsRefresh } from './useDeals';

const getDealKey = (deal: Deal) => deal.offerId;

export function HomeScreen() {
  const { t } = useTranslation('deals');
  const { formatDate } = useFormat();
  const preferences = usePreferencesStore();
  const { category, isMySizeOnly } = useDealFiltersStore();
  const [openSheet, setOpenSheet] = useState<'size' | 'country' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const anySize = formatSizePreference(preferences) ?? preferences.clothingSize;
  const categorySize = category ? formatSizePreference(preferences, category) : anySize;
  const filters = { category, isMySizeOnly: isMySizeOnly && categorySize !== null };
  const query = useDeals(filters);
  const refreshDeals = useDealsRefresh();
  const deals = listPageItems(query.data, getDealKey);
  const firstPage = query.data?.pages[0];

  const changeFilters = (changes: Partial<DealFilters>) => {
    useDealFiltersStore.setState(changes);
    if (changes.isMySizeOnly && !categorySize) setOpenSheet('size');
  };

  const title =
    firstPage && !firstPage.isToday
      ? t('earlierTitle', { date: formatDate(firstPage.date, 'weekday') })
      : t('title');
  const countText = `${deals.length}${query.hasNextPage ? '+' : ''}`;
  const summary = t(filters.isMySizeOnly ? 'countInSize' : 'count', {
    count: deals.length,
    countText,
  });

  return (
    <Screen
      header={
        <HomeHeader
          size={categorySize ?? anySize}
          country={preferences.country}
          onPressSize={() => setOpenSheet('size')}
          onPressCountry={() => setOpenSheet('country')}
        />
      }
    >
      <PagedList
        testID="deals"
        query={query}
        items={deals}
        keyExtractor={getDealKey}
        renderItem={({ item }) => <DealRow deal={item} />}
        onRefresh={refreshDeals}
        isCompact
        skeleton={<ProductRowsSkeleton count={5} />}
        empty={<NoDeals filters={filters} country={preferences.country} />}
        header={
          <View style={styles.sections}>
            {!query.isFetchNextPageError && <StaleDataBanner query={query} />}
            <FeaturedDeals hasSize={anySize !== null} />
            <ShortcutTiles />
            <RecentProductsRow />
            <View style={styles.listHeader}>
              <SectionHeader title={title} detail={deals.length > 0 ? summary : undefined} />
              <DealFilterChips filters={filters} onChange={changeFilters} />
            </View>
          </View>
        }
      />
      <SizePreferenceSheet isOpen={openSheet === 'size'} onClose={closeSheet} />
      <CountrySheet isOpen={openSheet === 'country'} onClose={closeSheet} />
    </Screen>
  );
}

function NoDeals({ filters, country }: { filters: DealFilters; country: string }) {
  const { t } = useTranslation('deals');
  const { formatCountry } = useFormat();
  const navigation = useNavigation();

  if (filters.category || filters.isMySizeOnly) {
    return (
      <EmptyState
        isCompact
        icon="options-outline"
        title={t('noMatch.title')}
        message={t('noMatch.message')}
        action={{
          label: t('noMatch.action'),
          variant: 'secondary',
          onPress: () => useDealFiltersStore.setState({ category: null, isMySizeOnly: false }),
        }}
      />
    );
  }
  return (
    <EmptyState
      isCompact
      icon="pricetag-outline"
      title={t('empty.title')}
      message={t('empty.message', { country: formatCountry(country) })}
      action={{
        label: t('empty.action'),
        variant: 'secondary',
        onPress: () => navigation.navigate('Tabs', { screen: 'Search' }),
      }}
    />
  );
}

const styles = StyleSheet.create({
  sections: { gap: 10, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  listHeader: { gap: spacing.xs, marginTop: spacing.sm, marginBottom: 6 },
});

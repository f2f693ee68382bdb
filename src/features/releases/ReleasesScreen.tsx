import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { ProductRowsSkeleton } from '@/components/ProductRow';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';
import { StaleDataBanner } from '@/components/StaleDataBanner';
import { listPageItems } from '@/services/api/paging';
import { spacing } from '@/theme/tokens';
import { useLocalDate } from '@/utils/useLocalDate';

import { buildCalendarEntries } from './calendar';
import { ReleaseCard } from './ReleaseCard';
import { ReleaseDateHeader } from './ReleaseDateHeader';
import { useReleases } from './useReleases';

export function ReleasesScreen() {
  const { t } = useTranslation('releases');
  const navigation = useNavigation();
  const query = useReleases();
  const releases = listPageItems(query.data, (release) => release.product.id);
  const entries = buildCalendarEntries(releases, useLocalDate());

  return (
    <Screen header={<StackHeader title={t('title')} />}>
      {!query.isFetchNextPageError && <StaleDataBanner query={query} style={styles.banner} />}
      <PagedList
        testID="releases"
        query={query}
        items={entries}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.type}
        stickyHeaderIndices={entries.flatMap(({ type }, index) => (type === 'date' ? index : []))}
        renderItem={({ item }) =>
          item.type === 'date' ? (
            <ReleaseDateHeader date={item.date} dayCount={item.dayCount} />
          ) : (
            <ReleaseCard release={item.release} />
          )
        }
        skeleton={
          <>
            <Skeleton width="55%" height={20} style={styles.dateSkeleton} />
            <ProductRowsSkeleton count={6} />
          </>
        }
        empty={
          <EmptyState
            icon="calendar-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('empty.action'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true }),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.gutter },
  dateSkeleton: { marginVertical: spacing.md },
});

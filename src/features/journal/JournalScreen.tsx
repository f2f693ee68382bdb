import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { useFailureToast } from '@/components/useFailureToast';
import { listPageItems } from '@/services/api/paging';
import { spacing } from '@/theme/tokens';

import { ArticleCard, ArticleCardsSkeleton } from './ArticleCard';
import { type ArticleSummary, useArticles } from './useArticles';

const getArticleKey = (article: ArticleSummary) => article.id;

export function JournalScreen() {
  const { t } = useTranslation('journal');
  const navigation = useNavigation();
  const showFailureToast = useFailureToast();
  const query = useArticles();

  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <PagedList
        testID="journal"
        query={query}
        items={listPageItems(query.data, getArticleKey)}
        keyExtractor={getArticleKey}
        getItemType={(_article, index) => (index === 0 ? 'featured' : 'row')}
        renderItem={({ item, index }) => (
          <ArticleCard
            article={item}
            isFeatured={index === 0}
            onPress={() => navigation.navigate('Article', { slug: item.slug })}
            style={styles.card}
          />
        )}
        onRefresh={() => query.refetch({ throwOnError: true }).catch(showFailureToast)}
        skeleton={<ArticleCardsSkeleton />}
        empty={
          <EmptyState
            icon="newspaper-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), onPress: () => navigation.navigate('Releases') }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
});

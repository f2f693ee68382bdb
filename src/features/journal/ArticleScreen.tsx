import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/Divider';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';
import { StaleDataBanner } from '@/components/StaleDataBanner';
import { Text } from '@/components/Text';
import type { StackScreenProps } from '@/navigation/routes';
import { hasErrorCode } from '@/services/api/ApiError';
import { radius, spacing } from '@/theme/tokens';

import { ArticleBlock } from './ArticleBlock';
import { ArticleCard, ArticleDateline } from './ArticleCard';
import { ArticleImage, COVER_ASPECT_RATIO } from './ArticleImage';
import { useArticle, useArticles } from './useArticles';

const SUGGESTION_COUNT = 2;

export function ArticleScreen({ route, navigation }: StackScreenProps<'Article'>) {
  const { t } = useTranslation('journal');
  const { slug } = route.params;
  const query = useArticle(slug);
  const suggestions = (useArticles().data?.pages[0]?.items ?? [])
    .filter((article) => article.slug !== slug)
    .slice(0, SUGGESTION_COUNT);
  const header = <StackHeader title={t('title')} />;

  if (hasErrorCode(query.error, 'article_not_found')) {
    return (
      <Screen header={header} isScrollable>
        <EmptyState
          icon="newspaper-outline"
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{ label: t('notFound.action'), onPress: () => navigation.popTo('Journal') }}
        />
      </Screen>
    );
  }

  return (
    <Screen key={slug} header={header} isScrollable onRefresh={query.refetch} testID="article">
      <StaleDataBanner query={query} />
      <QueryState query={query} skeleton={<ArticleSkeleton />}>
        {(article) => (
          <>
            {article.coverUrl && <ArticleImage url={article.coverUrl} style={styles.cover} />}
            <View style={styles.group}>
              <ArticleDateline article={article} isLong />
              <Text variant="title" role="heading">
                {article.title}
              </Text>
              {article.summary !== '' && (
                <Text variant="bodyLarge" color="textSecondary">
                  {article.summary}
                </Text>
              )}
            </View>
            <Divider />
            {article.body.map((block, index) => (
              <ArticleBlock key={index} block={block} />
            ))}
            {suggestions.length > 0 && (
              <View style={[styles.group, styles.suggestions]}>
                <SectionHeader title={t('readNext')} />
                {suggestions.map((suggestion) => (
                  <ArticleCard
                    key={suggestion.id}
                    article={suggestion}
                    onPress={() => navigation.push('Article', { slug: suggestion.slug })}
                  />
                ))}
              </View>
            )}
          </>
        )}
      </QueryState>
    </Screen>
  );
}

function ArticleSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton height="auto" radius={radius.card} style={styles.cover} />
      <Skeleton width="45%" height={10} />
      <Skeleton width="95%" height={26} />
      <Skeleton width="60%" height={26} />
      {(['100%', '92%', '97%', '70%', '100%', '88%'] as const).map((width, index) => (
        <Skeleton key={index} width={width} />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: COVER_ASPECT_RATIO, borderRadius: radius.card },
  group: { gap: spacing.sm },
  suggestions: { marginTop: spacing.lg },
  skeleton: { gap: spacing.lg },
});

import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Card } from '@/components/Card';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/useFormat';
import { radius, spacing } from '@/theme/tokens';

import { ArticleImage, COVER_ASPECT_RATIO } from './ArticleImage';
import type { ArticleSummary } from './useArticles';

export function ArticleDateline({
  article,
  isLong,
}: {
  article: ArticleSummary;
  isLong?: boolean;
}) {
  const { t } = useTranslation('journal');
  const date = useFormat().formatDate(article.publishedAt, isLong ? 'long' : 'short');
  return (
    <Text variant="caption" color="textSecondary">
      {t('dateline', { date, minutes: article.readingMinutes })}
    </Text>
  );
}

interface ArticleCardProps {
  article: ArticleSummary;
  /** A full-width cover above the title and the summary. */
  isFeatured?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ArticleCard({ article, isFeatured = false, onPress, style }: ArticleCardProps) {
  return (
    <Card padding={spacing.sm} onPress={onPress} style={[!isFeatured && styles.row, style]}>
      <ArticleImage url={article.coverUrl} style={!isFeatured && styles.thumbnail} />
      <View style={isFeatured ? styles.featuredTexts : styles.rowTexts}>
        <ArticleDateline article={article} />
        <Text variant={isFeatured ? 'heading' : 'bodyStrong'}>{article.title}</Text>
        {isFeatured && article.summary !== '' && (
          <Text color="textSecondary">{article.summary}</Text>
        )}
      </View>
    </Card>
  );
}

export function ArticleCardsSkeleton() {
  return (
    <SkeletonGroup style={styles.skeletonCards}>
      <Card padding={spacing.sm}>
        <Skeleton height="auto" radius={radius.image} style={styles.cover} />
        <View style={[styles.featuredTexts, styles.skeletonTexts]}>
          <Skeleton width="35%" height={10} />
          <Skeleton width="90%" height={22} />
          <Skeleton width="60%" height={22} />
          <Skeleton />
        </View>
      </Card>
      {[0, 1, 2].map((index) => (
        <Card key={index} padding={spacing.sm} style={styles.row}>
          <Skeleton height="auto" radius={radius.image} style={styles.thumbnail} />
          <View style={[styles.rowTexts, styles.skeletonTexts]}>
            <Skeleton width="45%" height={10} />
            <Skeleton />
            <Skeleton width="60%" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cover: { aspectRatio: COVER_ASPECT_RATIO },
  thumbnail: { width: '36%', aspectRatio: 1.4 },
  featuredTexts: { gap: 6, padding: spacing.sm, paddingTop: spacing.md },
  rowTexts: { flex: 1, gap: spacing.xs, paddingRight: spacing.xs },
  skeletonCards: { gap: spacing.sm },
  skeletonTexts: { gap: 10 },
});

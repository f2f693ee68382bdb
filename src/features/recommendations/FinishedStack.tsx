import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { FadeInView } from '@/components/FadeInView';
import { Icon } from '@/components/Icon';
import { ProductTile } from '@/components/ProductTile';
import { SectionHeader } from '@/components/SectionHeader';
import { Text } from '@/components/Text';
import { DailyOffersPrompt } from '@/features/scheduling/DailyOffersPrompt';
import { useOpenProduct } from '@/navigation/useOpenProduct';
import { heroGradient } from '@/theme/colors';
import { ThemeProvider } from '@/theme/ThemeProvider';
import { radius, spacing } from '@/theme/tokens';

import type { Stack } from './stackStore';

export function FinishedStack({ stack }: { stack: Stack }) {
  const { t } = useTranslation('recommendations');
  const navigation = useNavigation();
  const openProduct = useOpenProduct();
  const likedCards = stack.cards.filter((card) => card.reaction === 'like');

  return (
    <FadeInView style={styles.container}>
      <ThemeProvider name="dark">
        <LinearGradient
          colors={heroGradient}
          start={{ x: 0, y: 0 }}
          end={{ x: 1.1, y: 1.4 }}
          style={styles.hero}
        >
          <Icon name="checkmark-circle" size={32} color="accent" />
          <Text variant="heading" role="heading">
            {t('finished.title')}
          </Text>
          <Text>{t('finished.message', { count: stack.cards.length })}</Text>
        </LinearGradient>
      </ThemeProvider>
      <DailyOffersPrompt stackDate={stack.date} />
      {likedCards.length > 0 ? (
        <>
          <SectionHeader
            title={t('finished.likes')}
            detail={t('finished.likeCount', { count: likedCards.length })}
          />
          <View style={styles.grid}>
            {likedCards.map(({ id, product }) => (
              <View key={id} style={styles.cell}>
                <ProductTile
                  product={product}
                  onPress={() => openProduct(product)}
                  style={styles.tile}
                />
              </View>
            ))}
          </View>
        </>
      ) : (
        <Card padding={0}>
          <EmptyState
            isCompact
            icon="heart-outline"
            title={t('finished.noLikesTitle')}
            message={t('finished.noLikesMessage')}
            action={{
              label: t('editChoices'),
              variant: 'secondary',
              onPress: () => navigation.navigate('ForYouChoices'),
            }}
          />
        </Card>
      )}
    </FadeInView>
  );
}

const CELL_PADDING = spacing.md / 2;

const styles = StyleSheet.create({
  container: { gap: spacing.lg },
  hero: { gap: 6, padding: spacing.gutter, borderRadius: radius.card },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '50%', padding: CELL_PADDING },
  tile: { flexGrow: 1 },
});

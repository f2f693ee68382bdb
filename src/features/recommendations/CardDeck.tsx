import { Image } from 'expo-image';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { useOpenShop } from '@/features/alerts/useOpenShop';
import { useServices } from '@/services/ServicesContext';
import { createStyles } from '@/theme/createStyles';
import { radius, spacing } from '@/theme/tokens';
import { getProductName } from '@/utils/getProductName';

import { CARD_PADDING, MIN_IMAGE_HEIGHT } from './OfferCard';
import { type FeedCard, isAnswered, setReaction } from './stackStore';
import { SwipeCard } from './SwipeCard';

const ACTION_SIZE = 56;
const EDGE_OFFSET = 8;
const PREFETCH_COUNT = 4;
const DOUBLE_TAP_INTERVAL_MS = 700;

/** Mounts three cards at most, however long the stack is. Renders nothing once it is finished. */
export function CardDeck({ cards }: { cards: FeedCard[] }) {
  const { t } = useTranslation('recommendations');
  const styles = useStyles();
  const { clock, haptics } = useServices();
  const shopOpenTimeRef = useRef(0);
  const openShop = useOpenShop();
  const [topCard, ...laterCards] = cards.filter((card) => !isAnswered(card));
  const [nextCard] = laterCards;
  useImagePrefetch(laterCards.slice(0, PREFETCH_COUNT));
  if (!topCard) return null;

  const answer = (reaction: 'like' | 'pass') => {
    if (reaction === 'like') haptics.playSuccess();
    else haptics.playImpact();
    setReaction(topCard.id, reaction);
    if (nextCard) AccessibilityInfo.announceForAccessibility(getProductName(nextCard.product));
  };
  const openTopShop = () => {
    const { id, bestOffer, isSizeApplied } = topCard.product;
    const nowMs = clock.now().getTime();
    // The second tap of a double tap would answer the next card, which the user has not seen.
    if (!bestOffer || Math.abs(nowMs - shopOpenTimeRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    shopOpenTimeRef.current = nowMs;
    setReaction(topCard.id, 'opened');
    openShop({
      url: bestOffer.affiliateUrl,
      productId: id,
      sizeKey: isSizeApplied ? bestOffer.size.key : null,
    });
  };

  return (
    <View style={styles.container}>
      <View style={styles.deck}>
        {laterCards.length > 1 && <View style={[styles.edge, styles.farEdge]} />}
        {nextCard && <View style={styles.edge} />}
        {[nextCard, topCard, cards.findLast(isAnswered)].map(
          (card) =>
            card && (
              <SwipeCard key={card.id} card={card} isTop={card === topCard} onSwipe={answer} />
            ),
        )}
      </View>
      <View style={styles.actions}>
        <IconButton
          icon="close"
          label={t('pass')}
          size={ACTION_SIZE}
          onPress={() => answer('pass')}
        />
        <Button
          label={t('openShop')}
          variant="secondary"
          trailingIcon="open-outline"
          isDisabled={!topCard.product.bestOffer}
          onPress={openTopShop}
          style={styles.shopButton}
        />
        <IconButton
          icon="heart"
          variant="accent"
          label={t('like')}
          size={ACTION_SIZE}
          onPress={() => answer('like')}
        />
      </View>
    </View>
  );
}

function useImagePrefetch(cards: FeedCard[]): void {
  // A string, so that the effect runs when the URLs change and not when the array does.
  const urlLines = cards.flatMap(({ product }) => product.imageUrl ?? []).join('\n');
  useEffect(() => {
    if (urlLines) void Image.prefetch(urlLines.split('\n'), 'memory-disk');
  }, [urlLines]);
}

export function CardDeckSkeleton() {
  const styles = useStyles();
  return (
    <SkeletonGroup style={styles.container}>
      <View style={[styles.deck, styles.skeletonCard]}>
        <Skeleton height="auto" radius={radius.image} style={styles.skeletonImage} />
        <View style={styles.skeletonTexts}>
          <Skeleton width="45%" height={10} />
          <Skeleton width="75%" height={18} />
          <Skeleton width="40%" height={30} />
        </View>
      </View>
      <View style={styles.actions}>
        <Skeleton width={ACTION_SIZE} height={ACTION_SIZE} radius={radius.pill} />
        <Skeleton
          width="auto"
          height={ACTION_SIZE}
          radius={radius.button}
          style={styles.shopButton}
        />
        <Skeleton width={ACTION_SIZE} height={ACTION_SIZE} radius={radius.pill} />
      </View>
    </SkeletonGroup>
  );
}

const useStyles = createStyles(({ colors }) => {
  const surface = {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  };
  return {
    container: { flexGrow: 1, gap: spacing.md },
    deck: { flexGrow: 1, marginBottom: 2 * EDGE_OFFSET, zIndex: 1 },
    edge: {
      ...surface,
      position: 'absolute',
      height: 60,
      left: 10,
      right: 10,
      bottom: -EDGE_OFFSET,
    },
    farEdge: { left: 22, right: 22, bottom: -2 * EDGE_OFFSET, opacity: 0.6 },
    actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    shopButton: { flex: 1, paddingHorizontal: spacing.sm },
    skeletonCard: { ...surface, padding: CARD_PADDING },
    skeletonImage: { flexGrow: 1, minHeight: MIN_IMAGE_HEIGHT },
    skeletonTexts: { gap: spacing.md, padding: spacing.sm, paddingTop: spacing.lg },
  };
});

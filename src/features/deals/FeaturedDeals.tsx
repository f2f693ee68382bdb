import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { HorizontalScroll } from '@/components/HorizontalScroll';
import { Skeleton, SkeletonGroup } from '@/components/Skeleton';
import { createStyles } from '@/theme/createStyles';
import { radius, spacing } from '@/theme/tokens';

import { FEATURED_CARD_HEIGHT, FeaturedDealCard } from './FeaturedDealCard';
import { type Deal, useDeals } from './useDeals';

const MAX_CARD_COUNT = 5;
const DOT_SIZE = 6;

/** The first deals, with one for each product. */
function selectFeaturedDeals(deals: Deal[]): Deal[] {
  const productIds = deals.map((deal) => deal.product.id);
  return deals
    .filter((deal, index) => productIds.indexOf(deal.product.id) === index)
    .slice(0, MAX_CARD_COUNT);
}

/** The carousel of the largest falls. The list below it reports a failure or an empty day. */
export function FeaturedDeals({ hasSize }: { hasSize: boolean }) {
  const styles = useStyles();
  const query = useDeals({ category: null, isMySizeOnly: hasSize });
  const deals = selectFeaturedDeals(query.data?.pages[0]?.items ?? []);

  if (query.isPending) {
    return (
      <SkeletonGroup>
        <Skeleton height={FEATURED_CARD_HEIGHT} radius={radius.sheet} />
        <View style={styles.dots} />
      </SkeletonGroup>
    );
  }
  // The key returns a carousel of other deals to its first card.
  const key = deals.map((deal) => deal.offerId).join();
  return deals.length > 0 && <Carousel key={key} deals={deals} />;
}

function Carousel({ deals }: { deals: Deal[] }) {
  const styles = useStyles();
  const [scrolledIndex, setScrolledIndex] = useState(0);
  const cardWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const interval = cardWidth + spacing.sm;

  return (
    <View>
      <HorizontalScroll
        snapToInterval={interval}
        decelerationRate="fast"
        disableIntervalMomentum
        scrollEventThrottle={50}
        onScroll={(event) =>
          setScrolledIndex(Math.round(event.nativeEvent.contentOffset.x / interval))
        }
      >
        {deals.map((deal, index) => (
          <FeaturedDealCard key={deal.offerId} deal={deal} rank={index + 1} width={cardWidth} />
        ))}
      </HorizontalScroll>
      <View aria-hidden style={styles.dots}>
        {deals.length > 1 &&
          deals.map((deal, index) => (
            <View
              key={deal.offerId}
              style={[styles.dot, index === scrolledIndex && styles.currentDot]}
            />
          ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  dots: {
    height: DOT_SIZE,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xs,
    marginTop: 10,
  },
  dot: { width: DOT_SIZE, borderRadius: radius.pill, backgroundColor: colors.border },
  currentDot: { width: 3 * DOT_SIZE, backgroundColor: colors.text },
}));

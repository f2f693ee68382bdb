import { useQueryClient } from '@tanstack/react-query';
import { cloneElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { useRefreshControl } from '@/components/useRefreshControl';
import { useOpenShop } from '@/features/alerts/useOpenShop';
import { useRecordRecentProduct } from '@/features/recent/useRecordRecentProduct';
import { SaveButton } from '@/features/saved/SaveButton';
import { useLiveUpdates } from '@/features/saved/useLiveUpdates';
import { SizePreferenceSheet } from '@/features/sizes/SizePreferenceSheet';
import { useSizePreference } from '@/features/sizes/useSizePreference';
import type { StackScreenProps } from '@/navigation/routes';
import { createStyles } from '@/theme/createStyles';
import { spacing } from '@/theme/tokens';

import type { Listing } from './listings';
import { ProductActions } from './ProductActions';
import { ProductDetails } from './ProductDetails';
import { ProductHeader } from './ProductHeader';
import { ProductHero } from './ProductHero';
import { SizeNotice, StaleProductBanner } from './ProductNotices';
import { ProductSkeleton } from './ProductSkeleton';
import { buildSelection, type SizeChoice } from './selection';
import { ShareButton } from './ShareButton';
import { COLOURWAYS_KEY } from './usePricedColourways';
import { useProduct } from './useProduct';
import { useProductPageState } from './useProductPageState';

export function ProductScreen({ route, navigation }: StackScreenProps<'Product'>) {
  const { t } = useTranslation('product');
  const { t: translateSize } = useTranslation('sizes');
  const styles = useStyles();
  const queryClient = useQueryClient();
  const { sizeGender } = useSizePreference();
  const openShop = useOpenShop();
  const { page, updatePage, openColourway } = useProductPageState(route.params);
  const [isSizeSheetOpen, setIsSizeSheetOpen] = useState(false);
  const query = useProduct(page.productId, route.params.sizeKey);
  const product = query.data;
  const productId = product?.id ?? page.productId;

  const refreshPrices = () =>
    Promise.all([
      query.refetch(),
      queryClient.invalidateQueries({ queryKey: [COLOURWAYS_KEY, productId] }),
    ]);
  useRecordRecentProduct(page.productId, query);
  useLiveUpdates([productId], refreshPrices);
  const refreshControl = useRefreshControl(refreshPrices);
  const progressViewOffset = useSafeAreaInsets().top;

  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));

  const summary = product ?? page.preview;
  if (query.isNotFound || (query.error && !summary)) {
    return (
      <Screen isScrollable header={<StackHeader />}>
        {query.isNotFound ? (
          <EmptyState
            icon="search-outline"
            title={t('notFound.title')}
            message={t('notFound.message')}
            action={{
              label: t('notFound.action'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Search' }, { pop: true }),
            }}
          />
        ) : (
          <ErrorState error={query.error} onRetry={query.refetch} />
        )}
      </Screen>
    );
  }

  const selection =
    product && buildSelection(translateSize, product, page.sizeChoice, page.system, sizeGender);
  const { previousColourway } = page;
  const sizeKey = selection?.sizeKey ?? null;
  const chooseSize = (sizeChoice: SizeChoice) => updatePage({ sizeChoice, isScanned: false });
  const buyListing = (listing: Listing) =>
    openShop({ url: listing.affiliateUrl, productId, sizeKey });

  return (
    <View testID="product-screen" style={styles.screen}>
      <ProductHeader
        title={summary?.model ?? ''}
        subtitle={[selection?.sizeLabel, summary?.colourway].filter(Boolean).join(' · ')}
        scrollOffset={scrollOffset}
        actions={
          selection && (
            <>
              <IconButton
                icon="git-compare-outline"
                label={t('compare')}
                onPress={() => navigation.navigate('Compare', { productId })}
              />
              <SaveButton productId={productId} sizeKey={sizeKey} />
            </>
          )
        }
      />
      <Animated.ScrollView
        onScroll={handleScroll}
        scrollEventThrottle={16}
        refreshControl={refreshControl && cloneElement(refreshControl, { progressViewOffset })}
      >
        <ProductHero
          product={summary}
          trailing={selection && <ShareButton selection={selection} />}
        />
        <View style={styles.content}>
          {selection && (
            <>
              <StaleProductBanner query={query} />
              <SizeNotice
                selection={selection}
                choice={page.sizeChoice}
                isScanned={page.isScanned}
                onSizeChange={chooseSize}
              />
              <ProductDetails
                selection={selection}
                isUpdating={!query.fetchedSnapshot && !query.error}
                onSizeChange={chooseSize}
                onSystemChange={(system) => updatePage({ system })}
                onColourwayChange={(colourway) => openColourway(selection.product, colourway)}
                onEditPreference={() => setIsSizeSheetOpen(true)}
                onBuy={buyListing}
              />
            </>
          )}
          {!selection && query.error && (
            <View>
              <ErrorState error={query.error} onRetry={query.refetch} isCompact />
              {previousColourway && (
                <Button
                  variant="text"
                  size="small"
                  label={t('previousColourway', { colourway: previousColourway.preview.colourway })}
                  onPress={() => updatePage({ ...previousColourway, previousColourway: undefined })}
                />
              )}
            </View>
          )}
          {!selection && !query.error && <ProductSkeleton />}
        </View>
      </Animated.ScrollView>
      {selection && <ProductActions selection={selection} onBuy={buyListing} />}
      <SizePreferenceSheet isOpen={isSizeSheetOpen} onClose={() => setIsSizeSheetOpen(false)} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
}));

import { Image } from 'expo-image';
import { useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { createStyles } from '@/theme/createStyles';
import { motion, radius } from '@/theme/tokens';

import { ProductPlaceholder } from './ProductPlaceholder';

interface ProductImageProps {
  url: string | null | undefined;
  /** Chooses the placeholder drawing. */
  category?: 'sneakers' | 'clothing';
  /** Sets the tile's size, with `width`, `height` or `aspectRatio`. */
  style?: StyleProp<ViewStyle>;
}

/** Tries `url`, then the copy that is kept for a recent product. `sourceUrl` is null after both. */
function useImageSource(url: ProductImageProps['url']) {
  const { imageStore } = useServices();
  // Naming the URL that failed keeps the fallback out of recycled list rows.
  const [fallback, setFallback] = useState<{ failedUrl: string; localUrl: string | null }>();
  const hasFailed = fallback !== undefined && fallback.failedUrl === url;

  const handleError = async () => {
    if (!url) return;
    setFallback({
      failedUrl: url,
      localUrl: hasFailed ? null : await imageStore.findLocalUrl(url),
    });
  };
  return { sourceUrl: hasFailed ? fallback.localUrl : url, handleError };
}

/** A decorative picture contained in its tile, with a drawing for a missing or dead link. */
export function ProductImage({ url, category = 'sneakers', style }: ProductImageProps) {
  const styles = useStyles();
  const { sourceUrl, handleError } = useImageSource(url);

  return (
    <View aria-hidden style={[styles.tile, style]}>
      <View style={styles.frame}>
        {sourceUrl ? (
          <Image
            source={sourceUrl}
            recyclingKey={sourceUrl}
            contentFit="contain"
            cachePolicy="memory-disk"
            transition={motion.fadeDurationMs}
            onError={handleError}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <ProductPlaceholder category={category} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: radius.image,
    backgroundColor: colors.imageBackground,
  },
  frame: { position: 'absolute', top: '5%', right: '5%', bottom: '5%', left: '5%' },
}));

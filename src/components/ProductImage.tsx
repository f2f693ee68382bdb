import { Image } from 'expo-image';
import { useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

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

/** A decorative picture contained in its tile, with a drawing for a missing or dead link. */
export function ProductImage({ url, category = 'sneakers', style }: ProductImageProps) {
  const styles = useStyles();
  // Storing the URL rather than a flag keeps a failure out of recycled list rows.
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  return (
    <View aria-hidden style={[styles.tile, style]}>
      <View style={styles.frame}>
        {url && url !== failedUrl ? (
          <Image
            source={url}
            recyclingKey={url}
            contentFit="contain"
            cachePolicy="memory-disk"
            transition={motion.fadeDurationMs}
            onError={() => setFailedUrl(url)}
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

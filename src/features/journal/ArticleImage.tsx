import { Image } from 'expo-image';
import { useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/Icon';
import { createStyles } from '@/theme/createStyles';
import { motion, radius } from '@/theme/tokens';

export const COVER_ASPECT_RATIO = 1.6;

interface ArticleImageProps {
  url: string | null;
  /** A figure takes its picture's proportions; a cover is cropped. */
  isFigure?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A cover or a figure, with a placeholder for a missing or dead link. */
export function ArticleImage({ url, isFigure = false, style }: ArticleImageProps) {
  const styles = useStyles();
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const [aspectRatio, setAspectRatio] = useState(COVER_ASPECT_RATIO);

  return (
    <View aria-hidden style={[styles.frame, { aspectRatio }, style]}>
      {url && url !== failedUrl ? (
        <Image
          source={url}
          recyclingKey={url}
          contentFit={isFigure ? 'contain' : 'cover'}
          transition={motion.fadeDurationMs}
          onLoad={({ source }) => {
            if (isFigure && source.height > 0) setAspectRatio(source.width / source.height);
          }}
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={isFigure ? 'image-outline' : 'newspaper-outline'} size={32} color="outline" />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
    borderRadius: radius.image,
    backgroundColor: colors.input,
  },
}));

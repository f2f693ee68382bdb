import { View } from 'react-native';

import { Divider } from '@/components/Divider';
import { Text } from '@/components/Text';
import { createStyles } from '@/theme/createStyles';
import { spacing } from '@/theme/tokens';

import { ArticleImage } from './ArticleImage';
import { ArticleProductCard } from './ArticleProductCard';
import { RichText } from './RichText';
import type { Block } from './useArticles';

const MAX_INDENT_DEPTH = 3;

/** A block type from a newer server renders nothing. */
export function ArticleBlock({ block }: { block: Block }) {
  const styles = useStyles();

  switch (block.type) {
    case 'heading':
      return (
        <RichText spans={block.spans} variant="heading" role="heading" style={styles.heading} />
      );
    case 'subheading':
      return <RichText spans={block.spans} variant="subtitle" role="heading" />;
    case 'paragraph':
      return <RichText spans={block.spans} variant="bodyLarge" style={styles.text} />;
    case 'quote':
      return (
        <View style={styles.quote}>
          <RichText spans={block.spans} variant="section" />
        </View>
      );
    case 'listItem': {
      const marginLeft = Math.min(block.depth, MAX_INDENT_DEPTH) * spacing.xl;
      return (
        <View style={[styles.listItem, { marginLeft }]}>
          <Text variant="subtitle" color="accent" style={[styles.text, styles.marker]}>
            {block.marker}
          </Text>
          <RichText spans={block.spans} variant="bodyLarge" style={[styles.text, styles.fill]} />
        </View>
      );
    }
    case 'image':
      return (
        <View style={styles.figure}>
          <ArticleImage url={block.url} isFigure />
          {block.description !== '' && (
            <Text variant="caption" color="textSecondary">
              {block.description}
            </Text>
          )}
        </View>
      );
    case 'product':
      return <ArticleProductCard product={block.product} />;
    case 'divider':
      return <Divider />;
    default:
      return null;
  }
}

const useStyles = createStyles(({ colors }) => ({
  heading: { marginTop: spacing.md, marginBottom: -spacing.xs },
  text: { lineHeight: 26 },
  fill: { flex: 1 },
  quote: {
    marginVertical: spacing.sm,
    paddingLeft: spacing.lg,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
  },
  listItem: { flexDirection: 'row', gap: spacing.xs, marginVertical: -spacing.xs },
  marker: { minWidth: spacing.gutter },
  figure: { gap: spacing.sm, marginVertical: spacing.xs },
}));

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Text as NativeText } from 'react-native';

import { Text, type TextProps } from '@/components/Text';
import { showToast } from '@/components/toastStore';
import type { Schemas } from '@/services/api/types';
import { useServices } from '@/services/ServicesContext';
import { createStyles } from '@/theme/createStyles';
import { fonts } from '@/theme/typography';

type Span = Schemas['TextSpan'];

/** One run of text with emphasis, links and product names. */
export function RichText({ spans, ...textProps }: TextProps & { spans: Span[] }) {
  const { t } = useTranslation('journal');
  const styles = useStyles();
  const navigation = useNavigation();
  const { shopBrowser } = useServices();

  const openLink = async ({ url, productId }: Span) => {
    if (productId) navigation.navigate('Product', { productId });
    else if (url && (await shopBrowser.open(url)) === 'failed') {
      showToast({ message: t('linkFailed') });
    }
  };

  return (
    <Text {...textProps}>
      {spans.map((span, index) => {
        const isLink = Boolean(span.url ?? span.productId);
        return (
          <NativeText
            key={index}
            role={isLink ? 'link' : undefined}
            onPress={isLink ? () => void openLink(span) : undefined}
            style={[
              span.isItalic && styles.italic,
              span.isBold && styles.bold,
              span.isCode && styles.code,
              isLink && styles.link,
            ]}
          >
            {span.text}
          </NativeText>
        );
      })}
    </Text>
  );
}

const useStyles = createStyles(({ colors }) => ({
  italic: { fontFamily: fonts.italic },
  bold: { fontFamily: fonts.bold },
  code: { backgroundColor: colors.input },
  link: { color: colors.accent, textDecorationLine: 'underline' },
}));

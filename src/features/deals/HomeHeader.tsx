import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { PressableScale } from '@/components/PressableScale';
import { Text } from '@/components/Text';
import { Wordmark } from '@/components/Wordmark';
import { useFormat } from '@/i18n/useFormat';
import { createStyles } from '@/theme/createStyles';
import { dimensions, radius, spacing } from '@/theme/tokens';
import { useIsNarrow } from '@/utils/useIsNarrow';

const MAX_COUNTRY_NAME_LENGTH = 9;
const MAX_FONT_SCALE = 1.3;
/** In a narrower window, larger text would cut off the size. */
const MIN_SCALABLE_WIDTH = 375;

interface HomeHeaderProps {
  size: string | null;
  country: string;
  onPressSize: () => void;
  onPressCountry: () => void;
}

export function HomeHeader({ size, country, onPressSize, onPressCountry }: HomeHeaderProps) {
  const { t } = useTranslation('deals');
  const styles = useStyles();
  const navigation = useNavigation();
  const countryName = useFormat().formatCountry(country);
  const isNameTooLong = useIsNarrow() || countryName.length > MAX_COUNTRY_NAME_LENGTH;
  const countryCode = country === 'GB' ? 'UK' : country;

  return (
    <View style={styles.header}>
      <Wordmark />
      <View style={styles.pill}>
        <PillButton
          text={size ?? t('header.noSize')}
          label={size ? t('header.size', { size }) : t('header.setSize')}
          onPress={onPressSize}
        />
        <View style={styles.separator} />
        <PillButton
          text={isNameTooLong ? countryCode : countryName}
          label={t('header.country', { country: countryName })}
          onPress={onPressCountry}
        />
      </View>
      <IconButton
        icon="barcode-outline"
        variant="accent"
        label={t('header.scan')}
        onPress={() => navigation.navigate('Scanner')}
      />
    </View>
  );
}

function PillButton(props: { text: string; label: string; onPress: () => void }) {
  const styles = useStyles();
  const maxFontScale = useWindowDimensions().width < MIN_SCALABLE_WIDTH ? 1 : MAX_FONT_SCALE;
  return (
    <PressableScale aria-label={props.label} onPress={props.onPress} style={styles.pillButton}>
      <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={maxFontScale}>
        {props.text}
      </Text>
    </PressableScale>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  pill: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: 'auto',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.input,
  },
  pillButton: {
    flexShrink: 1,
    minWidth: dimensions.touchTarget,
    minHeight: dimensions.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
  },
  separator: { width: 1, height: 16, opacity: 0.5, backgroundColor: colors.outline },
}));

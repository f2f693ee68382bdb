import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { HoodieIllustration } from '@/features/onboarding/illustrations/HoodieIllustration';
import { SneakerIllustration } from '@/features/onboarding/illustrations/SneakerIllustration';
import { createStyles } from '@/theme/createStyles';
import { radius, spacing } from '@/theme/tokens';

/** Shown until the user has made the For you choices, as after skipping onboarding. */
export function ChoicesPrompt({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('recommendations');
  const styles = useStyles();
  return (
    <View style={styles.prompt}>
      <View aria-hidden style={styles.cards}>
        <View style={[styles.card, styles.backCard]}>
          <HoodieIllustration />
        </View>
        <View style={[styles.card, styles.frontCard]}>
          <SneakerIllustration />
        </View>
      </View>
      <Text variant="heading" role="heading" align="center">
        {t('prompt.title')}
      </Text>
      <Text color="textSecondary" align="center">
        {t('prompt.message')}
      </Text>
      <Button label={t('prompt.action')} onPress={onPress} style={styles.action} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  prompt: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  cards: { flexDirection: 'row', justifyContent: 'center', paddingVertical: spacing.xl },
  card: {
    width: '48%',
    maxWidth: 180,
    aspectRatio: 0.82,
    padding: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 5,
    borderColor: colors.raised,
    backgroundColor: colors.imageBackground,
    boxShadow: [{ offsetX: 0, offsetY: 6, blurRadius: 18, color: colors.shadow }],
  },
  backCard: { transform: [{ rotate: '-8deg' }] },
  frontCard: { marginLeft: -spacing.xxl, transform: [{ rotate: '7deg' }] },
  action: { marginTop: spacing.lg },
}));

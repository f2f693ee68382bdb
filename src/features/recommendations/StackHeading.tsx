import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ProgressBar } from '@/components/ProgressBar';
import { TabHeader } from '@/components/TabHeader';
import { Text } from '@/components/Text';
import { formatSizePreference } from '@/features/sizes/formatSize';
import { useServices } from '@/services/ServicesContext';
import { usePreferencesStore } from '@/stores/preferencesStore';
import { createStyles } from '@/theme/createStyles';
import { radius, spacing } from '@/theme/tokens';

import { type FeedCard, isAnswered, setReaction } from './stackStore';

/** The tab's title, with Undo, the position in `cards` and a progress bar once there are cards. */
export function StackHeading({ cards }: { cards: FeedCard[] }) {
  const { t } = useTranslation(['recommendations', 'common']);
  const styles = useStyles();
  const { haptics } = useServices();
  const size = usePreferencesStore((preferences) =>
    formatSizePreference(preferences, preferences.category),
  );
  const answeredCards = cards.filter(isAnswered);
  const lastAnsweredCard = answeredCards.at(-1);
  const position = Math.min(answeredCards.length + 1, cards.length);

  const controls = (
    <>
      {lastAnsweredCard && (
        <IconButton
          icon="arrow-undo"
          label={t('undo')}
          onPress={() => {
            haptics.playSelection();
            setReaction(lastAnsweredCard.id, 'none');
          }}
        />
      )}
      <View style={styles.counter}>
        <Text variant="label" maxFontSizeMultiplier={1.3}>
          {t('position', { position, total: cards.length })}
        </Text>
      </View>
    </>
  );

  return (
    <>
      <TabHeader
        title={t('common:tabs.ForYou')}
        subtitle={size ? t('subtitle', { size }) : t('subtitleAnySize')}
        trailing={cards.length > 0 && controls}
      />
      <View style={styles.progress}>
        {cards.length > 0 && (
          <ProgressBar value={answeredCards.length} max={cards.length} label={t('progress')} />
        )}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  counter: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.chip,
    backgroundColor: colors.input,
  },
  progress: { height: spacing.lg, paddingHorizontal: spacing.gutter },
}));

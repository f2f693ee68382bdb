import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { PressableScale } from '@/components/PressableScale';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Wordmark } from '@/components/Wordmark';
import { dimensions, spacing } from '@/theme/tokens';

import { type Step, STEPS } from './onboardingStore';

interface OnboardingHeaderProps {
  step: Step;
  onBack: () => void;
  onSkip: () => void;
}

export function OnboardingHeader({ step, onBack, onSkip }: OnboardingHeaderProps) {
  const { t } = useTranslation(['onboarding', 'common']);
  const position = STEPS.indexOf(step) + 1;
  const progressLabel = t('progress', { position, total: STEPS.length });

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        {position === 1 ? (
          <Wordmark />
        ) : (
          <>
            <IconButton icon="chevron-back" label={t('common:back')} onPress={onBack} />
            <Text
              aria-hidden
              variant="label"
              color="textSecondary"
              align="center"
              style={styles.position}
            >
              {progressLabel}
            </Text>
          </>
        )}
        <PressableScale onPress={() => onSkip()} style={styles.skip}>
          <Text variant="bodyStrong" color="textSecondary" align="right">
            {t('skip')}
          </Text>
        </PressableScale>
      </View>
      <ProgressBar value={position} max={STEPS.length} label={progressLabel} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  position: { flex: 1 },
  skip: {
    minWidth: dimensions.touchTarget,
    minHeight: dimensions.touchTarget,
    justifyContent: 'center',
  },
});

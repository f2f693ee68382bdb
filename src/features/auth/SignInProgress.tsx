import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { useTheme } from '@/theme/ThemeProvider';

import { useAccountMerge } from './useAccountMerge';

/** Shown from the redemption of a grant until the merge has completed. */
export function SignInProgress() {
  const { t } = useTranslation(['auth', 'common']);
  const { colors } = useTheme();
  const { hasFailed, retryMerge } = useAccountMerge();

  if (hasFailed) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="warning"
        title={t('progress.delayedTitle')}
        message={t('progress.delayedMessage')}
        action={{ label: t('common:retry'), icon: 'refresh', onPress: retryMerge }}
      />
    );
  }
  return (
    <EmptyState icon="sync" title={t('progress.title')} message={t('progress.message')}>
      <ActivityIndicator color={colors.accent} />
    </EmptyState>
  );
}

import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';

export function RecoveryScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation('crash');
  return (
    <Screen isScrollable>
      <EmptyState
        icon="footsteps-outline"
        title={t('title')}
        message={t('message')}
        action={{ label: t('restart'), icon: 'refresh', onPress: onRestart }}
      />
    </Screen>
  );
}

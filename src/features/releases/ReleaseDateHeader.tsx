import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { SectionHeader } from '@/components/SectionHeader';
import { useFormat } from '@/i18n/useFormat';
import { createStyles } from '@/theme/createStyles';
import { spacing } from '@/theme/tokens';
import { useIsNarrow } from '@/utils/useIsNarrow';

const IMMINENT_DAY_COUNT = 2;

export function ReleaseDateHeader({ date, dayCount }: { date: string; dayCount: number }) {
  const { t } = useTranslation('releases');
  const styles = useStyles();
  const dateText = useFormat().formatDate(date, useIsNarrow() ? 'weekday' : 'longWeekday');

  const getCountdown = () => {
    if (dayCount < 0) return t('countdown.released');
    if (dayCount === 0) return t('countdown.today');
    if (dayCount === 1) return t('countdown.tomorrow');
    return t('countdown.days', { dayCount });
  };

  return (
    <SectionHeader
      title={dateText.charAt(0).toUpperCase() + dateText.slice(1)}
      trailing={
        <Badge
          label={getCountdown()}
          tone={dayCount <= IMMINENT_DAY_COUNT ? 'accent' : 'neutral'}
        />
      }
      style={styles.header}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: 10,
    backgroundColor: colors.background,
  },
}));

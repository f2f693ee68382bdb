import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { useFormat } from '@/i18n/useFormat';
import { getFailureKind } from '@/services/api/ApiError';

import { Banner } from './Banner';
import { failureIcons } from './ErrorState';

interface StaleDataBannerProps {
  query: { data: unknown; error: unknown; dataUpdatedAt: number; refetch: () => unknown };
  style?: StyleProp<ViewStyle>;
}

/** Says why, and since when, the data on screen is old. Renders nothing while it is current. */
export function StaleDataBanner({ query, style }: StaleDataBannerProps) {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormat();
  if (!query.error || query.data === undefined) return null;

  const kind = getFailureKind(query.error);
  return (
    <Banner
      tone="warning"
      icon={failureIcons[kind]}
      message={t(`failure.${kind}.staleData`, { time: formatTimestamp(query.dataUpdatedAt) })}
      action={{ label: t('retry'), onPress: query.refetch }}
      style={style}
    />
  );
}

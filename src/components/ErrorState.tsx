import { useTranslation } from 'react-i18next';

import { getFailureKind } from '@/services/api/ApiError';

import { EmptyState } from './EmptyState';

export const failureIcons = {
  offline: 'cloud-offline-outline',
  timeout: 'time-outline',
  server: 'alert-circle-outline',
} as const;

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
  isCompact?: boolean;
}

/** The offline, timeout or server-error view of a failed request, with Retry. */
export function ErrorState({ error, onRetry, isCompact }: ErrorStateProps) {
  const { t } = useTranslation();
  const kind = getFailureKind(error);
  return (
    <EmptyState
      icon={failureIcons[kind]}
      tone={kind === 'server' ? 'error' : 'warning'}
      title={t(`failure.${kind}.title`)}
      message={t(`failure.${kind}.message`)}
      action={{ label: t('retry'), icon: 'refresh', variant: 'secondary', onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}

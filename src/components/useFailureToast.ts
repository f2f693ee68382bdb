import { useTranslation } from 'react-i18next';

import { getFailureKind } from '@/services/api/ApiError';

import { showToast } from './toastStore';

/** Returns a function that reports a failed action, with Retry when `onRetry` is given. */
export function useFailureToast() {
  const { t } = useTranslation();
  return (error: unknown, onRetry?: () => void) =>
    showToast({
      message: t(`failure.${getFailureKind(error)}.title`),
      action: onRetry && { label: t('retry'), onPress: onRetry },
    });
}

import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/toastStore';
import { useFlushPreferences } from '@/features/preferences/useFlushPreferences';
import { getFailureKind, hasErrorCode } from '@/services/api/ApiError';
import { useApi } from '@/services/api/useApi';

import type { Alert, AlertInput } from './alertSchemas';
import { useAlertCache } from './useAlerts';

const EXPLAINED_ERROR_CODES = ['alert_limit_reached', 'release_not_upcoming'] as const;

/** Returns a function that words the failure of a request about an alert. */
export function useAlertErrorMessage() {
  const { t } = useTranslation(['alerts', 'common']);
  return (error: unknown) => {
    const code = EXPLAINED_ERROR_CODES.find((candidate) => hasErrorCode(error, candidate));
    return code ? t(`errors.${code}`) : t(`common:failure.${getFailureKind(error)}.title`);
  };
}

export function useAlertActions() {
  const { t } = useTranslation(['alerts', 'common']);
  const api = useApi();
  const flushPreferences = useFlushPreferences();
  const getErrorMessage = useAlertErrorMessage();
  const { putAlert, removeAlert } = useAlertCache();

  function showFailure(error: unknown, onRetry: () => void): void {
    showToast({
      message: getErrorMessage(error),
      action: { label: t('common:retry'), onPress: onRetry },
    });
  }

  /** Creates the alert, or replaces the one with `editedId`. Rejects with `ApiError`. */
  async function saveAlert(body: AlertInput, editedId?: string): Promise<Alert> {
    // The server takes the baseline in the country that it has stored.
    await flushPreferences();
    const alert = editedId
      ? await api.put('/alerts/{alert_id}', { path: { alert_id: editedId }, body })
      : await api.post('/alerts', { body });
    putAlert(alert, editedId);
    return alert;
  }

  /** Rejects with `ApiError`. */
  async function setAlertEnabled({ id }: Alert, isEnabled: boolean): Promise<void> {
    const body = { state: isEnabled ? 'active' : 'paused' } as const;
    putAlert(await api.patch('/alerts/{alert_id}', { path: { alert_id: id }, body }));
  }

  function restoreAlert(alert: Alert): void {
    api.post('/alerts/restore', { body: alert }).then(
      (restoredAlert) => putAlert(restoredAlert),
      (error) => showFailure(error, () => restoreAlert(alert)),
    );
  }

  /** Reports the outcome in a toast, with Undo or Retry. */
  async function deleteAlert(alert: Alert): Promise<void> {
    try {
      await api.delete('/alerts/{alert_id}', { path: { alert_id: alert.id } });
    } catch (error) {
      if (!hasErrorCode(error, 'alert_not_found')) {
        showFailure(error, () => void deleteAlert(alert));
        return;
      }
    }
    removeAlert(alert.id);
    showToast({
      message: t(alert.type === 'release' ? 'reminder.deleted' : 'deleted'),
      action: { label: t('common:undo'), onPress: () => restoreAlert(alert) },
    });
  }

  return { saveAlert, setAlertEnabled, deleteAlert, showFailure };
}

import type { PermissionResponse } from 'expo';

import type { PermissionState } from '../types';

export function getPermissionState(response: PermissionResponse): PermissionState {
  const { status, granted, canAskAgain } = response;
  // Android 13 keeps `granted` true while the app's notifications are disabled by another setting.
  if (granted) return status === 'denied' ? 'denied' : 'granted';
  // A fresh Android 13 install reports `denied` before any prompt, so `canAskAgain` decides.
  return canAskAgain ? 'undetermined' : 'denied';
}

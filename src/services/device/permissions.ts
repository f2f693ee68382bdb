import type { PermissionResponse } from 'expo';

import type { PermissionState } from '../types';

/** A fresh Android 13 install reports `denied` before any prompt, so `canAskAgain` decides. */
export function getPermissionState({ granted, canAskAgain }: PermissionResponse): PermissionState {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

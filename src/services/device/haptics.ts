import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { Haptics } from '../types';

/** A phone without a vibration motor rejects, which must not fail the user's action. */
function ignoreFailure(feedback: Promise<void>): void {
  feedback.catch(() => undefined);
}

export const haptics: Haptics = {
  playSelection: () => ignoreFailure(selectionAsync()),
  playImpact: () => ignoreFailure(impactAsync(ImpactFeedbackStyle.Medium)),
  playSuccess: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Success)),
  playError: () => ignoreFailure(notificationAsync(NotificationFeedbackType.Error)),
};

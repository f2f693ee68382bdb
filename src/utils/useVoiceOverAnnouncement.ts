import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Reads out each new `message` on iOS, which ignores the `aria-live` that Android follows. */
export function useVoiceOverAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

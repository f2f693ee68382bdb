import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/services/ServicesContext';

import { type DeepLink, parseDeepLink } from './deepLinks';

/**
 * Opens links and notification taps. One that arrives before the tabs are mounted waits for them,
 * which React Navigation's own linking does not do. `rootRouteName` is undefined until it is ready.
 */
export function DeepLinkEffects({ rootRouteName }: { rootRouteName: string | undefined }) {
  const navigation = useNavigation();
  const { dismissAll: dismissSheets } = useBottomSheetModal();
  const { apiUrl, links, localNotifications } = useServices();
  const [latestLink, setLatestLink] = useState<DeepLink | null>(null);
  const openedLinkRef = useRef<DeepLink | null>(null);

  useEffect(() => {
    const queueUrl = (url: string | null) => {
      const link = url && parseDeepLink(url, apiUrl);
      if (link) setLatestLink(link);
    };
    const subscriptions = [links, localNotifications].map((source) => {
      void source.getInitialUrl().then(queueUrl);
      return source.onOpenUrl(queueUrl);
    });
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [apiUrl, links, localNotifications]);

  useEffect(() => {
    if (!rootRouteName || !latestLink || latestLink === openedLinkRef.current) return;
    // A returning user signs in from onboarding, so that link cannot wait for its end.
    if (rootRouteName !== 'Tabs' && latestLink.screenName !== 'EmailLink') return;
    openedLinkRef.current = latestLink;
    dismissSheets();
    navigation.dispatch(latestLink.action);
  }, [dismissSheets, latestLink, navigation, rootRouteName]);

  return null;
}

import { type NavigationAction, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/services/ServicesContext';

import { getLinkAction } from './deepLinks';

/**
 * Opens links and notification taps. One that arrives before `canNavigate` waits for it, which
 * React Navigation's own linking does not do.
 */
export function DeepLinkEffects({ canNavigate }: { canNavigate: boolean }) {
  const navigation = useNavigation();
  const { links, localNotifications } = useServices();
  const [latestAction, setLatestAction] = useState<NavigationAction | null>(null);
  const dispatchedActionRef = useRef<NavigationAction | null>(null);

  useEffect(() => {
    const queueUrl = (url: string | null) => {
      const action = url && getLinkAction(url);
      if (action) setLatestAction(action);
    };
    const subscriptions = [links, localNotifications].map((source) => {
      void source.getInitialUrl().then(queueUrl);
      return source.onOpenUrl(queueUrl);
    });
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [links, localNotifications]);

  useEffect(() => {
    if (!canNavigate || !latestAction || latestAction === dispatchedActionRef.current) return;
    dispatchedActionRef.current = latestAction;
    navigation.dispatch(latestAction);
  }, [canNavigate, latestAction, navigation]);

  return null;
}

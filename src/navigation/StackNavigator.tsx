import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';

import { EmailLinkScreen } from '@/features/auth/EmailLinkScreen';
import { SignInScreen } from '@/features/auth/SignInScreen';
import { CompareScreen } from '@/features/compare/CompareScreen';
import { ArticleScreen } from '@/features/journal/ArticleScreen';
import { JournalScreen } from '@/features/journal/JournalScreen';
import { ForYouChoicesScreen } from '@/features/onboarding/ForYouChoicesScreen';
import { OnboardingScreen } from '@/features/onboarding/OnboardingScreen';
import { ProductScreen } from '@/features/product/ProductScreen';
import { ReleasesScreen } from '@/features/releases/ReleasesScreen';
import { ScannerScreen } from '@/features/scanner/ScannerScreen';
import { SizeChartsScreen } from '@/features/sizes/SizeChartsScreen';
import { usePreferencesStore } from '@/stores/preferencesStore';

import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

/** No screen is a native modal: on iOS one would cover the app's sheets and toasts. */
export function StackNavigator() {
  const onboardingStatus = usePreferencesStore((preferences) => preferences.onboardingStatus);
  const isOnboarding = onboardingStatus === 'pending';
  const [wasOnboardingAtLaunch] = useState(isOnboarding);
  const initialTab = wasOnboardingAtLaunch && onboardingStatus === 'completed' ? 'ForYou' : 'Home';

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isOnboarding ? (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      ) : (
        <Stack.Screen name="Tabs" component={TabNavigator} initialParams={{ screen: initialTab }} />
      )}
      {/* A change of `navigationKey` closes these screens when onboarding starts or ends. */}
      <Stack.Group navigationKey={isOnboarding ? 'onboarding' : 'main'}>
        <Stack.Screen name="Product" component={ProductScreen} />
        <Stack.Screen
          name="Scanner"
          component={ScannerScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
        <Stack.Screen name="Compare" component={CompareScreen} />
        <Stack.Screen name="SizeCharts" component={SizeChartsScreen} />
        <Stack.Screen name="Releases" component={ReleasesScreen} />
        <Stack.Screen name="Journal" component={JournalScreen} />
        <Stack.Screen name="Article" component={ArticleScreen} />
        <Stack.Screen name="ForYouChoices" component={ForYouChoicesScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="EmailLink" component={EmailLinkScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}

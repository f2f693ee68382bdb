import { useNavigation } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';

import { AccountCard } from '@/features/auth/AccountCard';
import { AuthEffects } from '@/features/auth/AuthEffects';
import { EmailLinkScreen } from '@/features/auth/EmailLinkScreen';
import { PrivacyRows } from '@/features/auth/PrivacyRows';
import { SignInScreen } from '@/features/auth/SignInScreen';
import type { StackParamList } from '@/navigation/routes';

import type { LaunchOptions } from './prepareLaunch';
import { renderWithProviders } from './renderWithProviders';

type SignInRoute = 'SignIn' | 'EmailLink' | null;

const Stack = createNativeStackNavigator<StackParamList>();

function AccountRows({ routeName }: { routeName: SignInRoute }) {
  const navigation = useNavigation();
  useEffect(() => {
    if (routeName) navigation.navigate(routeName);
  }, [navigation, routeName]);
  return (
    <>
      <AccountCard />
      <PrivacyRows />
    </>
  );
}

/** Renders the account rows, and `routeName` above them, without the other features. */
export function renderSignInRoutes(routeName: SignInRoute, options?: LaunchOptions) {
  return renderWithProviders(
    <>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs">{() => <AccountRows routeName={routeName} />}</Stack.Screen>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="EmailLink" component={EmailLinkScreen} initialParams={{ token: 't' }} />
      </Stack.Navigator>
      <AuthEffects />
    </>,
    options,
  );
}

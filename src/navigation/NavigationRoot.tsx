import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenSheetCount } from '@/components/sheetState';
import { ToastHost } from '@/components/ToastHost';
import { AlertsEffects } from '@/features/alerts/AlertsEffects';
import { AuthEffects } from '@/features/auth/AuthEffects';
import { PreferencesEffects } from '@/features/preferences/PreferencesEffects';
import { RecommendationsEffects } from '@/features/recommendations/RecommendationsEffects';
import { SavedEffects } from '@/features/saved/SavedEffects';
import { ScheduleEffects } from '@/features/scheduling/ScheduleEffects';
import { useTheme } from '@/theme/ThemeProvider';

import { DeepLinkEffects } from './DeepLinkEffects';
import { StackNavigator } from './StackNavigator';

export function NavigationRoot() {
  const { colors, isDark } = useTheme();
  const navigationRef = useNavigationContainerRef();
  const isSheetOpen = useOpenSheetCount((count) => count > 0);
  const [rootRouteName, setRootRouteName] = useState<string>();
  const updateRootRouteName = () => setRootRouteName(navigationRef.getRootState()?.routes[0]?.name);

  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={updateRootRouteName}
      onStateChange={updateRootRouteName}
      theme={{
        ...DefaultTheme,
        dark: isDark,
        colors: { ...DefaultTheme.colors, background: colors.background, card: colors.card },
      }}
    >
      <BottomSheetModalProvider>
        {/* A flattened view becomes native when it is hidden, which re-parents the native stack. */}
        <View collapsable={false} style={styles.screens} aria-hidden={isSheetOpen}>
          <StackNavigator />
        </View>
        <DeepLinkEffects rootRouteName={rootRouteName} />
        <AuthEffects />
        <PreferencesEffects />
        <RecommendationsEffects />
        {rootRouteName === 'Tabs' && <SavedEffects />}
        <ScheduleEffects />
        <AlertsEffects />
      </BottomSheetModalProvider>
      <ToastHost />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});

import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { usePreferencesStore } from '@/stores/preferencesStore';

import { palettes } from './colors';
import { ThemeProvider } from './ThemeProvider';

/** Applies the theme preference to the app, the status bar and the native root view. */
export function PreferredThemeProvider({ children }: PropsWithChildren) {
  const preference = usePreferencesStore((preferences) => preferences.theme);
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const name = preference === 'system' ? systemThemeName : preference;

  useEffect(() => {
    void setBackgroundColorAsync(palettes[name].background);
  }, [name]);

  return (
    <ThemeProvider name={name}>
      <StatusBar style={name === 'light' ? 'dark' : 'light'} />
      {children}
    </ThemeProvider>
  );
}

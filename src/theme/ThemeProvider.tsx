import { createContext, type PropsWithChildren, use } from 'react';

import { type Colors, palettes } from './colors';

export type ThemeName = keyof typeof palettes;

export interface Theme {
  name: ThemeName;
  isDark: boolean;
  colors: Colors;
}

const themes: Record<ThemeName, Theme> = {
  light: { name: 'light', isDark: false, colors: palettes.light },
  dark: { name: 'dark', isDark: true, colors: palettes.dark },
  amoled: { name: 'amoled', isDark: true, colors: palettes.amoled },
};

const ThemeContext = createContext(themes.light);

/** Nest a provider to fix the theme of a subtree, such as controls over the camera. */
export function ThemeProvider({ name, children }: PropsWithChildren<{ name: ThemeName }>) {
  return <ThemeContext value={themes[name]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
